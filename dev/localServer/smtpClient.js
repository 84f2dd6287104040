import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import MailComposer from 'nodemailer/lib/mail-composer';
import SMTPConnection from 'nodemailer/lib/smtp-connection';

/** Builds a message from nodemailer's `fields` and sends it to the loopback listener at `port`. */
export async function sendComposedMessage(port, fields) {
  const message = new MailComposer(fields).compile();
  return sendRawMessage(port, { ...message.getEnvelope(), raw: await message.build() });
}

export async function sendRawMessage(port, message) {
  const client = await openSmtpClient(port);
  try {
    return await client.sendMessage(message);
  } finally {
    client.close();
  }
}

/**
 * Opens one connection to the loopback listener at `port`. `sendMessage({from, to, raw})` sends the
 * bytes of `raw` with that envelope, and rejects with `error.responseCode` on a refusal.
 */
export async function openSmtpClient(port, connectionOptions) {
  // With Nagle's algorithm, the end of each message would wait 40 ms for an acknowledgement.
  const socket = connect({ host: '127.0.0.1', port, noDelay: true });
  await once(socket, 'connect');
  const connection = new SMTPConnection({ connection: socket, ...connectionOptions });
  connection.connect();
  await once(connection, 'connect');
  // A later error also rejects the pending `send`.
  connection.on('error', () => {});
  const send = promisify(connection.send.bind(connection));

  return {
    sendMessage: ({ from, to, raw }) => send({ from, to }, raw),
    close: () => connection.close(),
  };
}
