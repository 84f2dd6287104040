import { cancelScheduledNotes } from './cancel.js';
import { noteDeliveryJob } from './deliver.js';
import { countUnreadNotes } from './list.js';
import { noteRoutes } from './routes.js';

export const notesFeature = {
  routes: noteRoutes,
  jobs: [noteDeliveryJob],
  getHomeSummary: countUnreadNotes,
  onMemberDeactivated: cancelScheduledNotes,
};
