export const SEARCH_MODULES = ['mail', 'report', 'approval', 'chat', 'note', 'project', 'archive'];
export const NOTIFICATION_MODULES = ['mention', ...SEARCH_MODULES];
