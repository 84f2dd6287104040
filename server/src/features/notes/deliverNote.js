import sql from 'sql-template-tag';
import { addReaders } from '../../common/access.js';
import { listAttachments } from '../../common/files/attachments.js';
import { getMember } from '../../common/members.js';
import { notifyMembers } from '../../common/notifications.js';
import { publishToReaders } from '../../common/realtime/publish.js';
import { indexItem } from '../../common/search/indexing.js';
import { runTransaction } from '../../lib/transactions.js';
import { NOTE_COLUMNS } from './queries.js';

const buildDueCondition = (context) =>
  sql`n.state = 'scheduled' AND n.scheduled_at <= ${context.clock.now()}`;

export const noteDeliveryJob = {
  name: 'notes.delivery',

  run: (context, id) =>
    runTransaction(context, async (tx) => {
      const note = await tx.db.queryRow(sql`
        SELECT ${NOTE_COLUMNS} FROM notes n
        WHERE n.id = ${id} AND ${buildDueCondition(tx)} FOR UPDATE`);
      if (note) await deliverNote(tx, note, await getMember(tx, note.senderId));
    }),

  findDueIds: (context) =>
    context.db.queryValues(sql`
      SELECT n.id FROM notes n WHERE ${buildDueCondition(context)}`),
};

/** Puts a new or locked `note` into its recipients' inboxes. */
export async function deliverNote(tx, note, sender) {
  const { id, recipientIds } = note;
  const sentAt = tx.clock.now();
  await tx.db.execute(sql`UPDATE notes SET state = 'sent', sent_at = ${sentAt} WHERE id = ${id}`);
  await tx.db.execute(sql`
    INSERT INTO note_entries (note_id, member_id, sent_at)
    SELECT ${id}, unnest(${recipientIds}::uuid[]), ${sentAt}`);
  await addReaders(tx, id, recipientIds);
  if (!note.secure) await indexNote(tx, { ...note, sentAt }, sender);

  const text = note.secure
    ? `${sender.name} sent you a secure note`
    : `${sender.name} sent you a note: ${tx.keys.unsealValue(note.sealedBody)}`;
  await notifyMembers(tx, recipientIds, { module: 'note', sourceId: id, text });
  publishToReaders(tx, id, 'note.changed', { id });
}

async function indexNote(tx, note, sender) {
  const attachments = await listAttachments(tx, note.id);
  await indexItem(tx, {
    module: 'note',
    itemId: note.id,
    title: `Note from ${sender.name}`,
    texts: [tx.keys.unsealValue(note.sealedBody), ...attachments.map((file) => file.name)],
    createdAt: note.sentAt,
  });
}
