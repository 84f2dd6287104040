import { assertOnline } from '../../store/connectionStore';
import { getDraft, updateDraft } from './draftStore';

const SYNC_DELAY_MS = 1500;

/** Copies drafts of `kind` to the server through `saveRemote`, one request per draft at a time. */
export function createDraftSync(kind, saveRemote) {
  const scheduledIds = new Set();
  const lastOperationsById = new Map();

  function runExclusively(id, operation) {
    const result = (lastOperationsById.get(id) ?? Promise.resolve()).then(operation);
    const settled = result.catch(() => {});
    lastOperationsById.set(id, settled);
    return result;
  }

  function scheduleSync(id) {
    if (!saveRemote || scheduledIds.has(id)) return;
    scheduledIds.add(id);
    setTimeout(() => runExclusively(id, () => syncDraft(id)), SYNC_DELAY_MS);
  }

  async function syncDraft(id) {
    scheduledIds.delete(id);
    const draft = getDraft(kind, id);
    // The submit of an unsent draft may have arrived, so its version must stay as it is.
    if (!draft || draft.isSynced || draft.isUnsent || draft.hasConflict) return;
    const changes = await requestSave(draft);
    const currentDraft = getDraft(kind, id);
    if (!changes || !currentDraft) return;
    const isSynced = !changes.hasConflict && currentDraft.values === draft.values;
    updateDraft(kind, id, { ...changes, isSynced });
  }

  // After any other failure the draft stays on the device, and the next edit or reconnect retries.
  async function requestSave(draft) {
    try {
      assertOnline();
      return { version: (await saveRemote(draft)).version };
    } catch (error) {
      return error.status === 409 ? { hasConflict: true } : null;
    }
  }

  return { scheduleSync, runExclusively };
}
