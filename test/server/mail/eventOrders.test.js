import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import fc from 'fast-check';
import {
  createMailFixture,
  createOutsideAddress,
  listMailNotifications,
  listRelayedMessages,
} from '../../support/mail.js';
import { assertProperty } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const { sender, recipient, approver, password, getTimeAfter, reloadMail } =
  await createMailFixture(server);

const EVENT_NAMES = [
  'submit',
  'submit',
  'repeatSubmit',
  'autosave',
  'cancel',
  'approve',
  'approve',
  'approveFirstVersion',
  'reject',
  'sendNow',
  'reschedule',
  'advanceTime',
];
const optionsArbitrary = fc.record({
  secure: fc.boolean(),
  timing: fc.constantFrom('now', 'held', 'scheduled'),
  needsApproval: fc.boolean(),
});
// The events of one step run at the same time.
const stepArbitrary = fc.uniqueArray(fc.constantFrom(...EVENT_NAMES), {
  minLength: 1,
  maxLength: 3,
});

/** Returns the events that can happen to one mail. Each takes the version that its caller last saw. */
function createEvents(id, outsider, { secure, timing, needsApproval }) {
  const submittedBodies = [];
  const buildFields = (version) => ({
    id,
    version,
    to: [recipient.email, outsider],
    secure,
    password,
    holdSeconds: timing === 'held' ? 60 : 0,
    scheduledAt: timing === 'scheduled' ? getTimeAfter(HOUR_MS) : null,
    approverId: needsApproval ? approver.id : null,
  });
  const postAction = (member, action, body) =>
    member.request('POST', `/mail/${id}/${action}`, body);
  const postDecision = (action, version) =>
    postAction(approver, 'act', { action, version, comment: 'Seen' });

  return {
    submit(version) {
      submittedBodies.push(buildFields(version));
      return sender.request('POST', '/mail', submittedBodies.at(-1));
    },
    repeatSubmit: () => sender.request('POST', '/mail', submittedBodies[0]),
    autosave: (version) => sender.request('PUT', `/mail/${id}`, buildFields(version)),
    cancel: () => postAction(sender, 'cancel'),
    approve: (version) => postDecision('approve', version),
    approveFirstVersion: () => postDecision('approve', 1),
    reject: (version) => postDecision('reject', version),
    sendNow: () => postAction(sender, 'send-now'),
    reschedule: () => postAction(sender, 'reschedule', { scheduledAt: getTimeAfter(HOUR_MS) }),
    advanceTime: () => server.advanceTime(2 * HOUR_MS).then(() => ({ status: 200 })),
  };
}

/** Submits a mail and runs `steps`. Returns the versions whose approval or cancel was confirmed. */
async function runSteps(id, events, steps) {
  const approvedVersions = [];
  const cancelledVersions = [];
  await events.submit();
  for (const eventNames of [...steps, ['advanceTime']]) {
    const { version } = await reloadMail({ id });
    const runEvent = async (name) => {
      const { status, body } = await events[name](version);
      assert.ok(status < 500, `${name} returned status ${status}`);
      if (status !== 200) return;
      if (name === 'approve') approvedVersions.push(version);
      if (name === 'approveFirstVersion') approvedVersions.push(1);
      if (name === 'reject') cancelledVersions.push(version);
      if (name === 'cancel') cancelledVersions.push(body.version);
    };
    await Promise.all(eventNames.map(runEvent));
  }
  return { approvedVersions, cancelledVersions };
}

test('in any order of events, no mail is sent twice, unapproved, or after a cancel', () =>
  assertProperty(
    fc.asyncProperty(
      optionsArbitrary,
      fc.array(stepArbitrary, { maxLength: 7 }),
      async (options, steps) => {
        const id = randomUUID();
        const outsider = createOutsideAddress();
        const { approvedVersions, cancelledVersions } = await runSteps(
          id,
          createEvents(id, outsider, options),
          steps,
        );

        const mail = await reloadMail({ id });
        const expectedCount = mail.state === 'sent' ? 1 : 0;
        const notifications = await listMailNotifications(recipient);
        assert.equal(notifications.filter(({ sourceId }) => sourceId === id).length, expectedCount);
        assert.equal(listRelayedMessages(server, outsider).length, expectedCount);
        assert.notEqual(mail.state, 'scheduled');
        if (mail.state !== 'sent') return;
        assert.ok(!cancelledVersions.includes(mail.version));
        assert.equal(approvedVersions.includes(mail.version), options.needsApproval);
      },
    ),
    30,
  ));
