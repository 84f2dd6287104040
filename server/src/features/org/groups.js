import { MAX_GROUP_COUNT } from '@intray/rules/org/limits.js';
import sql from 'sql-template-tag';
import { requireActiveMembers } from '../../common/members.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { createFieldError, createInvalidError, createNotFoundError } from '../../lib/errors.js';

export async function createGroup(tx, owner, { id: requestedId, name, memberIds = [] }) {
  const { id, isRepeat } = await claimRecordId(tx, owner, 'group', requestedId);
  if (isRepeat) return lockGroup(tx, owner, id);
  await requireActiveMembers(tx, owner.companyId, memberIds, 'memberIds');
  return saveGroup(tx, owner, { id, name, memberIds });
}

export async function updateGroup(tx, owner, groupId, changes) {
  const before = await lockGroup(tx, owner, groupId);
  const group = { ...before, ...changes };
  const addedIds = group.memberIds.filter((id) => !before.memberIds.includes(id));
  await requireActiveMembers(tx, owner.companyId, addedIds, 'memberIds');
  return saveGroup(tx, owner, group);
}

export async function deleteGroup(tx, owner, groupId) {
  await lockGroup(tx, owner, groupId);
  await tx.db.execute(sql`DELETE FROM my_groups WHERE id = ${groupId}`);
  publishToMembers(tx, [owner.id], 'org.changed');
}

export const listGroups = (context, owner) =>
  context.db.queryRows(sql`
    SELECT id, owner_id, name, member_ids FROM my_groups WHERE owner_id = ${owner.id} ORDER BY name`);

async function lockGroup(tx, owner, groupId) {
  const group = await tx.db.queryRow(sql`
    SELECT id, owner_id, name, member_ids FROM my_groups
    WHERE id = ${groupId} AND owner_id = ${owner.id} FOR UPDATE`);
  if (!group) throw createNotFoundError();
  return group;
}

async function saveGroup(tx, owner, { id, name, memberIds }) {
  const otherGroups = (await listGroups(tx, owner)).filter((group) => group.id !== id);
  if (otherGroups.length >= MAX_GROUP_COUNT) {
    throw createInvalidError(`You can have at most ${MAX_GROUP_COUNT} groups`);
  }
  if (otherGroups.some((group) => group.name.toLowerCase() === name.toLowerCase())) {
    throw createFieldError('name', 'You already have a group with this name');
  }
  await tx.db.execute(sql`
    INSERT INTO my_groups (id, owner_id, name, member_ids)
    VALUES (${id}, ${owner.id}, ${name}, ${memberIds})
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, member_ids = excluded.member_ids`);
  publishToMembers(tx, [owner.id], 'org.changed');
  return { id, ownerId: owner.id, name, memberIds };
}
