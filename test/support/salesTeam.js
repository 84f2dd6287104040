import { toInstant } from '@intray/rules/dates.js';

export const MONDAY = '2030-03-04';
export const TUESDAY = '2030-03-05';

export const SALES_FIELDS = [
  { key: 'sales', label: 'Sales', type: 'number', unit: 'KRW', required: true },
  { key: 'nextVisit', label: 'Next visit', type: 'date' },
  { key: 'customer', label: 'Customer', type: 'text' },
];

/**
 * Sets the clock to 09:00 on MONDAY and creates a company in which `mina` (Sales) and `tom` (its
 * sub-unit Busan) owe `head` the daily `form` by 18:00 on weekdays. `outsider` is in no unit.
 */
export async function createSalesTeam(server, timeZone = 'Asia/Seoul') {
  const setLocalTime = (date, time) => server.setTime(toInstant(date, time, timeZone));
  await setLocalTime(MONDAY, '09:00');
  const company = await server.createCompany({ timeZone });
  const sales = await company.addUnit({ name: 'Sales' });
  const busan = await company.addUnit({ name: 'Busan', parentId: sales.id });
  const head = await company.addMember('Daniel', { unitId: sales.id, isHead: true });
  const form = await company.admin.post('/reports/forms', {
    name: 'Daily sales',
    fields: SALES_FIELDS,
    duty: { unitIds: [sales.id], weekdays: [1, 2, 3, 4, 5], dueTime: '18:00' },
  });

  const fileDaily = (author, fields) =>
    author.post('/reports', {
      type: 'daily',
      title: 'Daily sales',
      formId: form.id,
      values: { sales: 100 },
      internalRecipientIds: [head.id],
      ...fields,
    });

  async function getStatus(member, date = MONDAY) {
    const { members } = await head.get(`/reports/team-day?date=${date}`);
    return members.find(({ memberId }) => memberId === member.id).status;
  }

  return {
    company,
    admin: company.admin,
    sales,
    busan,
    head,
    form,
    mina: await company.addMember('Mina', { unitId: sales.id }),
    tom: await company.addMember('Tom', { unitId: busan.id }),
    outsider: await company.addMember('Grace'),
    changeForm: (changes) =>
      company.admin.put(`/reports/forms/${form.id}`, { ...form, version: undefined, ...changes }),
    setLocalTime,
    fileDaily,
    getStatus,
  };
}

export const fileOccasional = (author, readers, fields) =>
  author.post('/reports', {
    type: 'occasional',
    title: 'Site visit',
    body: 'All is well',
    internalRecipientIds: readers.map((reader) => reader.id),
    ...fields,
  });

export const reviseReport = (author, report, fields) =>
  author.post(`/reports/${report.id}/revisions`, {
    reportVersion: report.version,
    title: report.title,
    body: 'Corrected',
    values: report.values,
    ...fields,
  });

export const listReportIds = async (member, query = '') =>
  (await member.get(`/reports?${query}`)).items.map((report) => report.id);
