import { quotaCleanupJob } from './hourlyQuotas.js';
import { passwordCodeMailJob } from './passwordCodeMailJob.js';
import { accountRoutes } from './routes.js';

export { replacePassword } from './changePassword.js';
export { consumeHourlyQuota } from './hourlyQuotas.js';
export { inviteMembers, revokePasswordCodes } from './passwordCodes.js';
export { createReadableSecret } from './readableSecrets.js';
export { sendSystemMail } from './systemMail.js';

export const accountsFeature = {
  routes: accountRoutes,
  jobs: [passwordCodeMailJob, quotaCleanupJob],
};
