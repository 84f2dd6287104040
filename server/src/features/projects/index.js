import { countTasksDueToday } from './dueTasks.js';
import { unassignDeactivatedMember } from './membership.js';
import { projectRoutes } from './routes.js';

export const projectsFeature = {
  routes: projectRoutes,
  getHomeSummary: countTasksDueToday,
  onMemberDeactivated: unassignDeactivatedMember,
};
