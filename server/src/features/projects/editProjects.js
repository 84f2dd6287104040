import sql from 'sql-template-tag';
import { addReaders } from '../../common/access.js';
import { claimRecordId } from '../../common/recordIds.js';
import { indexItem } from '../../common/search/indexing.js';
import { recordActivity } from './activity.js';
import { addProjectMembers } from './membership.js';
import { getProjectDetail, lockProject } from './queries.js';

export async function createProject(tx, member, input) {
  const { id, isRepeat } = await claimRecordId(tx, member, 'project', input.id);
  if (isRepeat) return getProjectDetail(tx, member, id);

  const project = await tx.db.queryRow(sql`
    INSERT INTO projects (id, name, created_by, created_at)
    VALUES (${id}, ${input.name}, ${member.id}, ${tx.clock.now()})
    RETURNING id, name, created_at`);
  await addReaders(tx, id, [member.id]);
  await indexProject(tx, project);
  await recordActivity(tx, member, id, 'created the project');
  return addProjectMembers(tx, member, id, input.memberIds);
}

export async function renameProject(tx, member, projectId, name) {
  const project = await lockProject(tx, member, projectId);
  if (name !== project.name) {
    await tx.db.execute(sql`UPDATE projects SET name = ${name} WHERE id = ${projectId}`);
    await indexProject(tx, { ...project, name });
    await recordActivity(tx, member, projectId, `renamed the project to “${name}”`);
  }
  return getProjectDetail(tx, member, projectId);
}

const indexProject = (tx, { id, name, createdAt }) =>
  indexItem(tx, { module: 'project', itemId: id, title: name, texts: [], createdAt });
