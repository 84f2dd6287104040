import { returnUndecidedApprovals } from './deactivation.js';
import { countPendingApprovals } from './listApprovals.js';
import { approvalRoutes } from './routes.js';

export { getApprovalSnapshot } from './snapshot.js';

export const approvalsFeature = {
  routes: approvalRoutes,
  getHomeSummary: countPendingApprovals,
  onMemberDeactivated: returnUndecidedApprovals,
};
