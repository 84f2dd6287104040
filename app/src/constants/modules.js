/** How each module of the API is named and drawn. */
export const MODULES = {
  mail: { label: 'Mail', icon: 'email-outline', tone: 'action' },
  report: { label: 'Reports', icon: 'file-chart-outline', tone: 'brand' },
  approval: { label: 'Approvals', icon: 'file-sign', tone: 'warning' },
  chat: { label: 'Messaging', icon: 'forum-outline', tone: 'good' },
  note: { label: 'Notes', icon: 'note-text-outline', tone: 'good' },
  project: { label: 'Projects', icon: 'clipboard-check-outline', tone: 'danger' },
  archive: { label: 'Archive', icon: 'archive-outline', tone: 'secondary' },
  mention: { label: 'Mentions', icon: 'at', tone: 'brand' },
};

/** The modules in the side menu and on Home. `countKey` names a count of GET /home. */
export const MODULE_SHORTCUTS = [
  { ...MODULES.report, screen: 'Reports', countKey: 'unreadReports' },
  { ...MODULES.mail, screen: 'Mailbox', countKey: 'unreadMail' },
  { ...MODULES.approval, screen: 'Approvals', countKey: 'pendingApprovals' },
  { ...MODULES.note, screen: 'Notes', countKey: 'unreadNotes' },
  { ...MODULES.project, screen: 'Projects', countKey: 'tasksDueToday' },
  { label: 'Org chart', icon: 'sitemap-outline', tone: 'brand', screen: 'OrgChart' },
  { ...MODULES.archive, screen: 'Archive' },
];

export const TABS = [
  { screen: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  { screen: 'Messaging', icon: 'forum-outline', activeIcon: 'forum', countKey: 'unreadMessages' },
  {
    screen: 'Notifications',
    icon: 'bell-outline',
    activeIcon: 'bell',
    countKey: 'unreadNotifications',
  },
  { screen: 'Search', icon: 'magnify', activeIcon: 'magnify' },
  { screen: 'More', icon: 'dots-horizontal-circle-outline', activeIcon: 'dots-horizontal-circle' },
];
