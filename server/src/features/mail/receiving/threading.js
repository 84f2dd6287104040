import { createHash } from 'node:crypto';
import sql from 'sql-template-tag';

/** Returns the id of the conversation that a received mail belongs to, or null to start its own. */
export async function findConversationId(tx, { companyId, messageId, referenceIds, subject }) {
  if (referenceIds.length > 0) {
    const ancestor = await findLastKnownMail(tx, companyId, referenceIds);
    return ancestor?.conversationId ?? deriveConversationId(companyId, referenceIds[0]);
  }
  if (!messageId) return null;
  // Some scanners give all their mail one Message-ID, which does not make it a conversation.
  const sameIdMail = await findLastKnownMail(tx, companyId, [messageId]);
  if (!sameIdMail) return deriveConversationId(companyId, messageId);
  return sameIdMail.subject === subject ? sameIdMail.conversationId : null;
}

const findLastKnownMail = (tx, companyId, messageIds) =>
  tx.db.queryRow(sql`
    SELECT known.conversation_id, known.subject
    FROM unnest(${messageIds}::text[]) WITH ORDINALITY AS requested (message_id, position),
      LATERAL (
        SELECT conversation_id, subject FROM mails m
        WHERE m.message_id = requested.message_id AND m.company_id = ${companyId} LIMIT 1
      ) known
    ORDER BY requested.position DESC LIMIT 1`);

// A function of the first Message-ID, so that a reply which overtakes that mail still joins it.
function deriveConversationId(companyId, rootMessageId) {
  const hex = createHash('sha256').update(`${companyId} ${rootMessageId}`).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
