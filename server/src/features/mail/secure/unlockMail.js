import { MAX_PAGE_SIZE } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { createNotFoundError } from '../../../lib/errors.js';
import { runTransaction } from '../../../lib/transactions.js';
import { changeMail } from '../mailbox/changeMail.js';
import { getMail } from '../reading/getMail.js';
import { presentMails } from '../reading/presentMail.js';
import { getReadableMail, listReadableMails } from '../reading/readableRows.js';
import { DELIVERY_COLUMNS } from '../records/deliveryRows.js';
import { assertMailPassword } from './passwordCheck.js';
import { recordOpening } from './recordOpening.js';

/**
 * Returns the Mail with its content and the `unlockToken` for its files. With
 * `includeConversation`, `others` holds the member's other mail that has the same password.
 */
export async function unlockMail(context, member, mailId, { password, includeConversation }) {
  const mail = await getReadableMail(context, member, mailId);
  if (!mail.secure || mail.canReadLocked) {
    return { ...(await getMail(context, member, mailId)), others: [] };
  }
  const delivery = await findMemberDelivery(context, member, mailId);
  await assertMailPassword(context, { mail, delivery }, password);

  return runTransaction(context, async (tx) => {
    const otherIds = includeConversation ? await listOtherLockedIds(tx, member, mail) : [];
    const [unlockedMail, ...others] = await openMails(tx, member, [mailId, ...otherIds]);
    // A recall may have won the race with the password check.
    if (unlockedMail?.id !== mailId) throw createNotFoundError();
    return { ...unlockedMail, others };
  });
}

async function openMails(tx, member, mailIds) {
  await changeMail(tx, member, { ids: mailIds, read: true });
  const rows = await listReadableMails(tx, member, mailIds);
  const unlockTokens = [];
  for (const mail of rows) {
    const delivery = await findMemberDelivery(tx, member, mail.id);
    unlockTokens.push(await recordOpening(tx, { mail, delivery }));
  }
  const mails = await presentMails(tx, member, rows, { isUnlocked: true });
  return mails.map((mail, index) => ({ ...mail, unlockToken: unlockTokens[index] }));
}

const findMemberDelivery = (context, member, mailId) =>
  context.db.queryRow(sql`
    SELECT ${DELIVERY_COLUMNS} FROM mail_deliveries d
    WHERE d.mail_id = ${mailId} AND d.member_id = ${member.id}`);

const listOtherLockedIds = (tx, member, mail) =>
  tx.db.queryValues(sql`
    SELECT m.id FROM mails m JOIN mail_deliveries d ON d.mail_id = m.id
    WHERE m.password_id = ${mail.passwordId} AND m.id <> ${mail.id}
      AND d.member_id = ${member.id} AND d.revoked_at IS NULL
    ORDER BY m.sent_at DESC LIMIT ${MAX_PAGE_SIZE}`);
