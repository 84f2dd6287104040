import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { publishToReaders } from '../../common/realtime/publish.js';
import { mapPage, queryPage } from '../../lib/paging.js';
import { getProject } from './queries.js';

/** Logs `text`, a sentence without the actor's name, and tells the members' apps to refresh. */
export async function recordActivity(tx, actor, projectId, text) {
  await tx.db.execute(sql`
    INSERT INTO project_activities (id, project_id, actor_id, text, created_at)
    VALUES (${randomUUID()}, ${projectId}, ${actor.id}, ${text}, ${tx.clock.now()})`);
  publishToReaders(tx, projectId, 'project.changed', { id: projectId });
}

export async function listActivities(context, member, projectId, query) {
  const project = await getProject(context, member, projectId);
  const page = await queryPage(context, {
    select: sql`
      SELECT id, project_id, actor_id, text, created_at, sequence
      FROM project_activities WHERE project_id = ${project.id}`,
    sortKeys: { sequence: 'integer' },
    page: query,
  });
  return mapPage(page, ({ sequence, ...activity }) => activity);
}
