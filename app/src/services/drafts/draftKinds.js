import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@intray/rules/limits.js';
import { randomUUID } from 'expo-crypto';
import { assertOnline, connectionEvents } from '../../store/connectionStore';
import { AppError, ignoreNotFound, isRetryableError } from '../../utils/errors';
import { omitKeys } from '../../utils/objects';
import { rejectOnTimeout } from '../../utils/timeouts';
import { releaseAttachments } from '../uploads';
import { getDraft, listDrafts, removeDraft, updateDraft, writePendingDrafts } from './draftStore';
import { createDraftSync } from './draftSync';

// How long a composer waits for the server before it opens the device's copy.
const OPEN_TIMEOUT_MS = 3 * SECOND_MS;

const draftKindsByName = new Map();

export const getDraftKind = (kind) => draftKindsByName.get(kind);

connectionEvents.addListener('resync', () => {
  for (const draft of listDrafts()) getDraftKind(draft.kind).reconcileDraft(draft);
});

/**
 * Defines one kind of draft, for `useDraft`. Files go in `values.attachments`.
 *
 * - `screen` is the composer. Home opens it with `{id, sendNow}` for a draft marked "Not sent",
 *   which `getTitle(values)` names.
 * - `secretFields` are never stored.
 * - `saveRemote(draft)` keeps a copy on the server and resolves to its `{version}`.
 * - `loadRemote(id)` fetches that copy.
 */
export function defineDraftKind({
  kind,
  screen,
  getTitle,
  secretFields = [],
  saveRemote,
  loadRemote,
}) {
  const { scheduleSync, runExclusively } = createDraftSync(kind, saveRemote);

  /** `baseVersion` is the version of the server's copy that the form was opened from. */
  function saveDraft(id, formValues, baseVersion) {
    updateDraft(kind, id, {
      editorId: randomUUID(),
      version: baseVersion,
      ...getDraft(kind, id),
      // react-hook-form mutates nested values in place, so the draft keeps a copy.
      values: JSON.parse(JSON.stringify(omitKeys(formValues, secretFields))),
      updatedAt: new Date().toISOString(),
      isSynced: false,
    });
    scheduleSync(id);
  }

  /**
   * Calls `send(draft)` and then deletes the draft. Resolves to `{isSent: true, result}`, or to
   * `{isSent: false}` without a connection, which marks the draft "Not sent". A refusal rejects.
   */
  async function submitDraft(id, send) {
    // Marked first, so that a draft is still "Not sent" if the app dies before the response.
    updateDraft(kind, id, { isUnsent: true, isSending: true });
    await writePendingDrafts();
    return runExclusively(id, () => sendDraft(id, send));
  }

  async function sendDraft(id, send) {
    // An earlier submit may have succeeded, and deleted the draft, while this one waited.
    if (!getDraft(kind, id)) throw new AppError({ message: 'This has just been sent' });
    try {
      assertOnline();
      const result = await send(getDraft(kind, id));
      await deleteLocalDraft(id);
      return { isSent: true, result };
    } catch (error) {
      const isUnsent = isRetryableError(error);
      // The draft is absent if the session ended during the request.
      if (getDraft(kind, id)) updateDraft(kind, id, { isUnsent, isSending: false });
      if (isUnsent) return { isSent: false };
      scheduleSync(id);
      throw error;
    }
  }

  /** Deletes the device's copy after any save in flight. */
  const discardDraft = (id) => runExclusively(id, () => deleteLocalDraft(id));

  async function deleteLocalDraft(id) {
    const draft = getDraft(kind, id);
    await removeDraft(kind, id);
    releaseAttachments(draft?.values.attachments ?? []);
  }

  /** Moves `values` to a draft with a new id, which it returns. The server's copy stays as it is. */
  function forkDraft(id, values) {
    const forkId = randomUUID();
    saveDraft(forkId, values);
    removeDraft(kind, id);
    return forkId;
  }

  /**
   * Resolves to `{localDraft, serverCopy}`, of which at least one exists. A composer opens
   * `localDraft` if there is one.
   */
  async function loadDraft(id) {
    const draft = getDraft(kind, id);
    if (draft && !draft.isSynced) return { localDraft: draft };

    const serverCopy = draft
      ? await revalidateDraft(draft, OPEN_TIMEOUT_MS)
      : await fetchServerCopy(id);
    const localDraft = getDraft(kind, id);
    if (!localDraft && !serverCopy) {
      throw new AppError({ status: 404, message: 'This draft has been deleted' });
    }
    return { localDraft, serverCopy };
  }

  function reconcileDraft(draft) {
    if (draft.isSynced && loadRemote) revalidateDraft(draft, REQUEST_TIMEOUT_MS);
    else scheduleSync(draft.id);
  }

  /**
   * Discards the synced `draft` if it was since edited, sent or deleted on another device, and
   * resolves to the server's copy. After a failure the draft stays, and the next resync retries.
   */
  async function revalidateDraft(draft, timeoutMs) {
    try {
      const serverCopy = await rejectOnTimeout(fetchServerCopy(draft.id), timeoutMs);
      const isUnchanged = getDraft(kind, draft.id) === draft;
      if (isUnchanged && serverCopy?.version !== draft.version) await discardDraft(draft.id);
      return serverCopy;
    } catch {
      return undefined;
    }
  }

  /** Resolves to undefined if the server has no copy. */
  async function fetchServerCopy(id) {
    assertOnline();
    return loadRemote(id).catch(ignoreNotFound);
  }

  const draftKind = {
    kind,
    screen,
    getTitle,
    getDraft: (id) => getDraft(kind, id),
    /** Deletes the draft but not its files, for when the send queue or another draft takes them. */
    removeDraft: (id) => removeDraft(kind, id),
    saveDraft,
    submitDraft,
    discardDraft,
    forkDraft,
    loadDraft,
    reconcileDraft,
  };
  draftKindsByName.set(kind, draftKind);
  return draftKind;
}
