import { orgApi } from '../api/org';
import { directoryStore } from './directoryStore';

/** Wraps a write so that it resolves once the directory shows its result. */
export const withDirectoryRefresh =
  (sendRequest) =>
  async (...args) => {
    const result = await sendRequest(...args);
    await directoryStore.refresh();
    return result;
  };

export const createGroup = withDirectoryRefresh(orgApi.createGroup);
export const updateGroup = withDirectoryRefresh(orgApi.updateGroup);
export const deleteGroup = withDirectoryRefresh(orgApi.deleteGroup);
