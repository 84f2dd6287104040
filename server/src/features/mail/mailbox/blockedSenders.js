import { MAX_BLOCKED_SENDER_COUNT } from '@intray/rules/mail/limits.js';
import sql from 'sql-template-tag';
import { createFieldError, createNotFoundError } from '../../../lib/errors.js';
import { publishMailboxChange } from '../records/events.js';
import { lockMailboxes } from './entries.js';

export const listBlockedSenders = (context, member) =>
  context.db.queryRows(sql`
    SELECT id, address FROM mail_blocked_senders WHERE member_id = ${member.id} ORDER BY address`);

export async function blockSender(tx, member, { address }) {
  await lockMailboxes(tx, [member.id]);
  const blockedSenders = await listBlockedSenders(tx, member);
  const existingBlock = blockedSenders.find((blockedSender) => blockedSender.address === address);
  if (existingBlock) return existingBlock;
  if (blockedSenders.length >= MAX_BLOCKED_SENDER_COUNT) {
    throw createFieldError('address', `You can block at most ${MAX_BLOCKED_SENDER_COUNT} senders`);
  }
  publishMailboxChange(tx, [member.id]);
  return tx.db.queryRow(sql`
    INSERT INTO mail_blocked_senders (member_id, address) VALUES (${member.id}, ${address})
    RETURNING id, address`);
}

export async function unblockSender(tx, member, blockId) {
  const deletedCount = await tx.db.execute(sql`
    DELETE FROM mail_blocked_senders WHERE id = ${blockId} AND member_id = ${member.id}`);
  if (deletedCount === 0) throw createNotFoundError();
  publishMailboxChange(tx, [member.id]);
}

/** Returns those of `memberIds` who have blocked `address`. */
export const filterBlockingMemberIds = (context, memberIds, address) =>
  context.db.queryValues(sql`
    SELECT member_id FROM mail_blocked_senders
    WHERE member_id = ANY (${memberIds}) AND address = ${address}`);
