import { getSendTimeError } from '@intray/rules/sendTime.js';
import sql from 'sql-template-tag';
import { addReaders } from '../../common/access.js';
import { attachFiles } from '../../common/files/attachments.js';
import { requireActiveMembers } from '../../common/members.js';
import { publishToReaders } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { createFieldError } from '../../lib/errors.js';
import { enqueueJobs } from '../../lib/jobs.js';
import { deliverNote, noteDeliveryJob } from './deliverNote.js';
import { getNote, NOTE_COLUMNS } from './queries.js';

/** Delivers a note now, or schedules it for `input.scheduledAt`. */
export async function sendNote(tx, sender, input) {
  const { id, isRepeat } = await claimRecordId(tx, sender, 'note', input.id);
  if (isRepeat) return getNote(tx, sender, id);

  const sendTimeError = input.scheduledAt && getSendTimeError(input.scheduledAt, tx.clock.now());
  if (sendTimeError) throw createFieldError('scheduledAt', sendTimeError);
  await requireActiveMembers(tx, sender.companyId, input.recipientIds, 'recipientIds');

  const note = await insertNote(tx, sender, { ...input, id });
  if (note.scheduledAt) await scheduleNote(tx, note);
  else await deliverNote(tx, note, sender);
  return getNote(tx, sender, id);
}

async function insertNote(tx, sender, input) {
  const { id, recipientIds, body, secure, attachmentIds } = input;
  const scheduledAt = input.scheduledAt && new Date(input.scheduledAt);
  await addReaders(tx, id, [sender.id]);
  await attachFiles(tx, sender, { itemId: id, fileIds: attachmentIds, isLocked: secure });
  return tx.db.queryRow(sql`
    INSERT INTO notes AS n (id, sender_id, recipient_ids, sealed_body, secure, state, scheduled_at,
      created_at)
    VALUES (${id}, ${sender.id}, ${recipientIds}, ${tx.keys.sealValue(body)}, ${secure},
      'scheduled', ${scheduledAt}, ${tx.clock.now()})
    RETURNING ${NOTE_COLUMNS}`);
}

async function scheduleNote(tx, { id, scheduledAt }) {
  await enqueueJobs(tx, noteDeliveryJob.name, [id], scheduledAt);
  publishToReaders(tx, id, 'note.changed', { id });
}
