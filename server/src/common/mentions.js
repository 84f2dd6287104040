import { resolveMentionIds } from '@intray/rules/mentions.js';
import { listReaders } from './access.js';
import { notifyMembers } from './notifications.js';

/**
 * Sends a mention notification to each reader of `scopeId` whom `text` or `mentionIds` names,
 * and returns their ids. `scopeTitle` names the room or item in the notification.
 */
export async function notifyMentions(tx, author, mention) {
  const { scopeId, scopeTitle, sourceId, link, text, mentionIds } = mention;
  if (mentionIds.length === 0 && !text.includes('@')) return [];
  const readers = await listReaders(tx, scopeId);
  const candidates = readers.filter((reader) => reader.id !== author.id);
  const mentionedIds = resolveMentionIds(text, mentionIds, candidates);
  await notifyMembers(tx, mentionedIds, {
    module: 'mention',
    sourceId,
    link,
    text: `${author.name} mentioned you in ${scopeTitle}: ${text}`,
  });
  return mentionedIds;
}
