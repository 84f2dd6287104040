import { DEFAULT_LINK_DAYS } from '@intray/rules/mail/limits.js';
import { createForwardQuote, createReplyQuote } from '@intray/rules/mail/quoting.js';
import {
  createForwardSubject,
  createReplySubject,
  getReplyAllRecipients,
  getReplyRecipients,
} from '@intray/rules/mail/replies.js';
import { format } from 'date-fns';

/** The values that MailOptionsField edits. */
export const DEFAULT_MAIL_OPTIONS = {
  secure: false,
  password: '',
  hint: '',
  linkDays: DEFAULT_LINK_DAYS,
  scheduledAt: null,
  approverId: null,
};
export const MAIL_OPTION_NAMES = Object.keys(DEFAULT_MAIL_OPTIONS);

// `quotedText` is kept out of `body`, so that typing stays fast under a long history.
const EMPTY_MAIL = {
  ...DEFAULT_MAIL_OPTIONS,
  to: [],
  cc: [],
  bcc: [],
  subject: '',
  body: '',
  quotedText: '',
  attachments: [],
  replyToId: null,
  forwardOfId: null,
  hasPassword: false,
  isSecureReply: false,
};

export const createNewMailValues = ({ to = [], signature }) => ({
  ...EMPTY_MAIL,
  to,
  body: signature ? `\n\n${signature}` : '',
});

/** Returns the composer's values for `mail`, a draft on the server. */
export function createMailDraftValues(mail) {
  const entries = Object.entries(EMPTY_MAIL).map(([name, value]) => [name, mail[name] ?? value]);
  const isSecureReply = mail.secure && mail.hasPassword && !mail.ownsPassword;
  return { ...Object.fromEntries(entries), isSecureReply };
}

/** Returns the values that answering `source` adds. `mode` is 'reply', 'replyAll' or 'forward'. */
export function createMailResponseValues(source, mode, member) {
  const dateLabel = format(new Date(source.sentAt ?? source.date), 'EEE, MMM d, yyyy, HH:mm');
  if (mode === 'forward') {
    return {
      forwardOfId: source.id,
      subject: createForwardSubject(source.subject),
      quotedText: createForwardQuote(source, dateLabel),
      attachments: source.attachments,
    };
  }
  const getRecipients = mode === 'replyAll' ? getReplyAllRecipients : getReplyRecipients;
  return {
    ...getRecipients(source, member),
    replyToId: source.id,
    subject: createReplySubject(source.subject),
    quotedText: source.secure ? '' : createReplyQuote(source, dateLabel),
    secure: source.secure,
    hasPassword: source.secure,
    isSecureReply: source.secure,
  };
}

export const joinQuotedText = ({ body, quotedText }) =>
  quotedText ? `${body}\n\n${quotedText}` : body;
