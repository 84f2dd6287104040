const SYSTEM_FOLDER_APPEARANCES = {
  inbox: { icon: 'inbox-outline', emptyMessage: 'Mail that you receive shows up here.' },
  sent: { icon: 'send-outline', emptyMessage: 'Mail that you send is kept here.' },
  drafts: {
    icon: 'file-edit-outline',
    emptyMessage: 'Mail is saved here as you write it.',
  },
  scheduled: {
    icon: 'clock-outline',
    emptyMessage: 'Mail waits here for its send time or its approver.',
  },
  junk: {
    icon: 'alert-octagon-outline',
    emptyMessage: 'Mail from senders that you block goes here.',
  },
  trash: {
    icon: 'delete-outline',
    emptyMessage: 'Mail that you delete stays here until you empty Trash.',
  },
};

const OWN_FOLDER_APPEARANCE = {
  icon: 'folder-outline',
  emptyMessage: 'Swipe a mail to the left and choose Move to keep it here.',
};

export const getFolderAppearance = (folderId) =>
  SYSTEM_FOLDER_APPEARANCES[folderId] ?? OWN_FOLDER_APPEARANCE;
