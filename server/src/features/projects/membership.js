import { canRemoveProjectMember } from '@intray/rules/projects/members.js';
import { formatCount } from '@intray/rules/text.js';
import sql from 'sql-template-tag';
import { addReaders, listReaderIds, removeReaders } from '../../common/access.js';
import { deleteScope } from '../../common/deleteScope.js';
import { getMember, requireActiveMembers } from '../../common/members.js';
import { deleteNotifications, notifyMembers } from '../../common/notifications.js';
import { publishToMembers, publishToReaders } from '../../common/realtime/publish.js';
import { createForbiddenError, createNotFoundError } from '../../lib/errors.js';
import { recordActivity } from './activity.js';
import { getProjectDetail, lockProject } from './queries.js';

const MAX_LISTED_NAME_COUNT = 5;

export async function addProjectMembers(tx, actor, projectId, memberIds) {
  const project = await lockProject(tx, actor, projectId);
  const members = await requireActiveMembers(tx, actor.companyId, memberIds, 'memberIds');
  const addedIds = await addReaders(tx, projectId, memberIds);
  if (addedIds.length > 0) {
    const addedMembers = members.filter(({ id }) => addedIds.includes(id));
    await recordActivity(tx, actor, projectId, `added ${formatMemberList(addedMembers)}`);
    await notifyMembers(tx, addedIds, {
      module: 'project',
      sourceId: projectId,
      text: `${actor.name} added you to ${project.name}`,
    });
  }
  return getProjectDetail(tx, actor, projectId);
}

/** Removes `memberId`, who may be the actor. A project is deleted when its last member leaves. */
export async function removeProjectMember(tx, actor, projectId, memberId) {
  const project = await lockProject(tx, actor, projectId);
  if (!project.memberIds.includes(memberId)) throw createNotFoundError();
  if (!canRemoveProjectMember(project, actor.id, memberId)) {
    throw createForbiddenError('Only the person who created the project can remove others');
  }
  publishToMembers(tx, [memberId], 'project.changed', { id: projectId });
  if (project.memberIds.length === 1) return deleteProject(tx, projectId);

  const member = await getMember(tx, memberId);
  await removeReaders(tx, [projectId], [memberId]);
  await deleteNotifications(tx, projectId, [memberId]);
  const text = memberId === actor.id ? 'left the project' : `removed ${member.name}`;
  await recordActivity(tx, actor, projectId, text);
  await unassignOpenTasks(tx, project, member);
}

/** The member stays a reader, so that reactivating them restores their projects. */
export async function unassignDeactivatedMember(tx, member) {
  // The locks make a concurrent assignment either finish first or see the member as inactive.
  const projects = await tx.db.queryRows(sql`
    SELECT p.id, p.name FROM scope_readers r JOIN projects p ON p.id = r.scope_id
    WHERE r.member_id = ${member.id} AND r.is_group_scope ORDER BY p.id FOR UPDATE OF p`);
  for (const project of projects) {
    await unassignOpenTasks(tx, project, member);
    publishToReaders(tx, project.id, 'project.changed', { id: project.id });
  }
}

async function unassignOpenTasks(tx, project, member) {
  const taskCount = await tx.db.execute(sql`
    UPDATE tasks SET assignee_id = NULL, updated_at = ${tx.clock.now()}
    WHERE project_id = ${project.id} AND assignee_id = ${member.id} AND status <> 'done'`);
  if (taskCount === 0) return;
  const text = `left ${formatCount(taskCount, 'open task')} without an assignee`;
  await recordActivity(tx, member, project.id, text);
  await notifyMembers(tx, await listReaderIds(tx, project.id), {
    module: 'project',
    sourceId: project.id,
    text: `${member.name} ${text} in ${project.name}`,
  });
}

async function deleteProject(tx, projectId) {
  await deleteScope(tx, projectId);
  await tx.db.execute(sql`DELETE FROM projects WHERE id = ${projectId}`);
}

const formatMemberList = (members) =>
  members.length > MAX_LISTED_NAME_COUNT
    ? formatCount(members.length, 'member')
    : new Intl.ListFormat('en').format(members.map(({ name }) => name));
