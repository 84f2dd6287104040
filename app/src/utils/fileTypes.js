const FILE_ICONS = [
  { pattern: /^image\//, icon: 'file-image-outline', tone: 'brand' },
  { pattern: /pdf$/, icon: 'file-pdf-box', tone: 'danger' },
  { pattern: /spreadsheet|excel|csv/, icon: 'file-table-outline', tone: 'good' },
  { pattern: /presentation|powerpoint/, icon: 'file-presentation-box', tone: 'warning' },
  { pattern: /zip|compressed/, icon: 'folder-zip-outline', tone: 'warning' },
  { pattern: /calendar/, icon: 'calendar-outline', tone: 'good' },
  { pattern: /^message\//, icon: 'email-outline', tone: 'action' },
];
const DEFAULT_FILE_ICON = { icon: 'file-document-outline', tone: 'action' };

/** Returns `{icon, tone}` for a MIME type. */
export const getFileIcon = (mime) =>
  FILE_ICONS.find(({ pattern }) => pattern.test(mime)) ?? DEFAULT_FILE_ICON;

export const isDisplayableImage = ({ mime }) => /^image\/(png|jpe?g|gif|webp|bmp|heic)$/.test(mime);

export const isPlainText = ({ mime }) => /^text\/|^application\/json$|^message\//.test(mime);
