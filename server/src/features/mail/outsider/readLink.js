import { getCompany } from '../../../common/companies.js';
import { listAttachedFileRows, listAttachments } from '../../../common/files/attachments.js';
import { getLockoutEnd } from '../../../common/lockouts.js';
import { createNotFoundError } from '../../../lib/errors.js';
import { runTransaction } from '../../../lib/transactions.js';
import { readMailContent } from '../records/content.js';
import { getAccessState } from '../records/deliveryRows.js';
import { findPasswordRow } from '../records/passwordRows.js';
import { getLink, getUnlockedLink } from '../secure/links.js';
import { assertMailPassword, getLockoutKey } from '../secure/passwordCheck.js';
import { recordOpening } from '../secure/recordOpening.js';
import { listReplies } from './replies.js';

/** Returns what the page shows before the password: nothing of the subject or content. */
export async function getLinkInfo(context, { token }) {
  const { mail, delivery } = await getLink(context, token);
  const company = await getCompany(context, mail.companyId);
  const passwordRow = await findPasswordRow(context, mail.passwordId);
  const access = getAccessState(delivery, context.clock.now());
  return {
    access,
    from: { name: mail.fromName, address: mail.fromAddress },
    companyName: company.name,
    address: delivery.address,
    hint: access === 'active' ? passwordRow.hint : '',
    sentAt: mail.sentAt,
    expiresAt: delivery.expiresAt,
    lockedUntil: await getLockoutEnd(context, getLockoutKey(passwordRow, delivery)),
  };
}

export async function unlockLink(context, { token, password }) {
  const link = await getLink(context, token);
  await assertMailPassword(context, link, password);
  const { mail, delivery } = link;
  return runTransaction(context, async (tx) => ({
    unlockToken: await recordOpening(tx, link),
    from: { name: mail.fromName, address: mail.fromAddress },
    to: mail.to,
    cc: mail.cc,
    names: mail.names,
    subject: mail.subject,
    ...(await readMailContent(tx, mail.id)),
    attachments: await listAttachments(tx, mail.id),
    sentAt: mail.sentAt,
    expiresAt: delivery.expiresAt,
    replies: await listReplies(tx, link),
  }));
}

export async function getLinkFile(context, unlockToken, fileId) {
  const { mail } = await getUnlockedLink(context, unlockToken);
  const fileRow = (await listAttachedFileRows(context, [mail.id])).find(({ id }) => id === fileId);
  if (!fileRow) throw createNotFoundError();
  return fileRow;
}
