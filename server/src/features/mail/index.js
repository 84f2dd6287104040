import { countMailAwaitingApproval } from './approval/pendingList.js';
import { approvalReminderJob } from './approval/reminderJob.js';
import { approvalRoutes } from './approval/routes.js';
import { composingRoutes } from './composing/routes.js';
import { relayJob } from './delivery/relayJob.js';
import { deliveryRoutes } from './delivery/routes.js';
import { countUnreadMail } from './mailbox/folders.js';
import { purgeJob } from './mailbox/purgeJob.js';
import { mailboxRoutes } from './mailbox/routes.js';
import { outsiderRoutes } from './outsider/routes.js';
import { readingRoutes } from './reading/routes.js';
import { secureRoutes } from './secure/routes.js';
import {
  returnMailOfDeactivatedMember,
  returnMailViolatingPolicy,
} from './sending/organizationChanges.js';
import { releaseJob } from './sending/releaseMail.js';
import { sendingRoutes } from './sending/routes.js';

export { listMailAwaitingApproval } from './approval/pendingList.js';
export { submitGeneratedMail } from './composing/submitMail.js';
export { applyDeliveryReport } from './delivery/deliveryReports.js';
export { getMailSnapshot } from './reading/snapshot.js';
export { getMailStatus } from './reading/status.js';
export { storeReceivedMail } from './receiving/storeReceivedMail.js';
export { cancelGeneratedMail } from './sending/cancelMail.js';

export const mailFeature = {
  routes: [
    ...mailboxRoutes,
    ...readingRoutes,
    ...composingRoutes,
    ...sendingRoutes,
    ...approvalRoutes,
    ...deliveryRoutes,
    ...secureRoutes,
    ...outsiderRoutes,
  ],
  jobs: [releaseJob, relayJob, approvalReminderJob, purgeJob],
  getHomeSummary: async (context, member) => ({
    unreadMail: await countUnreadMail(context, member),
    pendingApprovals: await countMailAwaitingApproval(context, member),
  }),
  onMemberDeactivated: returnMailOfDeactivatedMember,
  onCompanyChanged: returnMailViolatingPolicy,
};
