import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createMailFixture, listMail, parseLastRelayedMessage } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const listConversationIds = async (member, { id }) =>
  (await member.get(`/mail/${id}/conversation`)).items.map((mail) => mail.id);

test('a conversation is one row, which shows its newest mail', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const first = await submitMail();
  const second = await submitMail({ replyToId: first.id, body: 'Also this\n\n> Our new prices' });
  const [row, ...otherRows] = await listMail(recipient);
  assert.deepEqual(otherRows, []);
  assert.deepEqual([row.id, row.mailCount, row.preview], [second.id, 2, 'Also this']);
});

test('someone added by a reply does not see the earlier mail', async () => {
  const { approver: addedRecipient, submitMail } = await createMailFixture(server);
  const first = await submitMail();
  const reply = await submitMail({ replyToId: first.id, cc: [addedRecipient.email] });
  assert.deepEqual(await listConversationIds(addedRecipient, reply), [reply.id]);
});

test('a reply to hidden mail starts a conversation of its own', async () => {
  const { recipient, approver: colleague, submitMail } = await createMailFixture(server);
  const first = await submitMail();
  const reply = await colleague.post('/mail', { to: [recipient.email], replyToId: first.id });
  assert.deepEqual(await listConversationIds(recipient, reply), [reply.id]);
});

test('a conversation leaves out mail in Trash', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const first = await submitMail();
  const second = await submitMail({ replyToId: first.id });
  await recipient.patch('/mail', { ids: [first.id], folder: 'trash' });
  assert.deepEqual(await listConversationIds(recipient, second), [second.id]);
});

test("an outsider's answer joins the conversation", async () => {
  const { sender, outsider, submitMail, receiveMail } = await createMailFixture(server);
  const mail = await submitMail({ to: [outsider] });
  await server.runDueJobs();
  const { messageId } = await parseLastRelayedMessage(server, outsider);
  const answer = await receiveMail({ memberIds: [sender.id], inReplyTo: messageId });
  assert.deepEqual(await listConversationIds(sender, mail), [answer.id, mail.id]);
});

test('a reply to an outsider has the threading headers', async () => {
  const { recipient, outsider, receiveMail } = await createMailFixture(server);
  const { id } = await receiveMail({ messageId: '<2@cafe>', references: ['<1@cafe>'] });
  await recipient.post('/mail', { to: [outsider], replyToId: id });
  await server.runDueJobs();
  const message = await parseLastRelayedMessage(server, outsider);
  assert.equal(message.inReplyTo, '<2@cafe>');
  assert.equal(message.references, '<1@cafe> <2@cafe>');
});

test('a reply that arrives before the first mail still joins it', async () => {
  const { receiveMail } = await createMailFixture(server);
  const answer = await receiveMail({ inReplyTo: '<1@cafe>' });
  const first = await receiveMail({ messageId: '<1@cafe>' });
  assert.equal(answer.conversationId, first.conversationId);
});

test('the same subject does not make a conversation', async () => {
  const { receiveMail } = await createMailFixture(server);
  assert.notEqual((await receiveMail()).conversationId, (await receiveMail()).conversationId);
});

test('a reused Message-ID does not make a conversation', async () => {
  const { receiveMail } = await createMailFixture(server);
  const first = await receiveMail({ messageId: '<scan@printer>', subject: 'Scan 1' });
  const second = await receiveMail({ messageId: '<scan@printer>', subject: 'Scan 2' });
  assert.notEqual(first.conversationId, second.conversationId);
});

test("outside mail with a colleague's From is still marked outside", async () => {
  const { sender, recipient, receiveMail } = await createMailFixture(server);
  const { id } = await receiveMail({ from: { name: sender.name, address: sender.email } });
  const mail = await recipient.get(`/mail/${id}`);
  assert.deepEqual([mail.external, mail.senderId], [true, null]);
});
