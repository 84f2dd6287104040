import { setTimeout as sleep } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@intray/rules/limits.js';
import { MAX_TEST_MAILS_PER_HOUR } from '@intray/rules/org/limits.js';
import { recordAuditEntry } from '../../common/audit.js';
import { getCompany } from '../../common/companies.js';
import { consumeHourlyQuota, sendSystemMail } from '../accounts/index.js';

const RELAY_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 5 * SECOND_MS;
const TIMEOUT_RESULT = { accepted: false, reason: 'The mail server did not answer in time.' };
const UNREACHABLE_REASON =
  'Intray could not connect to the mail server. Ask whoever runs Intray to check its address and certificate.';

/** Resolves to `{accepted, reason}`. A refusal by the relay is a result, not an error. */
export async function sendTestMail(context, admin, { to }) {
  await consumeHourlyQuota(context, `testMail:${admin.companyId}`, MAX_TEST_MAILS_PER_HOUR);
  const auditEntry = { action: 'company.test_mail', text: `Requested a test mail to ${to}` };
  await recordAuditEntry(context, admin, auditEntry);

  const delivery = sendSystemMail(context, await getCompany(context, admin.companyId), {
    to,
    subject: 'Test mail from Intray',
    text: `${admin.name} sent this to check that mail from Intray reaches you. It does.`,
  }).then(
    () => ({ accepted: true, reason: null }),
    (error) => ({ accepted: false, reason: error.response || UNREACHABLE_REASON }),
  );
  return Promise.race([delivery, sleep(RELAY_TIMEOUT_MS, TIMEOUT_RESULT, { ref: false })]);
}
