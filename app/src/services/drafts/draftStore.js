import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { omitKeys } from '../../utils/objects';
import { addSessionListener } from '../sessionEvents';
import { showStorageFailureToast } from '../toasts';

// A draft is `{kind, id, values, updatedAt, editorId, version, isSynced, isUnsent, hasConflict}`.
// `version` is that of the server's copy; `editorId` tells the server which saves are this device's.
// In memory it also has `isSending`, which is true while its submit is in flight.

const KEY_PREFIX = 'draft/';
const WRITE_DELAY_MS = 300;

const useDraftStore = create(() => ({}));
const writeTimers = new Map();
let storage = null;

const getKey = (kind, id) => `${KEY_PREFIX}${kind}/${id}`;

addSessionListener({
  async onStart(memberStorage) {
    storage = memberStorage;
    const keys = await storage.listKeys(KEY_PREFIX);
    const entries = await Promise.all(keys.map(async (key) => [key, await storage.readValue(key)]));
    useDraftStore.setState(Object.fromEntries(entries.filter(([, draft]) => draft)), true);
  },
  onEnd() {
    const written = writePendingDrafts();
    storage = null;
    useDraftStore.setState({}, true);
    return written;
  },
});

export const getDraft = (kind, id) => useDraftStore.getState()[getKey(kind, id)];

export const listDrafts = () => Object.values(useDraftStore.getState());

/** Subscribes to one property of a draft, so that typing does not re-render the caller. */
export const useDraftProperty = (kind, id, name) =>
  useDraftStore((drafts) => drafts[getKey(kind, id)]?.[name]);

/** Returns the drafts for which `predicate` holds, newest first. */
export const useDrafts = (predicate) =>
  useDraftStore(
    useShallow((drafts) =>
      Object.values(drafts)
        .filter(predicate)
        .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),
    ),
  );

/** Merges `changes` into a draft at once, and writes it to the device within WRITE_DELAY_MS. */
export function updateDraft(kind, id, changes) {
  if (!storage) return;
  const key = getKey(kind, id);
  useDraftStore.setState((drafts) => ({ [key]: { ...drafts[key], ...changes, kind, id } }));
  if (!writeTimers.has(key)) writeTimers.set(key, setTimeout(writeDraft, WRITE_DELAY_MS, key));
}

export function removeDraft(kind, id) {
  const key = getKey(kind, id);
  cancelWrite(key);
  useDraftStore.setState((drafts) => omitKeys(drafts, [key]), true);
  return storage?.deleteValues([key]);
}

export const writePendingDrafts = () => Promise.all([...writeTimers.keys()].map(writeDraft));

function writeDraft(key) {
  cancelWrite(key);
  const draft = omitKeys(useDraftStore.getState()[key], ['isSending']);
  return storage.writeValue(key, draft).catch(showStorageFailureToast);
}

function cancelWrite(key) {
  clearTimeout(writeTimers.get(key));
  writeTimers.delete(key);
}
