import { MAX_COMMENTS_PER_ITEM } from '@intray/rules/limits.js';
import { formatCount } from '@intray/rules/text.js';
import sql, { raw } from 'sql-template-tag';
import { createConflictError, createNotFoundError } from '../lib/errors.js';
import { notifyMentions } from './mentions.js';
import { notifyMembers } from './notifications.js';
import { claimRecordId } from './recordIds.js';

const COMMENT_COLUMNS = raw('id, author_id, text, mention_ids, created_at');

/**
 * Adds `input` (a `commentSchema` value) to a scope that the caller has checked `author` may read.
 * Mentioned readers get a mention; the rest of `subscriberIds` get a notification of `module`.
 * Returns `{comment, isRepeat}`.
 */
export async function addComment(tx, author, scope, input) {
  const { scopeId, scopeTitle, module, subscriberIds } = scope;
  const { id, isRepeat } = await claimRecordId(tx, author, 'comment', input.id);
  if (isRepeat) return { comment: await getComment(tx, scopeId, id), isRepeat };
  await assertBelowCommentLimit(tx, scopeId);

  const mentionIds = await notifyMentions(tx, author, {
    scopeId,
    scopeTitle,
    sourceId: scopeId,
    link: { type: module, id: scopeId, commentId: id },
    text: input.text,
    mentionIds: input.mentionIds,
  });
  const comment = await tx.db.queryRow(sql`
    INSERT INTO comments (id, scope_id, author_id, text, mention_ids, created_at)
    VALUES (${id}, ${scopeId}, ${author.id}, ${input.text}, ${mentionIds}, ${tx.clock.now()})
    RETURNING ${COMMENT_COLUMNS}`);

  const alreadyInformedIds = [author.id, ...mentionIds];
  await notifyMembers(
    tx,
    subscriberIds.filter((memberId) => !alreadyInformedIds.includes(memberId)),
    {
      module,
      sourceId: scopeId,
      link: { type: module, id: scopeId, commentId: id },
      text: `${author.name} commented on ${scopeTitle}: ${input.text}`,
    },
  );
  return { comment, isRepeat };
}

/** Returns the comments of `scopeId`, oldest first. */
export const listComments = (context, scopeId) =>
  context.db.queryRows(sql`
    SELECT ${COMMENT_COLUMNS} FROM comments WHERE scope_id = ${scopeId} ORDER BY sequence`);

async function assertBelowCommentLimit(tx, scopeId) {
  const commentCount = await tx.db.queryValue(sql`
    SELECT count(*) FROM comments WHERE scope_id = ${scopeId}`);
  if (commentCount < MAX_COMMENTS_PER_ITEM) return;
  const limit = formatCount(MAX_COMMENTS_PER_ITEM, 'comment');
  throw createConflictError(`This already has ${limit}. Continue in a chat room.`);
}

async function getComment(context, scopeId, id) {
  const comment = await context.db.queryRow(sql`
    SELECT ${COMMENT_COLUMNS} FROM comments WHERE id = ${id} AND scope_id = ${scopeId}`);
  if (!comment) throw createNotFoundError();
  return comment;
}
