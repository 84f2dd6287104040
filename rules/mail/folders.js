/** By id, in display order. A member's own folder has a UUID as its id. */
export const SYSTEM_FOLDER_NAMES = {
  inbox: 'Inbox',
  sent: 'Sent',
  drafts: 'Drafts',
  scheduled: 'Scheduled',
  junk: 'Junk',
  trash: 'Trash',
};

export const isSystemFolder = (folderId) => Object.keys(SYSTEM_FOLDER_NAMES).includes(folderId);

/** These folders follow the state of a mail, and list each mail on its own row. */
export const isUnsentFolder = (folderId) => folderId === 'drafts' || folderId === 'scheduled';
