import sql from 'sql-template-tag';
import { attachFiles } from '../../common/files/attachments.js';
import { notifyMentions } from '../../common/mentions.js';
import { publishToReaders } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { indexItem } from '../../common/search/indexing.js';
import { getMessage } from './messageHistory.js';
import { advanceSenderPosition } from './readPositions.js';
import { lockReadableRoom } from './roomAccess.js';

export async function sendMessage(tx, sender, roomId, input) {
  const room = await lockReadableRoom(tx, sender, roomId);
  const { id, isRepeat } = await claimRecordId(tx, sender, 'chatMessage', input.id);
  if (isRepeat) return getMessage(tx, roomId, id);

  if (input.attachmentId) {
    await attachFiles(tx, sender, { itemId: id, scopeId: roomId, fileIds: [input.attachmentId] });
  }
  const mentionIds = await notifyMentions(tx, sender, {
    scopeId: roomId,
    scopeTitle: room.name,
    sourceId: id,
    link: createMessageLink(roomId, id),
    text: input.text,
    mentionIds: input.mentionIds,
  });
  await insertMessage(tx, sender, room, { ...input, id, mentionIds });
  await advanceSenderPosition(tx, room, sender.id);

  const message = await getMessage(tx, roomId, id);
  await indexMessage(tx, room, message);
  publishToReaders(tx, roomId, 'message.new', { roomId, id });
  return message;
}

function insertMessage(tx, sender, room, { id, text, emoticonId, mentionIds, attachmentId }) {
  const sequence = room.lastSequence + 1;
  const sentAt = tx.clock.now();
  return tx.db.execute(sql`
    WITH room_update AS (
      UPDATE rooms SET last_sequence = ${sequence}, last_activity_at = ${sentAt} WHERE id = ${room.id}
    )
    INSERT INTO chat_messages (id, room_id, sequence, sender_id, text, emoticon_id, mention_ids,
      attachment_id, sent_at)
    VALUES (${id}, ${room.id}, ${sequence}, ${sender.id}, ${text}, ${emoticonId}, ${mentionIds},
      ${attachmentId}, ${sentAt})`);
}

async function indexMessage(tx, room, { id, text, attachment, sentAt }) {
  if (!text && !attachment) return;
  await indexItem(tx, {
    module: 'chat',
    itemId: id,
    scopeId: room.id,
    link: createMessageLink(room.id, id),
    title: room.name,
    texts: [text, attachment?.name],
    createdAt: sentAt,
  });
}

const createMessageLink = (roomId, messageId) => ({ type: 'chat', id: roomId, messageId });
