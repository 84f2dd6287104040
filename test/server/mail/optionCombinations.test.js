import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import { createMailFixture, listRelayedMessages } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const combinations = [false, true].flatMap((secure) =>
  [false, true].flatMap((isScheduled) =>
    [false, true].map((needsApproval) => ({ secure, isScheduled, needsApproval })),
  ),
);

for (const { secure, isScheduled, needsApproval } of combinations) {
  test(`secure=${secure}, scheduled=${isScheduled}, approval=${needsApproval} arrives once`, async () => {
    const fixture = await createMailFixture(server);
    const { recipient, approver, outsider, password } = fixture;
    const mail = await fixture.submitMail({
      cc: [outsider],
      secure,
      password,
      scheduledAt: isScheduled ? fixture.getTimeAfter(HOUR_MS) : null,
      approverId: needsApproval ? approver.id : null,
    });
    assert.equal(mail.state === 'sent', !isScheduled && !needsApproval);
    if (needsApproval) await fixture.decideMail(mail, 'approve');
    await server.advanceTime(HOUR_MS);

    assert.equal((await recipient.get(`/mail/${mail.id}`)).locked, secure);
    const messages = listRelayedMessages(server, outsider);
    assert.deepEqual(
      messages.map((message) => message.raw.includes(mail.body)),
      [!secure],
    );
  });
}
