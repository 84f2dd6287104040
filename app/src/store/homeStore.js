import { homeApi } from '../api/home';
import { createCachedStore } from './createCachedStore';

/** Watched for the whole session, because the tab bar and the side menu show its counts. */
export const homeStore = createCachedStore({
  name: 'home',
  load: homeApi.getSummary,
  refreshOn: [
    'notification.new',
    'notification.changed',
    'mail.changed',
    'report.changed',
    'approval.changed',
    'note.changed',
    'project.changed',
    'room.changed',
    'message.new',
  ],
});

/** Returns one value of GET /home, or undefined before the first load. */
export const useHomeValue = (name) =>
  homeStore.useEntries((entries) => entries[homeStore.toKey()]?.data?.[name]);

/** Adds `delta` to the count `name` until the next refresh. */
export const adjustHomeCount = (name, delta) =>
  homeStore.updateAllData((summary) => ({
    ...summary,
    [name]: Math.max(0, summary[name] + delta),
  }));
