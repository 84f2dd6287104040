import { SECOND_MS } from '@intray/rules/limits.js';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { assertOnline, connectionEvents } from '../store/connectionStore';
import { getErrorMessage, isRetryableError } from '../utils/errors';
import { addSessionListener } from './sessionEvents';
import { showErrorToast, showStorageFailureToast } from './toasts';

const STORAGE_KEY = 'sendQueue';
const RETRY_DELAY_MS = 3 * SECOND_MS;
const SHARED_PARTITION = 'shared';

// Entries are `{id, kind, payload, queuedAt, errorMessage}`, oldest first.
const useQueueStore = create(() => ({ entries: [] }));
const definitionsByKind = new Map();
const flushesByPartition = new Map();
let storage = null;
let retryTimer;

addSessionListener({
  async onStart(memberStorage) {
    storage = memberStorage;
    useQueueStore.setState({ entries: (await storage.readValue(STORAGE_KEY)) ?? [] });
  },
  onEnd() {
    storage = null;
    clearTimeout(retryTimer);
    useQueueStore.setState({ entries: [] });
  },
});
connectionEvents.addListener('resync', flushSendQueue);

/**
 * Defines a write that survives a restart and is sent, in order, whenever there is a connection.
 * `send(payload)` must be safe to repeat. A refused entry is dropped with a toast; with
 * `keepsRefused` it stays, with its `errorMessage`, until it is retried or removed.
 * An `isSlow` kind may upload files, so it is ordered by itself and nothing else waits for it.
 * `onSent(result, payload)` and `onRefused(payload)` update the stores.
 * Returns the function that enqueues a payload.
 */
export function defineQueuedAction(kind, definition) {
  definitionsByKind.set(kind, definition);
  return async function enqueueAction(payload) {
    const entry = { id: randomUUID(), kind, payload, queuedAt: new Date().toISOString() };
    const saved = updateEntries((entries) => [...entries, entry]);
    flushSendQueue();
    await saved;
  };
}

export const useQueuedEntries = (kind) =>
  useQueueStore(useShallow(({ entries }) => entries.filter((entry) => entry.kind === kind)));

export const removeQueuedEntry = (entryId) =>
  updateEntries((entries) => entries.filter((entry) => entry.id !== entryId));

export function retryQueuedEntry(entryId) {
  setErrorMessage(entryId, undefined);
  flushSendQueue();
}

/** Resolves when every entry that is not `isSlow` has been sent, or must wait for a connection. */
export function flushSendQueue() {
  const partitions = new Set(useQueueStore.getState().entries.map(getPartition));
  partitions.forEach(flushPartition);
  return flushesByPartition.get(SHARED_PARTITION) ?? Promise.resolve();
}

function flushPartition(partition) {
  if (flushesByPartition.has(partition) || !findPendingEntry(partition)) return;
  const flush = sendPendingEntries(partition).finally(() => flushesByPartition.delete(partition));
  flushesByPartition.set(partition, flush);
}

async function sendPendingEntries(partition) {
  for (let entry = findPendingEntry(partition); entry; entry = findPendingEntry(partition)) {
    const definition = definitionsByKind.get(entry.kind);
    try {
      assertOnline();
      const result = await definition.send(entry.payload);
      definition.onSent?.(result, entry.payload);
      removeQueuedEntry(entry.id);
    } catch (error) {
      if (isRetryableError(error)) return scheduleRetry();
      handleRefusal(entry, definition, error);
    }
  }
}

function scheduleRetry() {
  clearTimeout(retryTimer);
  if (storage) retryTimer = setTimeout(flushSendQueue, RETRY_DELAY_MS);
}

function handleRefusal(entry, definition, error) {
  if (definition.keepsRefused) {
    setErrorMessage(entry.id, getErrorMessage(error));
  } else {
    removeQueuedEntry(entry.id);
    showErrorToast(error);
  }
  definition.onRefused?.(entry.payload);
}

const getPartition = ({ kind }) => (definitionsByKind.get(kind).isSlow ? kind : SHARED_PARTITION);

const findPendingEntry = (partition) =>
  useQueueStore
    .getState()
    .entries.find((entry) => !entry.errorMessage && getPartition(entry) === partition);

const setErrorMessage = (entryId, errorMessage) =>
  updateEntries((entries) =>
    entries.map((entry) => (entry.id === entryId ? { ...entry, errorMessage } : entry)),
  );

async function updateEntries(update) {
  if (!storage) return;
  const entries = update(useQueueStore.getState().entries);
  useQueueStore.setState({ entries });
  await storage.writeValue(STORAGE_KEY, entries).catch(showStorageFailureToast);
}
