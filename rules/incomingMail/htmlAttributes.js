/** The attributes that the server writes into sanitized HTML for the app's viewer. */
export const HTML_ATTRIBUTES = {
  /** On an inline image, in place of `src`: the id of one of the mail's files. */
  fileId: 'data-file-id',
  /** On a remote image, in place of `src`: its URL. */
  remoteUrl: 'data-remote-url',
  /** On quoted history. With the value 'to-end', all that follows the element is history too. */
  quoted: 'data-quoted',
};
