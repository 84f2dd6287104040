import { addDaysToDate, toInstant } from '@intray/rules/dates.js';
import { drawShelfPhoto } from './shelfPhoto.js';

export async function seedOccasionalReports({ server, company, members }, tripForm, dates) {
  const setLocalTime = (date, time) => server.setTime(toInstant(date, time, company.timeZone));
  await setLocalTime(dates.at(-7), '10:20');
  await seedTripReport(members, tripForm, addDaysToDate(dates.at(-1), 7));
  await setLocalTime(dates.at(-4), '14:35');
  await seedDisplayReport(members);
  await server.runDueJobs();
  await setLocalTime(dates.at(-2), '15:10');
  await seedOpenQuestion(members);
}

async function seedTripReport(members, form, followUp) {
  const author = members['hanh.nguyen'];
  const readers = [members['daniel.cho'], members['mina.seo'], members['haram.yoon']];
  const input = {
    type: 'occasional',
    formId: form.id,
    title: 'Coffee trade fair in Da Nang',
    body: 'Three days at the fair. Two distributors want samples of the drip bags, and one hotel group asked for a price on 300 kg a quarter.\n\nOur packaging needs Vietnamese labels before we can ship.',
    values: { destination: 'Da Nang', expenses: 1_284_000, leads: 14, followUp, goAgain: true },
    internalRecipientIds: readers.map((reader) => reader.id),
  };
  const { id, version } = await author.post('/reports', input);
  const values = { ...input.values, expenses: 1_348_000 };
  await author.post(`/reports/${id}/revisions`, { ...input, values, reportVersion: version });
  await readers[0].post(`/reports/${id}/confirm`);
  await readers[1].post(`/reports/${id}/read`);
}

async function seedDisplayReport({ 'mina.seo': author, 'daniel.cho': head, ...members }) {
  const photo = { name: 'Shelf at Greenfield.png', mime: 'image/png', content: drawShelfPhoto() };
  const { id } = await author.post('/reports', {
    type: 'occasional',
    title: 'New shelf at Greenfield Market',
    body: 'The display is up, at eye level beside the bakery. It holds 18 bags in four blends, and the store restocks it on Mondays and Thursdays.\n\nWe review the sales together in four weeks.',
    internalRecipientIds: [head.id, members['marcus.shin'].id],
    externalEmails: ['buyer@greenfield.example'],
    attachmentIds: [(await author.uploadFile(photo)).id],
  });
  await head.post(`/reports/${id}/comments`, {
    text: 'Looks great. @Marcus Shin for the restock.',
  });
  await head.post(`/reports/${id}/confirm`);
  await author.post(`/reports/${id}/read`);
}

const seedOpenQuestion = (members) =>
  members['alexandra.mw'].post('/reports', {
    type: 'occasional',
    title: 'Harbor View Hotel asks for 8% off',
    body: 'They would sign for two years and move all three hotels to us, about 420 kg a month. My limit is 5%.\n\nMay I offer 7% with payment in 30 days? They decide next week.',
    needsAnswer: true,
    internalRecipientIds: [members['daniel.cho'].id, members['grace.han'].id],
  });
