import sql from 'sql-template-tag';
import { publishMailboxChange } from '../records/events.js';

export async function getSignature(context, member) {
  const mailbox = await context.db.queryRow(sql`
    SELECT signature FROM mailboxes WHERE member_id = ${member.id}`);
  return mailbox ?? { signature: '' };
}

export function setSignature(tx, member, { signature }) {
  publishMailboxChange(tx, [member.id]);
  return tx.db.queryRow(sql`
    INSERT INTO mailboxes (member_id, signature) VALUES (${member.id}, ${signature})
    ON CONFLICT (member_id) DO UPDATE SET signature = excluded.signature
    RETURNING signature`);
}
