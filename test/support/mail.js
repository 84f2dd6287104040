import { randomUUID } from 'node:crypto';
import PostalMime from 'postal-mime';
import { storeReceivedMail } from '../../server/src/features/mail/index.js';
import { runTransaction } from '../../server/src/lib/transactions.js';
import { listNotifications } from './notifications.js';
import { createRandomName } from './testServer.js';

export const createOutsideAddress = (prefix = 'buyer') =>
  `${createRandomName(prefix)}@cafe.example`;

/** Creates a company with a sender, a recipient and an approver, and shortcuts for their mail. */
export async function createMailFixture(server) {
  const company = await server.createCompany();
  const sender = await company.addMember('Mina Seo');
  const recipient = await company.addMember('Tom Reyes');
  const approver = await company.addMember('Daniel Cho');
  const outsider = createOutsideAddress();
  const password = createRandomName('pw-');
  const defaults = { to: [recipient.email], subject: 'Price list', body: 'Our new prices' };

  const submitMail = (fields) => sender.post('/mail', { ...defaults, ...fields });

  /** Sends a secure mail to `outsider`, and returns it with the token of their link. */
  async function sendSecureLink(fields) {
    const mail = await submitMail({ to: [outsider], secure: true, password, ...fields });
    await server.runDueJobs();
    return { mail, token: await getLinkToken(server, outsider) };
  }

  /** Stores a mail for `recipient` as the SMTP listener does. */
  const receiveMail = (fields) =>
    runTransaction(server.context, (tx) =>
      storeReceivedMail(tx, {
        companyId: company.id,
        memberIds: [recipient.id],
        from: { name: 'Sam Buyer', address: outsider },
        subject: 'Order',
        text: 'Ten bags, please',
        messageId: `<${randomUUID()}@cafe.example>`,
        ...fields,
      }),
    );

  return {
    company,
    sender,
    recipient,
    approver,
    outsider,
    password,
    submitMail,
    sendSecureLink,
    receiveMail,
    saveDraft: (id, fields) => sender.put(`/mail/${id}`, { ...defaults, ...fields }),
    reloadMail: ({ id }) => sender.get(`/mail/${id}`),
    decideMail: ({ id, version }, action, comment) =>
      approver.post(`/mail/${id}/act`, { action, comment, version }),
    getTimeAfter: server.getTimeAfter,
  };
}

export const listMail = async (member, folder = 'inbox', query = '') =>
  (await member.get(`/mail?folder=${folder}&${query}`)).items;

export const listMailIds = async (member, folder, query = 'threads=false') =>
  (await listMail(member, folder, query)).map((mail) => mail.id);

export const listMailNotifications = (member) => listNotifications(member, 'mail');

export const listRelayedMessages = (server, address) =>
  server.relay.messages.filter((message) => message.to.includes(address));

export const parseLastRelayedMessage = (server, address) =>
  PostalMime.parse(listRelayedMessages(server, address).at(-1).raw);

export async function getLinkToken(server, address) {
  const notice = await parseLastRelayedMessage(server, address);
  return /\/secure#([\w-]+)/.exec(notice.text)[1];
}
