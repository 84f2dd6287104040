import { randomUUID } from 'node:crypto';
import { listSendTimePresets } from '@intray/rules/sendTime.js';
import { getCompany } from '../../server/src/common/companies.js';
import {
  CUSTOMER_CONVERSATION,
  OTHER_CONVERSATIONS,
  PRICE_CONVERSATION,
} from './mail/conversations.js';
import { PRICE_LIST_FILE } from './mail/files.js';
import {
  sendSampleConversation,
  sendSampleMail,
  UNREAD_PERIOD_MINUTES,
} from './mail/sendSampleMail.js';
import { SAMPLE_LOGINS } from './people.js';

export async function seedMail(seed) {
  await markOlderOutsideMailRead(seed);
  await seedSignatures(seed);
  await seedConversations(seed);
  await seedApprovalMail(seed);
  await seedUnsentMail(seed);
}

async function markOlderOutsideMailRead({ server, members, setMinutesAgo }) {
  await setMinutesAgo(UNREAD_PERIOD_MINUTES);
  for (const { userId } of SAMPLE_LOGINS) {
    const { items } = await members[userId].get('/mail?threads=false');
    const ids = items.filter(({ date }) => new Date(date) < server.clock.now()).map(({ id }) => id);
    if (ids.length > 0) await members[userId].patch('/mail', { ids, read: true });
  }
}

async function seedSignatures({ company, members }) {
  for (const { userId } of SAMPLE_LOGINS) {
    const member = members[userId];
    await member.put('/mail/signature', { signature: `${member.name}\n${company.name}` });
  }
}

async function seedConversations(seed) {
  const mina = seed.members['mina.seo'];
  const priceMail = await sendSampleConversation(seed, PRICE_CONVERSATION);
  await mina.patch('/mail', { ids: [priceMail.id], starred: true });

  const customerMail = await sendSampleConversation(seed, CUSTOMER_CONVERSATION);
  const folder = await mina.post('/mail/folders', { name: 'Café Ondo' });
  await mina.patch('/mail', { ids: [customerMail.id], folder: folder.id });

  for (const samples of OTHER_CONVERSATIONS) await sendSampleConversation(seed, samples);
}

async function seedApprovalMail(seed) {
  const daniel = seed.members['daniel.cho'];
  const { id, version } = await sendSampleMail(seed, {
    minutesAgo: 280,
    from: 'mina.seo',
    to: ['ben@worklight.example'],
    subject: 'Office coffee for Worklight',
    body: 'Dear Ben,\n\nFor 30 kg a month across your three floors we can offer the house blend at 15% below list, with two grinders on loan.\n\nMina Seo',
    approverId: daniel.id,
  });
  await seed.setMinutesAgo(205);
  const comment = 'At 30 kg we can do 8%, or the grinders, but not both. Offer them the choice.';
  await daniel.post(`/mail/${id}/act`, { action: 'reject', comment, version });

  await sendSampleMail(seed, {
    minutesAgo: 70,
    from: 'mina.seo',
    to: ['hana@millbakery.example'],
    cc: ['yuna.jang'],
    subject: 'Opening offer for Mill Bakery',
    body: 'Dear Ms Yoo,\n\nCongratulations on the new bakery. Our price list is attached. For your first three months you pay the 20 kg price on any order, and barista training is free.\n\nMina Seo',
    files: [PRICE_LIST_FILE],
    approverId: daniel.id,
  });
}

async function seedUnsentMail(seed) {
  const { server, company, members, now } = seed;
  const presets = listSendTimePresets(await getCompany(server.context, company.id), now);
  await sendSampleMail(seed, {
    minutesAgo: 40,
    from: 'mina.seo',
    to: ['joon@slowdrip.example'],
    cc: ['oliver.bae'],
    subject: 'Last month’s invoice',
    body: 'Hi Joon,\n\nLast month’s invoice for 1,120,000 won is still open on our side. If it has gone astray, I will gladly send it again.\n\nMina',
    scheduledAt: presets.at(-1).scheduledAt,
  });

  await seed.setMinutesAgo(15);
  await members['mina.seo'].put(`/mail/${randomUUID()}`, {
    to: [members['priya.nair'].email],
    subject: 'Guji samples for Seongsu',
    body: 'Hi Priya,\n\nThree cafés would like to cup the new Guji. Could you spare',
  });
}
