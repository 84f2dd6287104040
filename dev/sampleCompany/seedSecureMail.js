import { INCENTIVES_FILE, SUPPLY_TERMS_FILE } from './mail/files.js';
import { sendSampleConversation, sendSampleMail } from './mail/sendSampleMail.js';
import { SAMPLE_SECURE_MAIL_PASSWORD } from './people.js';

const SECURE_OPTIONS = {
  secure: true,
  password: SAMPLE_SECURE_MAIL_PASSWORD,
  hint: 'The species we roast, a dash and our street number',
};

export async function seedSecureMail(seed) {
  await sendSampleMail(seed, {
    ...SECURE_OPTIONS,
    minutesAgo: 3100,
    from: 'grace.han',
    to: ['daniel.cho', 'sora.lim'],
    subject: 'Sales incentives for last quarter',
    body: 'The pools are attached. Please keep the figures to yourselves until payroll has run on the 25th.\n\nGrace',
    files: [INCENTIVES_FILE],
  });

  const termsMail = await sendSampleMail(seed, {
    ...SECURE_OPTIONS,
    minutesAgo: 1300,
    from: 'mina.seo',
    to: ['claire.dubois@namsan-hotel.example'],
    cc: ['daniel.cho'],
    subject: 'Supply terms for Namsan Hotel',
    body: 'Dear Claire,\n\nHere are the terms we discussed, at both volumes. They hold for 30 days.\n\nYou can answer, and send your signed copy, on this page.\n\nMina Seo',
    files: [SUPPLY_TERMS_FILE],
  });
  await seed.members['daniel.cho'].post(`/mail/${termsMail.id}/unlock`, {
    password: SAMPLE_SECURE_MAIL_PASSWORD,
  });

  await sendSampleConversation(seed, [
    {
      ...SECURE_OPTIONS,
      minutesAgo: 260,
      from: 'daniel.cho',
      to: ['mina.seo', 'ana.brito'],
      subject: 'Our floor price for hotel tenders',
      body: 'Do not go below 23,400 won a kilo, whatever the volume. If they push, offer training or equipment instead.\n\nDaniel',
    },
    {
      minutesAgo: 170,
      from: 'ana.brito',
      body: 'Understood. Weekend deliveries won us the last one, so I would lead with those.',
    },
  ]);
}
