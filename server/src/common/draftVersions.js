import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { createConflictError } from '../lib/errors.js';

/**
 * Throws a 409 if `input` is based on another version than the stored `draft`. Both are
 * `{version, editorId}`. A device may follow its own save, whose response it may have missed.
 */
export function assertCurrentDraft(draft, input) {
  const isUnversioned = input.version === undefined && input.editorId === undefined;
  const isCurrent = input.version === draft.version || input.editorId === draft.editorId;
  if (!isUnversioned && !isCurrent) throw createDraftConflictError();
}

export const createDraftConflictError = () =>
  createConflictError('This draft was changed on another device', ERROR_CODES.versionConflict);
