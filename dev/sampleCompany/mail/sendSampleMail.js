import { createReplyQuote } from '@intray/rules/mail/quoting.js';
import { createReplySubject, getReplyAllRecipients } from '@intray/rules/mail/replies.js';
import { relayJob } from '../../../server/src/features/mail/delivery/relayJob.js';

// Recipients have read everything older than this.
export const UNREAD_PERIOD_MINUTES = 300;

/** Sends the first of `samples`, then each of the others as a reply to all. Returns the last Mail. */
export async function sendSampleConversation(seed, samples) {
  let mail;
  for (const sample of samples) {
    const replyFields = mail && buildReplyFields(seed, mail, sample);
    mail = await sendSampleMail(seed, { ...sample, ...replyFields });
  }
  return mail;
}

/** Submits one mail. `from` is a user ID; `to` and `cc` hold user IDs or addresses. */
export async function sendSampleMail({ server, members, setMinutesAgo }, sample) {
  const { minutesAgo, from, to, cc = [], files = [], ...fields } = sample;
  const sender = members[from];
  const toAddress = (recipient) => members[recipient]?.email ?? recipient;
  await setMinutesAgo(minutesAgo);
  const attachments = await Promise.all(files.map(sender.uploadFile));
  const mail = await sender.post('/mail', {
    ...fields,
    to: to.map(toAddress),
    cc: cc.map(toAddress),
    attachmentIds: attachments.map((file) => file.id),
  });
  // Only this job, so that the other modules' reminders do not fire at the seed's past times.
  await relayJob.run(server.context, mail.id);

  if (minutesAgo > UNREAD_PERIOD_MINUTES) {
    await setMinutesAgo(minutesAgo - 12);
    const readers = Object.values(members).filter(({ id }) =>
      mail.deliveries.some(({ memberId }) => memberId === id),
    );
    await Promise.all(
      readers.map((reader) => reader.patch('/mail', { ids: [mail.id], read: true })),
    );
  }
  return mail;
}

function buildReplyFields({ company, members }, parent, { from, body }) {
  const dateLabel = new Date(parent.sentAt).toLocaleString('en-GB', {
    timeZone: company.timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return {
    ...getReplyAllRecipients(parent, members[from]),
    replyToId: parent.id,
    subject: createReplySubject(parent.subject),
    body: parent.secure ? body : `${body}\n\n${createReplyQuote(parent, dateLabel)}`,
  };
}
