import { awayRoutes } from './duties/awayRoutes.js';
import { dutyReminderJob } from './duties/reminders.js';
import { teamRoutes } from './duties/teamRoutes.js';
import { formRoutes } from './forms/routes.js';
import { publishOutsideCopyChange } from './outsideCopy.js';
import { countUnreadReports } from './reading/listReports.js';
import { readingRoutes } from './reading/routes.js';
import { writingRoutes } from './writing/routes.js';

export { getReportSnapshot } from './reading/snapshot.js';

export const reportsFeature = {
  routes: [...writingRoutes, ...readingRoutes, ...formRoutes, ...teamRoutes, ...awayRoutes],
  jobs: [dutyReminderJob],
  onMailChanged: publishOutsideCopyChange,
  async getHomeSummary(context, member) {
    const { daily, occasional } = await countUnreadReports(context, member);
    return { unreadReports: daily + occasional };
  },
};
