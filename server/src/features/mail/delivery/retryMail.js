import { findPolicyViolation } from '@intray/rules/mail/policy.js';
import { isFailedDelivery } from '@intray/rules/mail/states.js';
import { getCompany } from '../../../common/companies.js';
import { createConflictError } from '../../../lib/errors.js';
import { getMail } from '../reading/getMail.js';
import { assertReleased } from '../records/conflicts.js';
import { listDeliveryRows } from '../records/deliveryRows.js';
import { appendHistory } from '../records/history.js';
import { lockOwnMail, updateMailRow } from '../records/mailRows.js';
import { deliverToInboxes, startDeliveries } from './startDeliveries.js';

/** Starts the failed and bounced deliveries of a mail again, and no others. */
export async function retryMail(tx, sender, mailId) {
  const mail = await lockOwnMail(tx, sender, mailId);
  assertReleased(mail);
  const deliveries = await listDeliveryRows(tx, [mailId]);
  const addresses = deliveries.filter(isFailedDelivery).map((delivery) => delivery.address);
  if (addresses.length > 0) await retryAddresses(tx, mail, addresses);
  return getMail(tx, sender, mailId);
}

async function retryAddresses(tx, mail, addresses) {
  const company = await getCompany(tx, mail.companyId);
  const violation = findPolicyViolation(company, { ...mail, to: addresses, cc: [], bcc: [] });
  if (violation) throw createConflictError(violation.message, violation.code);

  const sentMail = await updateMailRow(tx, mail, {
    state: 'sent',
    history: appendHistory(tx, mail, { type: 'retried', actorId: mail.senderId }),
  });
  const memberIds = await startDeliveries(tx, company, sentMail, addresses);
  await deliverToInboxes(tx, sentMail, memberIds);
}
