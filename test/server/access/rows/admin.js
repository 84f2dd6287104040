import { createOutsideAddress } from '../../../support/mail.js';
import { createRandomName } from '../../../support/testServer.js';
import {
  ADMIN,
  ADMIN_LIST,
  ADMIN_RECORD,
  ADMIN_SAME_COMPANY,
  COMPANY_MARKER,
} from '../policies.js';
import { createUnit } from '../records.js';

const getOwner = ({ owner }) => owner;

function buildMember({ company }) {
  const userId = createRandomName('user');
  return { userId, name: 'Yuna Park', email: `${userId}@${company.domain}` };
}

const buildSharedAddress = ({ company, reader }) => ({
  address: `${createRandomName(COMPANY_MARKER)}@${company.domain}`,
  memberIds: [reader.id],
});
const createSharedAddress = (fixture) =>
  fixture.admin.post('/shared-addresses', buildSharedAddress(fixture));

export const ADMIN_ROWS = [
  ['PATCH /company', ADMIN, { body: { workingDays: [1, 2, 3, 4, 5, 6, 7] } }],
  ['GET /company/time-zones', ADMIN],
  ['POST /company/test-mail', ADMIN, { body: { to: createOutsideAddress() } }],
  ['GET /company/audit-log', ADMIN_LIST, { create: createSharedAddress }],

  ['POST /org/members', ADMIN_SAME_COMPANY, { body: buildMember }],
  ['GET /org/members/:id', ADMIN_RECORD, { params: getOwner }],
  ['PATCH /org/members/:id', ADMIN_RECORD, { params: getOwner, body: { title: 'Buyer' } }],
  ['POST /org/members/:id/unlock', ADMIN_RECORD, { params: getOwner }],
  [
    'POST /org/import',
    ADMIN_SAME_COMPANY,
    { fileText: (fixture) => `User ID,Name,Email\n${Object.values(buildMember(fixture))}\n` },
  ],

  [
    'POST /org/units',
    ADMIN_SAME_COMPANY,
    { create: createUnit, body: ({ record }) => ({ name: 'Busan', parentId: record.id }) },
  ],
  ['PATCH /org/units/:id', ADMIN_RECORD, { create: createUnit, body: { order: 0 } }],
  ['DELETE /org/units/:id', ADMIN_RECORD, { create: createUnit }],

  ['GET /shared-addresses', ADMIN_LIST, { create: createSharedAddress }],
  ['POST /shared-addresses', ADMIN_SAME_COMPANY, { body: buildSharedAddress }],
  [
    'PUT /shared-addresses/:id',
    ADMIN_RECORD,
    { create: createSharedAddress, body: buildSharedAddress },
  ],
  ['DELETE /shared-addresses/:id', ADMIN_RECORD, { create: createSharedAddress }],
];
