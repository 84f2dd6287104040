import { createOutsideAddress, getLinkToken } from '../../../support/mail.js';
import { createRandomName } from '../../../support/testServer.js';
import { createPublicPolicy, HIDDEN, PUBLIC } from '../policies.js';
import { sendMail, uploadFile } from '../records.js';

const ASSET_NAMES = [
  'api.js',
  'dom.js',
  'logo.svg',
  'mailView.js',
  'page.css',
  'page.js',
  'replyForm.js',
];
const LINK_REQUIRED = createPublicPolicy(404);
const UNLOCK_REQUIRED = createPublicPolicy(403);

const password = createRandomName('pw-');

async function sendSecureMail(fixture) {
  const attachmentIds = [(await uploadFile(fixture)).id];
  const cc = [createOutsideAddress()];
  return sendMail(fixture, { cc, attachmentIds, secure: true, password });
}

async function sendLink(fixture) {
  const mail = await sendSecureMail(fixture);
  await fixture.server.runDueJobs();
  return { ...mail, token: await getLinkToken(fixture.server, mail.cc[0]) };
}

async function unlockLink(fixture) {
  const { token } = await sendLink(fixture);
  return { token, ...(await fixture.server.anonymous.post('/secure/unlock', { token, password })) };
}

const unlockAsReader = async (fixture) =>
  fixture.reader.post(`/mail/${(await sendSecureMail(fixture)).id}/unlock`, { password });

const buildUnlockHeader = ({ record }) => ({ 'x-unlock-token': record.unlockToken });
const getAttachment = ({ record }) => record.attachments[0];

// The others know the mail's id and its password, but not the link.
const LINK_REQUEST = {
  create: sendLink,
  body: ({ record }) => ({ token: record.token, password }),
  forged: ({ record }) => ({ body: { token: record.id, password } }),
};

// The others know the link, but have not given its password.
const UNLOCKED_REQUEST = {
  create: unlockLink,
  headers: buildUnlockHeader,
  forged: ({ record }) => ({ headers: { 'x-unlock-token': record.token } }),
};

export const SECURE_MAIL_ROWS = [
  [
    'POST /mail/:id/unlock',
    HIDDEN,
    { create: sendSecureMail, actor: 'reader', body: { password } },
  ],
  [
    "GET /files/:id, with a reader's unlock token",
    HIDDEN,
    { create: unlockAsReader, actor: 'reader', params: getAttachment, headers: buildUnlockHeader },
  ],
  ['POST /mail/:id/revoke', HIDDEN, { create: sendSecureMail }],
  ['POST /mail/:id/extend', HIDDEN, { create: sendLink }],
  ['POST /mail/:id/password', HIDDEN, { create: sendSecureMail, body: { password } }],

  ['GET /secure', PUBLIC],
  ...ASSET_NAMES.map((name) => [`GET /secure/assets/${name}`, PUBLIC]),
  ['POST /secure/info', LINK_REQUIRED, LINK_REQUEST],
  ['POST /secure/unlock', LINK_REQUIRED, LINK_REQUEST],
  ['POST /secure/request-password', LINK_REQUIRED, LINK_REQUEST],
  ['POST /secure/request-extension', LINK_REQUIRED, LINK_REQUEST],
  ['GET /secure/files/:id', UNLOCK_REQUIRED, { ...UNLOCKED_REQUEST, params: getAttachment }],
  ['POST /secure/files', UNLOCK_REQUIRED, { ...UNLOCKED_REQUEST, fileText: 'Order' }],
  ['POST /secure/reply', UNLOCK_REQUIRED, { ...UNLOCKED_REQUEST, body: { body: 'Agreed' } }],
];
