import { createExcerpt } from '@intray/rules/text.js';
import sql from 'sql-template-tag';
import { addReaders } from '../../../common/access.js';
import { deleteScope } from '../../../common/deleteScope.js';
import {
  assertCurrentDraft,
  createDraftConflictError,
  getNextEditor,
} from '../../../common/draftVersions.js';
import { attachFiles, listAttachments } from '../../../common/files/attachments.js';
import { publishToMembers } from '../../../common/realtime/publish.js';
import { claimRecordId } from '../../../common/recordIds.js';
import { createNotFoundError } from '../../../lib/errors.js';
import { mapPage, queryPage } from '../../../lib/paging.js';
import { getFormVersion } from '../forms/queries.js';

const DRAFT_CHANGED_EVENT = 'reportDraft.changed';
const EXCERPT_SOURCE_LENGTH = 500;

export async function saveDraft(tx, author, id, input) {
  const { version, editorId, editedAt, attachmentIds, ...content } = input;
  const { isRepeat, draft } = await claimDraft(tx, author, id);
  // A known id without a draft was filed or discarded, and a late save must not revive it.
  if (isRepeat && !draft) throw createDraftConflictError();
  if (draft) assertCurrentDraft(draft, input);

  const form = await getFormVersion(tx, author, content);
  await addReaders(tx, id, [author.id]);
  await attachFiles(tx, author, { itemId: id, fileIds: attachmentIds });
  publishToMembers(tx, [author.id], DRAFT_CHANGED_EVENT);
  return tx.db.queryRow(sql`
    INSERT INTO report_drafts AS d (id, author_id, version, editor, content, updated_at)
    VALUES (${id}, ${author.id}, 1, ${getNextEditor(draft, input)},
      ${JSON.stringify({ ...content, formVersion: form?.version })}, ${tx.clock.now()})
    ON CONFLICT (id) DO UPDATE SET version = d.version + 1, editor = excluded.editor,
      content = excluded.content, updated_at = excluded.updated_at
    RETURNING id, version, updated_at`);
}

export async function discardDraft(tx, author, id) {
  await lockDraftId(tx, author, id);
  if (!(await deleteDraft(tx, author, id))) throw createNotFoundError();
}

export async function getDraft(context, author, id) {
  const draft = await context.db.queryRow(sql`
    SELECT id, version, updated_at, content FROM report_drafts
    WHERE id = ${id} AND author_id = ${author.id}`);
  if (!draft) throw createNotFoundError();
  const { content, ...record } = draft;
  const form = await getFormVersion(context, author, content);
  return { ...content, ...record, form, attachments: await listAttachments(context, id) };
}

export async function listDrafts(context, author, query) {
  const page = await queryPage(context, {
    select: sql`
      SELECT id, updated_at, content ->> 'type' AS type, content ->> 'title' AS title,
        content ->> 'reportId' AS report_id,
        left(content ->> 'body', ${EXCERPT_SOURCE_LENGTH}) AS body
      FROM report_drafts WHERE author_id = ${author.id}`,
    sortKeys: { updated_at: 'instant', id: 'id' },
    page: query,
  });
  return mapPage(page, ({ body, ...draft }) => ({ ...draft, excerpt: createExcerpt(body) }));
}

/** Claims and locks the id of a draft or submission. Returns `{id, isRepeat, draft}`. */
export async function claimDraft(tx, author, requestedId) {
  const { id, isRepeat } = await claimRecordId(tx, author, 'report', requestedId);
  if (!isRepeat) return { id, isRepeat };
  await lockDraftId(tx, author, id);
  const draft = await tx.db.queryRow(sql`
    SELECT id, version, editor FROM report_drafts WHERE id = ${id}`);
  return { id, isRepeat, draft };
}

/** Deletes the `draft` that `input` submits, unless another device has changed it since. */
export async function consumeDraft(tx, author, draft, input) {
  assertCurrentDraft(draft, input);
  await deleteDraft(tx, author, draft.id);
}

// The draft's own row is no lock: filing deletes it.
const lockDraftId = (tx, author, id) =>
  tx.db.execute(sql`
    SELECT FROM record_ids WHERE id = ${id} AND creator_id = ${author.id} FOR UPDATE`);

async function deleteDraft(tx, author, id) {
  const deletedCount = await tx.db.execute(sql`
    DELETE FROM report_drafts WHERE id = ${id} AND author_id = ${author.id}`);
  if (deletedCount === 0) return false;
  await deleteScope(tx, id);
  publishToMembers(tx, [author.id], DRAFT_CHANGED_EVENT);
  return true;
}
