import { addDaysToDate, getZonedDate } from '@intray/rules/dates.js';
import { DAY_MINUTES, HOUR_MINUTES } from './durations.js';

const DECISION_INTERVAL_MINUTES = 50;

const TEMPLATES = {
  expense: {
    name: 'Expense claim',
    approvers: ['daniel.cho', 'grace.han'],
    fields: [
      { key: 'purpose', label: 'Purpose', type: 'text', required: true },
      { key: 'amount', label: 'Amount', type: 'number', unit: 'KRW', required: true },
      { key: 'date', label: 'Spent on', type: 'date', required: true },
      {
        key: 'category',
        label: 'Category',
        type: 'choice',
        options: ['Travel', 'Meals', 'Samples', 'Other'],
      },
    ],
  },
  leave: {
    name: 'Leave request',
    approvers: ['daniel.cho', 'niamh.odwyer'],
    lineEditable: true,
    fields: [
      { key: 'reason', label: 'Reason', type: 'text', required: true },
      { key: 'date', label: 'First day', type: 'date', required: true },
      { key: 'length', label: 'Length', type: 'number', unit: 'days', required: true },
      { key: 'hasCover', label: 'Cover arranged', type: 'yesNo' },
    ],
  },
  discount: {
    name: 'Discount request',
    approvers: ['daniel.cho', 'grace.han', 'haram.yoon'],
    fields: [
      { key: 'customer', label: 'Customer', type: 'text', required: true },
      { key: 'discount', label: 'Discount', type: 'number', unit: '%', required: true },
      { key: 'volume', label: 'Monthly volume', type: 'number', unit: 'kg' },
      { key: 'reason', label: 'Reason', type: 'longText', required: true },
    ],
  },
};

// `dateOffset` is the `date` value in days from today. `decisions` are [action, comment] by step.
const DOCUMENTS = [
  {
    minutesAgo: 19 * DAY_MINUTES,
    author: 'mina.seo',
    template: 'expense',
    values: { purpose: 'KTX to the Busan café fair', amount: 119600, category: 'Travel' },
    dateOffset: -21,
    decisions: [['approve'], ['approve', 'It goes out with the next payroll.']],
  },
  {
    minutesAgo: 11 * DAY_MINUTES,
    author: 'mina.seo',
    template: 'discount',
    values: {
      customer: 'Café Moru, Yeonnam',
      discount: 18,
      volume: 25,
      reason: 'They have a cheaper offer from another roaster.',
    },
    decisions: [['reject', 'That is below cost at 25 kg. Offer a free barista session instead.']],
  },
  {
    minutesAgo: 6 * DAY_MINUTES,
    author: 'daniel.cho',
    template: 'expense',
    values: { purpose: 'Sales team dinner', amount: 642000, category: 'Meals' },
    dateOffset: -7,
    decisions: [['return', 'Please attach the list of who attended.']],
  },
  {
    minutesAgo: 3 * DAY_MINUTES,
    author: 'mina.seo',
    template: 'expense',
    values: { purpose: 'Cups and milk for a tasting', amount: 37400, category: 'Samples' },
    dateOffset: -4,
    decisions: [['approve'], ['return', 'The receipt is missing. A photo is enough.']],
  },
  {
    minutesAgo: 27 * HOUR_MINUTES,
    author: 'mina.seo',
    template: 'discount',
    values: {
      customer: 'Namsan Garden Hotel',
      discount: 7,
      volume: 180,
      reason:
        'They will sign for two years and add both lobby cafés if we match last year’s price.',
    },
    file: {
      name: 'Margin by volume.csv',
      mime: 'text/csv',
      content: 'Monthly kg,Discount,Margin\n120,5%,31%\n180,7%,29%\n240,9%,28%\n',
    },
    decisions: [['approve', 'Worth it for a two-year term.']],
    comment: { author: 'grace.han', text: '@Mina Seo does the 7% also apply to decaf?' },
  },
  {
    minutesAgo: 7 * HOUR_MINUTES,
    author: 'jiwoo.park',
    template: 'leave',
    approvers: ['mina.seo', 'daniel.cho', 'niamh.odwyer'],
    values: { reason: 'My sister’s wedding', length: 2, hasCover: true },
    dateOffset: 12,
  },
  {
    minutesAgo: 4 * HOUR_MINUTES,
    author: 'doyun.kim',
    template: 'leave',
    values: { reason: '가족 여행 (제주)', length: 3, hasCover: true },
    dateOffset: 20,
  },
  {
    minutesAgo: 95,
    author: 'alexandra.mw',
    template: 'expense',
    values: {
      purpose: 'Taxi to the airline tasting at Incheon',
      amount: 68300,
      category: 'Travel',
    },
    dateOffset: -1,
    file: { name: 'Taxi receipt.txt', content: 'Seongsu to Incheon T2\nFare 61,700\nToll 6,600\n' },
  },
];

export async function seedApprovals(seed) {
  const templateIds = {};
  for (const [key, { approvers, ...template }] of Object.entries(TEMPLATES)) {
    const defaultLine = approvers.map((userId) => seed.members[userId].id);
    const { id } = await seed.company.admin.post('/approvals/templates', {
      ...template,
      defaultLine,
    });
    templateIds[key] = id;
  }
  for (const document of DOCUMENTS) {
    const approval = await submitDocument(seed, document, templateIds[document.template]);
    await addResponses(seed, document, approval);
  }
}

async function submitDocument({ company, members, now, setMinutesAgo }, document, templateId) {
  const author = members[document.author];
  const date = addDaysToDate(getZonedDate(now, company.timeZone), document.dateOffset ?? 0);
  await setMinutesAgo(document.minutesAgo);
  return author.post('/approvals', {
    templateId,
    values: { ...document.values, date },
    line: document.approvers?.map((userId) => members[userId].id),
    attachmentIds: document.file ? [(await author.uploadFile(document.file)).id] : [],
  });
}

async function addResponses({ members, setMinutesAgo }, document, { id, line }) {
  const { minutesAgo, decisions = [], comment } = document;
  for (const [index, [action, text]] of decisions.entries()) {
    const approver = Object.values(members).find((member) => member.id === line[index].memberId);
    await setMinutesAgo(minutesAgo - (index + 1) * DECISION_INTERVAL_MINUTES);
    await approver.post(`/approvals/${id}/act`, { action, comment: text });
  }
  if (comment)
    await members[comment.author].post(`/approvals/${id}/comments`, { text: comment.text });
}
