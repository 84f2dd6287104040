import { adminApi } from '../api/admin';
import { createCachedStore } from './createCachedStore';
import { createListStore } from './createListStore';
import { directoryStore } from './directoryStore';
import { defineDirectoryWrite } from './orgStore';
import { getAccount, setAccount } from './sessionStore';

export const memberAccountStore = createCachedStore({
  name: 'memberAccount',
  load: adminApi.getMember,
  refreshOn: ['org.changed'],
});

export const auditLogStore = createListStore({
  name: 'auditLog',
  fetchPage: adminApi.listAuditEntries,
  refreshOn: ['org.changed'],
});

export const timeZoneStore = createCachedStore({ name: 'timeZones', load: adminApi.listTimeZones });

export const createMember = defineDirectoryWrite(adminApi.createMember);
export const createUnit = defineDirectoryWrite(adminApi.createUnit);
export const updateUnit = defineDirectoryWrite(adminApi.updateUnit);
export const deleteUnit = defineDirectoryWrite(adminApi.deleteUnit);
export const importMembers = defineDirectoryWrite(adminApi.importMembers);
export const previewImport = (file) => adminApi.importMembers(file, { preview: true });

export async function updateMember(id, changes) {
  memberAccountStore.setData({ id }, await adminApi.updateMember(id, changes));
  await directoryStore.refresh();
}

export async function unlockMember(id) {
  memberAccountStore.setData({ id }, await adminApi.unlockMember(id));
}

export async function updateCompany(changes) {
  const company = await adminApi.updateCompany(changes);
  await setAccount({ ...getAccount(), company });
}
