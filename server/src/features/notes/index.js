import { cancelScheduledNotes } from './cancelNote.js';
import { noteDeliveryJob } from './deliverNote.js';
import { countUnreadNotes } from './listNotes.js';
import { noteRoutes } from './routes.js';

export const notesFeature = {
  routes: noteRoutes,
  jobs: [noteDeliveryJob],
  getHomeSummary: countUnreadNotes,
  onMemberDeactivated: cancelScheduledNotes,
};
