import {
  ADMIN_RECORD,
  ADMIN_SAME_COMPANY,
  COMPANY_LIST,
  COMPANY_MARKER,
  createPolicy,
  HIDDEN,
  PERSONAL,
  PRIVATE_MARKER,
  SAME_COMPANY,
} from '../policies.js';
import { createUnit, fileReport, FORM_FIELDS } from '../records.js';

const PERIOD = { from: '2030-04-01', to: '2030-04-05' };

const buildForm = (unit) => ({
  name: COMPANY_MARKER,
  fields: FORM_FIELDS,
  duty: unit && { unitIds: [unit.id], weekdays: [1], dueTime: '18:00' },
});
const createForm = ({ admin }, unit) => admin.post('/reports/forms', buildForm(unit));
const addAwayPeriod = ({ owner }) => owner.post('/away-dates', PERIOD);

const fileFormReport = async (fixture) =>
  fileReport(fixture, {
    formId: (await createForm(fixture)).id,
    reportDate: PERIOD.from,
    values: { amount: PRIVATE_MARKER },
  });

/** Makes `reader` the head of `owner`, who has filed one report and owes another. */
async function createTeam(fixture) {
  const { admin, owner, reader } = fixture;
  const unit = await createUnit(fixture);
  await admin.patch(`/org/units/${unit.id}`, { headId: reader.id });
  await admin.patch(`/org/members/${owner.id}`, { unitId: unit.id });
  await createForm(fixture, unit);
  await fileReport(fixture);
  return unit;
}

const selectUnit = ({ record }) => ({ unitId: record.id });

export const REPORT_DUTY_ROWS = [
  ['GET /reports/forms', COMPANY_LIST, { create: createForm }],
  [
    'POST /reports/forms',
    ADMIN_SAME_COMPANY,
    { create: createUnit, body: ({ record }) => buildForm(record) },
  ],
  ['PUT /reports/forms/:id', ADMIN_RECORD, { create: createForm, body: buildForm() }],
  ['DELETE /reports/forms/:id', ADMIN_RECORD, { create: createForm }],
  [
    'POST /reports, on a form',
    SAME_COMPANY,
    {
      create: createForm,
      body: ({ record }) => ({
        type: 'daily',
        title: 'Sales',
        formId: record.id,
        values: { amount: 5 },
      }),
    },
  ],
  [
    'GET /reports/totals',
    createPolicy(404, 200, PRIVATE_MARKER),
    { create: fileFormReport, query: ({ record }) => ({ ...PERIOD, formId: record.formId }) },
  ],

  ['GET /reports/overview', COMPANY_LIST, { create: createTeam }],
  [
    'GET /reports/team-day',
    createPolicy(403, 403, PRIVATE_MARKER),
    { create: createTeam, actor: 'reader', query: selectUnit },
  ],
  [
    'POST /reports/team-day/remind',
    createPolicy(403, 403),
    { create: createTeam, actor: 'reader', body: selectUnit },
  ],

  ['GET /away-dates', PERSONAL, { create: addAwayPeriod, expectedText: ({ record }) => record.id }],
  ['POST /away-dates', PERSONAL, { body: PERIOD }],
  ['DELETE /away-dates/:id', HIDDEN, { create: addAwayPeriod }],
];
