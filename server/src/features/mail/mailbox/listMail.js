import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { FAILED_DELIVERY_STATES } from '@intray/rules/mail/states.js';
import { splitSearchTerms } from '@intray/rules/search.js';
import sql, { empty } from 'sql-template-tag';
import {
  buildCandidatesQuery,
  buildTextCondition,
  CANDIDATE_SORT_KEYS,
} from '../../../common/search/matching.js';
import { buildCursorCondition, createPage, mapPage, queryPage } from '../../../lib/paging.js';
import { assertFolderExists } from './folders.js';

const ROW_COLUMNS = sql`
  m.id, e.conversation_id, m.sender_id, m.from_name, m.from_address, to_json(m.to[1:3]) AS "to",
  cardinality(m.to) + cardinality(m.cc) + cardinality(m.bcc) * e.is_outgoing::integer
    AS recipient_count,
  m.subject, m.preview, m.sealed_preview, m.state, m.secure, e.read_at, e.is_outgoing,
  m.scheduled_at, m.approver_id, m.rejection_comment, m.return_reason,
  e.is_outgoing AND (
    SELECT count(*) > 0 FROM mail_deliveries d
    WHERE d.mail_id = m.id AND d.state = ANY (${FAILED_DELIVERY_STATES})) AS has_failed_delivery`;

// Each condition is the predicate of an index.
const CONVERSATION_FILTERS = {
  all: sql`AND c.mail_count > 0`,
  unread: sql`AND c.unread_count > 0`,
  starred: sql`AND c.starred_count > 0`,
  files: sql`AND c.with_attachments_count > 0`,
};

const ENTRY_FILTERS = {
  all: empty,
  unread: sql`AND e.read_at IS NULL`,
  starred: sql`AND e.starred`,
  files: sql`AND e.has_attachments`,
};

export async function listMail(context, member, query) {
  await assertFolderExists(context, member, query.folder);
  const page = await choosePageQuery(query)(context, member, query);
  return mapPage(page, (row) => presentRow(context, row, query.folder));
}

function choosePageQuery({ folder, q, threads }) {
  if (isUnsentFolder(folder)) return queryEntries;
  if (q) return queryMatchingEntries;
  return threads ? queryConversations : queryEntries;
}

const queryConversations = (context, member, query) =>
  queryPage(context, {
    select: sql`
      SELECT ${ROW_COLUMNS}, c.entry_id, c.listed_at, c.mail_count, c.unread_count,
        c.starred_count > 0 AS starred, c.with_attachments_count > 0 AS has_attachments
      FROM mail_conversations c
      JOIN mail_entries e ON e.entry_id = c.entry_id
      JOIN mails m ON m.id = e.mail_id
      WHERE c.member_id = ${member.id} AND c.folder = ${query.folder}
        ${CONVERSATION_FILTERS[query.filter]}`,
    sortKeys: { 'c.listed_at': 'instant', 'c.entry_id': 'integer' },
    page: query,
  });

const queryEntries = (context, member, query) =>
  queryPage(context, {
    select: sql`${buildEntrySelect(member, query)} ${buildUnsentTextFilter(query.q)}`,
    sortKeys: { 'e.listed_at': 'instant', 'e.entry_id': 'integer' },
    page: query,
  });

async function queryMatchingEntries(context, member, query) {
  const terms = splitSearchTerms(query.q);
  const condition = buildCursorCondition(CANDIDATE_SORT_KEYS, query.cursor);
  const rows = await context.db.queryRows(sql`
    SELECT i.item_id, i.created_at, entry.*
    FROM (${buildCandidatesQuery(member, { terms, modules: ['mail'], condition })}) i,
      LATERAL (${buildEntrySelect(member, query)} AND e.mail_id = i.item_id LIMIT 1) entry
    WHERE (SELECT ${buildTextCondition(terms)} FROM search_texts t WHERE t.item_id = entry.id)
    LIMIT (SELECT ${query.limit + 1}::integer)`);
  return createPage(rows, CANDIDATE_SORT_KEYS, query.limit);
}

const buildEntrySelect = (member, { folder, filter }) => sql`
  SELECT ${ROW_COLUMNS}, e.entry_id, e.listed_at, 1 AS mail_count,
    (e.read_at IS NULL)::integer AS unread_count, e.starred, e.has_attachments
  FROM mail_entries e JOIN mails m ON m.id = e.mail_id
  WHERE e.member_id = ${member.id} AND e.folder = ${folder} ${ENTRY_FILTERS[filter]}`;

// Unsent mail is sealed and not indexed, so only its subject and addresses can match.
function buildUnsentTextFilter(q) {
  if (!q) return empty;
  return sql`AND EXISTS (
    SELECT FROM lower(normalize(array_to_string(m.subject || m.to || m.cc || m.bcc, ' '), NFKC))
      AS t (normalized_text)
    WHERE ${buildTextCondition(splitSearchTerms(q))})`;
}

const presentRow = (context, row, folder) => ({
  id: row.id,
  conversationId: row.conversationId,
  senderId: row.senderId,
  external: row.senderId === null,
  from: { name: row.fromName, address: row.fromAddress },
  to: row.to,
  recipientCount: row.recipientCount,
  subject: row.subject,
  preview: row.sealedPreview ? context.keys.unsealValue(row.sealedPreview) : row.preview,
  state: row.state,
  secure: row.secure,
  folder,
  date: row.listedAt,
  readAt: row.readAt,
  starred: row.starred,
  hasAttachments: row.hasAttachments,
  mailCount: row.mailCount,
  unreadCount: row.unreadCount,
  outgoing: row.isOutgoing,
  ...(row.isOutgoing && {
    scheduledAt: row.scheduledAt,
    approverId: row.approverId,
    rejectionComment: row.rejectionComment,
    returnReason: row.returnReason,
    hasFailedDelivery: row.hasFailedDelivery,
  }),
});
