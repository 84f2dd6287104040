import { HOUR_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { sendRawMessage } from '../../../dev/localServer/smtpClient.js';
import { buildRawMessage, OUTSIDE_SENDER } from '../../support/incomingMail.js';
import { createMailFixture } from '../../support/mail.js';
import { waitUntil } from '../../support/waitUntil.js';
import { mapConcurrently } from './mapConcurrently.js';

const MAIL_COUNT = 1000;
const GATEWAY_CONNECTION_COUNT = 8;
// One round each: how many messages the older process acknowledges before it is killed.
const ACKNOWLEDGEMENT_COUNTS = [1, 23, 5, 37, 11, 2, 17, 29];
const ROUND_SIZE = MAIL_COUNT / ACKNOWLEDGEMENT_COUNTS.length;

const createSubjects = (word) =>
  Array.from({ length: MAIL_COUNT }, (_, index) => `${word} ${String(index).padStart(4, '0')}`);
export const INCOMING_SUBJECTS = createSubjects('Incoming');
export const SCHEDULED_SUBJECTS = createSubjects('Scheduled');

/**
 * Passes all incoming and scheduled mail through two server processes, of which each round kills
 * the older. `server` runs no jobs. Returns the mail fixture, with `leasedMailIds`: a mail's id
 * once for each kill at which it was leased for an SMTP exchange.
 */
export async function runCrashScenario(server) {
  const fixture = await createMailFixture(server);
  const mailIds = await scheduleMails(fixture);
  const messages = INCOMING_SUBJECTS.map((subject) => buildMessage(fixture.recipient, subject));
  const leasedMailIds = [];
  const processes = [];
  const startProcess = async () =>
    processes.push(await startServerProcess({ ...server.env, INBOUND_SMTP_PORT: '0' }));

  try {
    await startProcess();
    for (const [round, acknowledgementCount] of ACKNOWLEDGEMENT_COUNTS.entries()) {
      const sliceRound = (items) => items.slice(round * ROUND_SIZE, (round + 1) * ROUND_SIZE);
      await makeMailsDue(server, sliceRound(mailIds));
      // Its first sweep enqueues the due mail for both processes.
      await startProcess();
      await sendAndKill(sliceRound(messages), processes.slice(-2), {
        acknowledgementCount,
        onKilled: async () => leasedMailIds.push(...(await listLeasedMailIds(server))),
      });
    }
    // With no process running, every remaining lease is that of a killed one.
    await processes.at(-1).stop();
    await expireLeases(server);
    await startProcess();
    await waitUntil(async () => (await countHandedOver(server)) === MAIL_COUNT, {
      timeoutMs: 120_000,
    });
  } finally {
    await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
  }
  return { ...fixture, mailIds, leasedMailIds };
}

async function scheduleMails({ outsider, submitMail, getTimeAfter }) {
  const fields = { cc: [outsider], scheduledAt: getTimeAfter(HOUR_MS) };
  const mails = await mapConcurrently(SCHEDULED_SUBJECTS, 3, (subject) =>
    submitMail({ ...fields, subject }),
  );
  return mails.map((mail) => mail.id);
}

const buildMessage = (recipient, subject) => ({
  from: OUTSIDE_SENDER,
  to: recipient.email,
  raw: buildRawMessage('Ten bags, please', { Subject: subject }),
});

// Like a gateway, this sends to `backup` exactly what `primary` has not acknowledged.
async function sendAndKill(messages, [primary, backup], { acknowledgementCount, onKilled }) {
  let remainingCount = acknowledgementCount;
  async function onAcknowledged() {
    remainingCount -= 1;
    if (remainingCount === 0) await primary.stop('SIGKILL').then(onKilled);
  }
  await mapConcurrently(messages, GATEWAY_CONNECTION_COUNT, (message) =>
    sendRawMessage(primary.smtpPort, message).then(onAcknowledged, () =>
      sendRawMessage(backup.smtpPort, message),
    ),
  );
  if (remainingCount > 0) throw new Error(`Process ${primary.pid} failed before it was killed`);
}

const makeMailsDue = ({ context }, mailIds) =>
  context.db.execute(sql`
    UPDATE mails SET due_at = ${context.clock.now()} WHERE id = ANY (${mailIds})`);

export const expireLeases = ({ context }) =>
  context.db.execute(sql`
    UPDATE mail_deliveries SET next_attempt_at = ${context.clock.now()} WHERE state = 'waiting'`);

const listLeasedMailIds = ({ context }) =>
  context.db.queryValues(sql`
    SELECT mail_id FROM mail_deliveries WHERE state = 'waiting' AND attempt_count > 0`);

const countHandedOver = ({ context }) =>
  context.db.queryValue(sql`
    SELECT count(*) FROM mail_deliveries WHERE state = 'handedOver'`);
