import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import {
  openSmtpClient,
  sendComposedMessage,
  sendRawMessage,
} from '../../dev/localServer/smtpClient.js';
import { listMailIds } from './mail.js';

export const OUTSIDE_SENDER = 'buyer@cafe.example';

export const readMailFixture = (name) =>
  readFileSync(new URL(`../fixtures/mail/${name}`, import.meta.url));

/** Builds a raw message. A header whose value is null is left out. */
export function buildRawMessage(body, headers) {
  const defaults = {
    From: OUTSIDE_SENDER,
    Subject: 'Order',
    'Message-ID': `<${randomUUID()}@cafe.example>`,
  };
  const headerLines = Object.entries({ ...defaults, ...headers })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}\r\n`);
  return `${headerLines.join('')}\r\n${body}\r\n`;
}

/** Adds a member to `company`. The `receive` functions send by SMTP and return the stored mail. */
export async function createInbox(server, company, memberFields) {
  const member = await company.addMember('Mina Seo', memberFields);
  const getNewestMail = async () => member.get(`/mail/${(await listMailIds(member))[0]}`);
  const sendRaw = (raw, envelope) =>
    sendRawMessage(server.smtpPort, { from: OUTSIDE_SENDER, to: member.email, raw, ...envelope });
  const receiveComposed = (fields) =>
    sendComposedMessage(server.smtpPort, {
      from: OUTSIDE_SENDER,
      to: member.email,
      subject: 'Order',
      ...fields,
    }).then(getNewestMail);

  return {
    member,
    sendRaw,
    receiveComposed,
    receiveRaw: (raw, envelope) => sendRaw(raw, envelope).then(getNewestMail),
    countMail: async () => (await listMailIds(member)).length,
  };
}

export const listFileNames = (mail) => mail.attachments.map((file) => file.name);

/** Sends the start of a message to `member` by SMTP and never its end. Returns the client. */
export async function sendUnfinishedMessage(server, member) {
  const client = await openSmtpClient(server.smtpPort);
  const raw = new PassThrough();
  raw.write(buildRawMessage('The first half'));
  // This rejects when the caller closes the client.
  client.sendMessage({ from: OUTSIDE_SENDER, to: member.email, raw }).catch(() => {});
  return client;
}
