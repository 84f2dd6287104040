import { orgApi } from '../api/org';
import { directoryStore } from './directoryStore';

/** Wraps a write so that it resolves once the directory shows its result. */
export const defineDirectoryWrite =
  (sendRequest) =>
  async (...args) => {
    const result = await sendRequest(...args);
    await directoryStore.refresh();
    return result;
  };

export const createGroup = defineDirectoryWrite(orgApi.createGroup);
export const updateGroup = defineDirectoryWrite(orgApi.updateGroup);
export const deleteGroup = defineDirectoryWrite(orgApi.deleteGroup);
