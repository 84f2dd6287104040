import { isEditable } from '@intray/rules/mail/states.js';
import { listReaderIds } from '../../../common/access.js';
import { assertCurrentDraft, getNextEditor } from '../../../common/draftVersions.js';
import { claimRecordId } from '../../../common/recordIds.js';
import { createConflictError, createVersionConflictError } from '../../../lib/errors.js';
import { assertNotReleased } from '../records/conflicts.js';
import { lockMailRow } from '../records/mailRows.js';

/**
 * Locks the draft that `input` saves or submits (`operation`), and throws a 409 if `input` is stale.
 * Returns `{id, storedMail, isRepeat, versionFields}`; a new draft has no `storedMail`.
 */
export async function beginDraftEdit(tx, sender, operation, input) {
  const { id, isRepeat: isKnownId } = await claimRecordId(tx, sender, 'mail', input.id);
  const storedMail = isKnownId ? await lockStoredMail(tx, sender, id) : undefined;
  const requestHash = hashRequest(tx, operation, input);
  if (storedMail?.requestHash === requestHash) return { id, storedMail, isRepeat: true };

  if (storedMail) assertCanOverwrite(storedMail, operation, input);
  const versionFields = {
    requestHash,
    version: (storedMail?.version ?? 0) + 1,
    editor: operation === 'save' ? getNextEditor(storedMail, input) : null,
  };
  return { id, storedMail, isRepeat: false, versionFields };
}

async function lockStoredMail(tx, sender, mailId) {
  const mail = await lockMailRow(tx, mailId);
  const readerIds = await listReaderIds(tx, mailId);
  if (readerIds.includes(sender.id)) return mail;
  throw createVersionConflictError('This draft has been deleted');
}

// The password is left out, because it is kept only as an argon2id hash.
function hashRequest(tx, operation, input) {
  const { password, editorId, editedAt, holdSeconds, ...content } = input;
  const fields = operation === 'save' ? { ...content, editedAt } : content;
  return tx.keys.computeHmac(operation + JSON.stringify(fields, Object.keys(fields).sort()));
}

function assertCanOverwrite(mail, operation, input) {
  assertNotReleased(mail);
  if (!isEditable(mail)) {
    throw createConflictError('This mail is waiting to be sent. Cancel it before you edit it.');
  }
  // A submit without a version may be a late retry of one that was cancelled or rejected since.
  const needsVersion = operation === 'submit' && mail.submittedAt !== null;
  assertCurrentDraft(mail, needsVersion ? { version: 0, ...input } : input);
}
