import { createReplySubject } from '@intray/rules/mail/replies.js';
import { sendComposedMessage } from '../localServer/smtpClient.js';

/** Answers the caught `mail`, a mailparser result, through the server's SMTP listener. */
export function sendReply(inboundSmtpPort, mail, { from, text }) {
  const quotedText = (mail.text ?? '').trimEnd().replace(/^/gm, '> ');
  return sendComposedMessage(inboundSmtpPort, {
    from,
    to: (mail.replyTo ?? mail.from).value,
    subject: createReplySubject(mail.subject ?? ''),
    text: `${text}\n\nOn ${mail.date.toUTCString()}, ${mail.from.text} wrote:\n${quotedText}\n`,
    inReplyTo: mail.messageId,
    references: [mail.references ?? [], mail.messageId].flat(),
  });
}
