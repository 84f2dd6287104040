import { createVersionConflictError } from '../lib/errors.js';

// A stored draft has a `version` and an `editor`, which is null or `{id, baseVersion, editedAt}`.
// A request to save or submit it has the fields of `draftEditSchema`.

/** Throws a 409 if `input` is based on another version than the stored `draft`. */
export function assertCurrentDraft(draft, input) {
  const isUnversioned = input.version === undefined && input.editorId === undefined;
  const isCurrent = input.version === draft.version || followsOwnSave(draft.editor, input);
  if (!isUnversioned && !isCurrent) throw createDraftConflictError();
}

// An editor may have missed the response to its last save. Its request is late if a newer edit of
// its own, or someone else's change, overtook it.
const followsOwnSave = (editor, { version = 0, editorId, editedAt }) =>
  editor !== null &&
  editor.id === editorId &&
  version >= editor.baseVersion &&
  new Date(editedAt) >= new Date(editor.editedAt);

/** Returns the `editor` to store when `input` is saved over `draft`, which a new one lacks. */
export function getNextEditor(draft, { editorId, editedAt }) {
  if (!editorId) return null;
  if (draft?.editor?.id === editorId) return { ...draft.editor, editedAt };
  return { id: editorId, baseVersion: draft?.version ?? 0, editedAt };
}

export const createDraftConflictError = () =>
  createVersionConflictError('This draft was changed on another device');
