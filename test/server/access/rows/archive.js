import { HIDDEN, PERSONAL, PERSONAL_LIST, PRIVATE_MARKER } from '../policies.js';
import { fileReport, sendMail, submitApproval, uploadFile } from '../records.js';

const SOURCE_CREATORS = { mail: sendMail, report: fileReport, approval: submitApproval };

const createFolder = ({ owner }) => owner.post('/archive/folders', { name: PRIVATE_MARKER });
const createItem = async (fixture) =>
  fixture.owner.post('/archive', {
    fileId: (await uploadFile(fixture)).id,
    folderId: (await createFolder(fixture)).id,
    sharedWith: [fixture.reader.id],
  });

export const ARCHIVE_ROWS = [
  ['GET /archive', PERSONAL_LIST, { create: createItem, actor: 'reader' }],
  [
    'GET /archive, in a folder',
    PERSONAL_LIST,
    { create: createItem, query: ({ record }) => ({ folderId: record.folderId }) },
  ],
  ['POST /archive', HIDDEN, { create: uploadFile, body: ({ record }) => ({ fileId: record.id }) }],
  ...Object.entries(SOURCE_CREATORS).map(([sourceModule, create]) => [
    `POST /archive, from the ${sourceModule} module`,
    HIDDEN,
    { create, body: ({ record }) => ({ sourceModule, sourceId: record.id }) },
  ]),
  ['GET /archive/:id', HIDDEN, { create: createItem, actor: 'reader' }],
  [
    'PATCH /archive/:id',
    HIDDEN,
    { create: createItem, body: ({ admin }) => ({ sharedWith: [admin.id] }) },
  ],
  ['DELETE /archive/:id', HIDDEN, { create: createItem }],

  ['GET /archive/folders', PERSONAL_LIST, { create: createFolder }],
  ['POST /archive/folders', PERSONAL, { body: { name: 'Contracts' } }],
  ['PATCH /archive/folders/:id', HIDDEN, { create: createFolder, body: { name: 'Contracts' } }],
  ['DELETE /archive/folders/:id', HIDDEN, { create: createFolder }],
];
