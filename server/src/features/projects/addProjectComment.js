import { createExcerpt } from '@intray/rules/text.js';
import { addComment } from '../../common/comments.js';
import { indexItem } from '../../common/search/indexing.js';
import { recordActivity } from './activity.js';
import { lockProject } from './queries.js';

export async function addProjectComment(tx, member, projectId, input) {
  const { name, memberIds } = await lockProject(tx, member, projectId);
  const scope = {
    module: 'project',
    scopeId: projectId,
    scopeTitle: name,
    subscriberIds: memberIds,
  };
  const { comment, isRepeat } = await addComment(tx, member, scope, input);
  if (isRepeat) return comment;

  await indexItem(tx, {
    module: 'project',
    itemId: comment.id,
    scopeId: projectId,
    sourceId: projectId,
    link: { type: 'project', id: projectId, commentId: comment.id },
    title: `Comment by ${member.name}`,
    texts: [comment.text],
    createdAt: comment.createdAt,
  });
  await recordActivity(tx, member, projectId, `commented: ${createExcerpt(comment.text)}`);
  return comment;
}
