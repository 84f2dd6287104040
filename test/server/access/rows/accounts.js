import { createOutsideAddress } from '../../../support/mail.js';
import { listMailedCodes } from '../../../support/passwordCodes.js';
import { createRandomName } from '../../../support/testServer.js';
import { COMPANY_LIST, createPublicPolicy, PERSONAL, PUBLIC } from '../policies.js';

const createPassword = () => createRandomName('password-');
const buildLogin = ({ owner }) => ({ companyCode: owner.companyCode, userId: owner.userId });
const buildRedemption = (fixture, code) => ({
  ...buildLogin(fixture),
  code,
  newPassword: createPassword(),
});
const buildRecoveryChange = ({ owner }) => ({
  recoveryEmail: createOutsideAddress(),
  currentPassword: owner.password,
});

async function requestCode(fixture) {
  const { server, owner } = fixture;
  const { member } = await owner.put('/me/recovery-email', buildRecoveryChange(fixture));
  await server.anonymous.post('/auth/code', buildLogin(fixture));
  await server.runDueJobs();
  const [code] = await listMailedCodes(server.relay, member.recoveryEmail);
  return { code };
}

export const ACCOUNT_ROWS = [
  [
    'POST /auth/sign-in',
    createPublicPolicy(401),
    {
      body: (fixture) => ({ ...buildLogin(fixture), password: fixture.owner.password }),
      forged: (fixture) => ({ body: { ...buildLogin(fixture), password: createPassword() } }),
    },
  ],
  ['POST /auth/sign-out', PERSONAL],
  [
    'POST /auth/password',
    PERSONAL,
    { body: ({ owner }) => ({ currentPassword: owner.password, newPassword: createPassword() }) },
  ],
  [
    'POST /auth/code',
    PUBLIC,
    {
      body: buildLogin,
      forged: () => ({ body: { companyCode: 'none', userId: createRandomName('user') } }),
    },
  ],
  [
    'POST /auth/code/redeem',
    createPublicPolicy(400),
    {
      create: requestCode,
      body: (fixture) => buildRedemption(fixture, fixture.record.code),
      forged: (fixture) => ({ body: buildRedemption(fixture, createPassword()) }),
    },
  ],
  ['GET /me', COMPANY_LIST],
  ['PATCH /me', PERSONAL, { body: { phone: '010-5550-0100', mutedModules: ['chat'] } }],
  ['PUT /me/recovery-email', PERSONAL, { body: buildRecoveryChange }],
];
