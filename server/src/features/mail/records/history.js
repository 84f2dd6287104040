import { MAX_HISTORY_EVENT_COUNT } from '@intray/rules/mail/limits.js';

/** Returns the history of `mail` followed by `event`, which is `{type, ...details}`. */
export const appendHistory = (context, mail, event) =>
  [...mail.history, { ...event, at: context.clock.now() }].slice(-MAX_HISTORY_EVENT_COUNT);
