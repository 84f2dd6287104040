import { addDaysToDate, getNextWorkingDay, getZonedDate, toInstant } from '@intray/rules/dates.js';
import { DAY_MINUTES, HOUR_MINUTES } from './durations.js';
import { SAMPLE_LOGINS, SAMPLE_NOTE_PIN } from './people.js';

const NOTES = [
  {
    minutesAgo: 8 * DAY_MINUTES,
    sender: 'niamh.odwyer',
    recipients: ['mina.seo', 'daniel.cho', 'sora.lim', 'tom.reyes', 'jiwoo.park'],
    readers: ['mina.seo', 'daniel.cho', 'sora.lim'],
    body: 'The yearly health checks can now be booked. Tell me which morning suits you, and I will hold a slot.',
  },
  {
    minutesAgo: 4 * DAY_MINUTES,
    sender: 'daniel.cho',
    recipients: ['mina.seo', 'doyun.kim', 'tom.reyes'],
    readers: ['mina.seo', 'doyun.kim'],
    body: 'The grey van is at the garage this week. Take the white one, and leave the fuel card in the glove box.',
  },
  {
    minutesAgo: 2 * DAY_MINUTES,
    sender: 'mina.seo',
    recipients: ['daniel.cho'],
    readers: ['daniel.cho'],
    body: 'The hotel moved our tasting to 15:30. Can you still come? Their general manager will be there.',
  },
  {
    minutesAgo: 26 * HOUR_MINUTES,
    sender: 'sora.lim',
    recipients: ['mina.seo', 'daniel.cho'],
    secure: true,
    body: 'The showroom door code is now 7310#. The alarm arms itself at 21:00.',
    file: {
      name: 'Alarm steps.txt',
      content: '1. Close the back door.\n2. Hold AWAY for 3 seconds.\n',
    },
  },
  {
    minutesAgo: 5 * HOUR_MINUTES,
    sender: 'mina.seo',
    recipients: ['jiwoo.park'],
    isScheduled: true,
    body: 'Please collect the loan grinder from Café Moru today. They open at 11.',
  },
  {
    minutesAgo: 3 * HOUR_MINUTES,
    sender: 'daniel.cho',
    recipients: ['mina.seo', 'doyun.kim', 'tom.reyes', 'ana.brito', 'junho.kang'],
    isScheduled: true,
    body: 'Pipeline review is at 10 today. Bring your three biggest open deals.',
  },
  {
    minutesAgo: 40,
    sender: 'taeyang.oh',
    recipients: ['mina.seo', 'daniel.cho', 'doyun.kim'],
    body: '에티오피아 구지 샘플 로스팅 끝났습니다. Twelve sample bags are on the shelf by the roastery door.',
    file: { name: 'Guji cupping notes.txt', content: 'Peach, jasmine, black tea. Score 87.5.\n' },
  },
];

export async function seedNotes({ company, members, now, setMinutesAgo }) {
  for (const { userId } of SAMPLE_LOGINS) {
    const member = members[userId];
    await member.put('/notes/pin', { password: member.password, pin: SAMPLE_NOTE_PIN });
  }

  const scheduledAt = await getSendTime(company, now);
  for (const { minutesAgo, recipients, readers = [], isScheduled, file, ...note } of NOTES) {
    const sender = members[note.sender];
    await setMinutesAgo(minutesAgo);
    const { id } = await sender.post('/notes', {
      recipientIds: recipients.map((userId) => members[userId].id),
      body: note.body,
      secure: note.secure,
      scheduledAt: isScheduled ? scheduledAt : null,
      attachmentIds: file ? [(await sender.uploadFile(file)).id] : [],
    });
    for (const userId of readers) await members[userId].post(`/notes/${id}/read`);
  }
}

/** Returns 09:00 on the first working day after tomorrow. */
async function getSendTime({ admin }, now) {
  const { company } = await admin.get('/me');
  const tomorrow = addDaysToDate(getZonedDate(now, company.timeZone), 1);
  return toInstant(getNextWorkingDay(company, tomorrow), '09:00', company.timeZone);
}
