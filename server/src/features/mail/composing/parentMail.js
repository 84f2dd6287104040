import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import { isReleased } from '@intray/rules/mail/states.js';
import { listReaderIds } from '../../../common/access.js';
import { createForbiddenError } from '../../../lib/errors.js';
import { findMailRow } from '../records/mailRows.js';
import { limitReferences } from '../records/messageIds.js';

/**
 * Returns the mail that `input` answers or forwards. One that is hidden, deleted or recalled is
 * ignored, so that the text can still be sent, in a conversation of its own.
 */
export async function findParentMail(tx, sender, storedMail, input) {
  const parentId = getParentId(input);
  const parent = parentId ? await findMailRow(tx, parentId) : undefined;
  if (!parent || !isReleased(parent)) return undefined;

  const wasCheckedBefore = storedMail && getParentId(storedMail) === parentId;
  const canRead = wasCheckedBefore || (await listReaderIds(tx, parentId)).includes(sender.id);
  if (!canRead) return undefined;
  if (parent.secure && !input.replyToId) {
    throw createForbiddenError('Secure mail cannot be forwarded', MAIL_ERROR_CODES.secureContent);
  }
  return parent;
}

const getParentId = ({ replyToId, forwardOfId }) => replyToId ?? forwardOfId;

export function getThreadFields(mailId, parent, input) {
  if (!parent) {
    return { conversationId: mailId, replyToId: null, forwardOfId: null, referenceIds: [] };
  }
  return {
    conversationId: parent.conversationId,
    replyToId: input.replyToId ? parent.id : null,
    forwardOfId: input.replyToId ? null : parent.id,
    referenceIds: limitReferences([...parent.referenceIds, parent.messageId]),
  };
}
