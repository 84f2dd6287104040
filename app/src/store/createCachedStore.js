import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  deleteCachedValue,
  markCachedValueUsed,
  readCachedValue,
  writeCachedValue,
} from '../services/offlineCache';
import { flushSendQueue } from '../services/sendQueue';
import { addSessionListener } from '../services/sessionEvents';
import { addServerEventListener } from '../services/socket';
import { isSameJson, omitKeys } from '../utils/objects';
import { assertOnline, connectionEvents } from './connectionStore';

const MAX_ENTRY_COUNT = 60;
const MAX_STALE_RETRY_COUNT = 2;

/**
 * Creates a store of server data, with one entry `{data, error}` per `params` value. Screens read
 * it through `useCachedData`. Cached data shows at once, and a failed refresh keeps it.
 *
 * - `load(params, getCurrentData)` fetches the data.
 * - `refreshOn` lists the server events after which watched entries are fetched again.
 * - `toCachedValue(data, params)` chooses what is kept for offline use; undefined keeps nothing.
 */
export function createCachedStore({ name, load, refreshOn = [], toCachedValue = (data) => data }) {
  const useEntries = create(() => ({}));
  const watcherCountsByKey = new Map();
  // By key: `{promise, needsRerun, hasLocalChange}` for the refresh in flight.
  const refreshesByKey = new Map();

  const toKey = (params) => JSON.stringify(params ?? null);
  const toParams = (key) => JSON.parse(key) ?? undefined;
  const toCacheKey = (key) => `${name}:${key}`;
  const getKeyData = (key) => useEntries.getState()[key]?.data;

  function watchKey(key) {
    watcherCountsByKey.set(key, (watcherCountsByKey.get(key) ?? 0) + 1);
    refreshKey(key);
    return function unwatchKey() {
      const watcherCount = watcherCountsByKey.get(key) - 1;
      if (watcherCount > 0) watcherCountsByKey.set(key, watcherCount);
      else watcherCountsByKey.delete(key);
      evictUnwatchedEntries(key);
    };
  }

  /** Never rejects: a failure becomes the entry's `error`. Calls during a refresh cause one rerun. */
  function refreshKey(key) {
    const running = refreshesByKey.get(key);
    if (running) {
      running.needsRerun = true;
      return running.promise;
    }
    const refresh = {};
    refreshesByKey.set(key, refresh);
    refresh.promise = runRefresh(key, refresh);
    return refresh.promise;
  }

  /** Resolves to the data in memory, or else fetches it. Rejects if there is none. */
  async function loadKeyData(key) {
    if (getKeyData(key) === undefined) await refreshKey(key);
    const { data, error } = useEntries.getState()[key];
    if (data === undefined) throw error;
    return data;
  }

  async function runRefresh(key, refresh) {
    const isCurrent = () => refreshesByKey.get(key) === refresh;
    try {
      await restoreFromCache(key, isCurrent);
      do {
        const data = await loadFreshData(key, refresh);
        if (isCurrent()) saveData(key, data);
      } while (refresh.needsRerun && isCurrent());
    } catch (error) {
      if (isCurrent()) saveError(key, error);
    }
    if (isCurrent()) refreshesByKey.delete(key);
  }

  async function restoreFromCache(key, isCurrent) {
    if (getKeyData(key) !== undefined) return;
    const data = await readCachedValue(toCacheKey(key));
    if (data !== undefined && getKeyData(key) === undefined && isCurrent()) {
      useEntries.setState({ [key]: { data } });
    }
  }

  // Queued writes go first, and a response older than a local change is dropped: either one would
  // briefly undo what the member just did.
  async function loadFreshData(key, refresh) {
    for (let retryCount = 0; ; retryCount += 1) {
      await flushSendQueue();
      assertOnline();
      Object.assign(refresh, { needsRerun: false, hasLocalChange: false });
      const data = await load(toParams(key), () => getKeyData(key));
      if (!refresh.hasLocalChange || retryCount === MAX_STALE_RETRY_COUNT) return data;
    }
  }

  function saveData(key, data) {
    const entry = useEntries.getState()[key];
    const isUnchanged = isSameJson(entry?.data, data);
    if (!isUnchanged || entry.error) useEntries.setState({ [key]: { data } });
    if (isUnchanged && markCachedValueUsed(toCacheKey(key))) return;
    const cachedValue = toCachedValue(data, toParams(key));
    if (cachedValue === undefined) deleteCachedValue(toCacheKey(key));
    else writeCachedValue(toCacheKey(key), cachedValue);
  }

  function saveError(key, error) {
    const isNotFound = error.status === 404;
    if (isNotFound) deleteCachedValue(toCacheKey(key));
    useEntries.setState({ [key]: { data: isNotFound ? undefined : getKeyData(key), error } });
  }

  function setKeyData(key, data) {
    const running = refreshesByKey.get(key);
    if (running) running.hasLocalChange = true;
    saveData(key, data);
  }

  function evictUnwatchedEntries(lastUsedKey) {
    const keys = Object.keys(useEntries.getState());
    if (keys.length <= MAX_ENTRY_COUNT) return;
    const oldestKey = keys.find((key) => key !== lastUsedKey && !watcherCountsByKey.has(key));
    useEntries.setState((entries) => omitKeys(entries, [oldestKey]), true);
  }

  // Requests from the background would reset the session's idle timeout.
  function refreshWatched() {
    if (AppState.currentState === 'background') return Promise.resolve();
    return Promise.all([...watcherCountsByKey.keys()].map(refreshKey));
  }

  refreshOn.forEach((eventType) => addServerEventListener(eventType, refreshWatched));
  connectionEvents.addListener('resync', refreshWatched);
  addSessionListener({
    onEnd() {
      refreshesByKey.clear();
      useEntries.setState({}, true);
    },
  });

  return {
    useEntries,
    toKey,
    watchKey,
    refreshWatched,
    refresh: (params) => refreshKey(toKey(params)),
    getData: (params) => getKeyData(toKey(params)),
    loadData: (params) => loadKeyData(toKey(params)),
    setData: (params, data) => setKeyData(toKey(params), data),
    /** Replaces the data of every loaded entry with `update(data, params)`. */
    updateAllData(update) {
      for (const [key, { data }] of Object.entries(useEntries.getState())) {
        const updatedData = data === undefined ? data : update(data, toParams(key));
        if (updatedData !== data) setKeyData(key, updatedData);
      }
    },
  };
}
