import { addDaysToDate, getZonedDate } from '@intray/rules/dates.js';
import { DAY_MINUTES } from './durations.js';

// Tasks are [title, assignee, status, days until due]. Comments are [author, minutes ago, text].
// The first member creates the project.
const SAMPLE_PROJECTS = [
  {
    name: 'Recyclable 1 kg bags',
    ageDays: 45,
    userIds: ['marcus.shin', 'taeyang.oh', 'lucas.berg', 'priya.nair', 'daniel.cho'],
    tasks: [
      ['Compare three bag suppliers', 'priya.nair', 'done', -35],
      ['Run the 21-day freshness test', 'lucas.berg', 'done', -14],
      ['포장기 실링 온도 조정', 'taeyang.oh', 'done', -9],
    ],
    comments: [['lucas.berg', 20_000, 'No difference on the cupping table after 21 days.']],
  },
  {
    name: 'New phones for field sales',
    ageDays: 16,
    userIds: ['sora.lim', 'niamh.odwyer', 'oliver.bae', 'daniel.cho'],
    tasks: [
      ['Get quotes from two carriers', 'oliver.bae', 'done', -6],
      ['Order twelve handsets', 'sora.lim', 'doing', 0],
      ['Collect and wipe the old phones', null, 'todo', 18],
    ],
    comments: [],
  },
  {
    name: 'Namsan Grand Hotel rollout',
    ageDays: 14,
    userIds: ['mina.seo', 'daniel.cho', 'alexandra.mw', 'yuna.jang', 'taeyang.oh'],
    tasks: [
      ['Agree the house blend with the chef', 'taeyang.oh', 'done', -8],
      ['Survey water and power in both bars', 'mina.seo', 'done', -5],
      ['Sign the two-year supply contract', 'alexandra.mw', 'done', -3],
      ['Send the delivery schedule to purchasing', 'mina.seo', 'todo', 0],
      ['Train the lobby lounge baristas', 'yuna.jang', 'doing', 4],
    ],
    comments: [
      ['alexandra.mw', 4300, 'Contract signed. They start at 180 kg a month.'],
      ['yuna.jang', 310, '@Mina Seo can the hotel free up the evening shift for one more session?'],
    ],
  },
  {
    name: 'Seoul Coffee Expo booth',
    ageDays: 12,
    userIds: ['daniel.cho', 'mina.seo', 'doyun.kim', 'tom.reyes', 'yuna.jang', 'taeyang.oh'],
    tasks: [
      ['Reserve a corner booth in Hall B', 'daniel.cho', 'done', -9],
      ['Choose three coffees for the tasting bar', 'taeyang.oh', 'done', -4],
      ['Send invitations to our top 50 accounts', 'mina.seo', 'todo', -1],
      ['Proofread the wholesale brochure', 'mina.seo', 'doing', 0],
      ['Sign off the booth design', 'daniel.cho', 'todo', 0],
      ['시음용 컵 2,000개 주문', 'doyun.kim', 'doing', 3],
      ['Draw up the staff rota', 'tom.reyes', 'todo', 8],
      ['Book a van for the espresso machine', null, 'todo', 12],
    ],
    comments: [
      ['daniel.cho', 12_000, 'We have B-214, on the corner by the seminar stage.'],
      ['taeyang.oh', 5600, 'Guji natural, Huila washed and the house espresso. 15 kg of each.'],
      ['doyun.kim', 1500, '컵은 로고 인쇄 포함해서 5일 걸린다고 합니다.'],
      ['daniel.cho', 190, '@Mina Seo the printer needs the brochure by five today.'],
      ['mina.seo', 160, 'On the last two pages now.'],
    ],
  },
];

export async function seedProjects(seed) {
  for (const sampleProject of SAMPLE_PROJECTS) await seedProject(seed, sampleProject);
}

async function seedProject({ company, members, now, setMinutesAgo }, sampleProject) {
  const { name, ageDays, userIds, tasks, comments } = sampleProject;
  const creator = members[userIds[0]];
  const today = getZonedDate(now, company.timeZone);
  await setMinutesAgo(ageDays * DAY_MINUTES);
  const memberIds = userIds.map((userId) => members[userId].id);
  const path = `/projects/${(await creator.post('/projects', { name, memberIds })).id}`;

  const laterSteps = comments.map(([userId, minutesAgo, text]) => ({
    minutesAgo,
    sendRequest: () => members[userId].post(`${path}/comments`, { text }),
  }));
  for (const [title, userId, status, daysUntilDue] of tasks) {
    const assignee = members[userId];
    const dueDate = addDaysToDate(today, daysUntilDue);
    const task = await creator.post(`${path}/tasks`, { title, assigneeId: assignee?.id, dueDate });
    if (status === 'todo') continue;
    laterSteps.push({
      minutesAgo: Math.max(1, -daysUntilDue) * DAY_MINUTES,
      sendRequest: () => assignee.patch(`${path}/tasks/${task.id}`, { status }),
    });
  }

  for (const step of laterSteps.sort((first, second) => second.minutesAgo - first.minutesAgo)) {
    await setMinutesAgo(step.minutesAgo);
    await step.sendRequest();
  }
}
