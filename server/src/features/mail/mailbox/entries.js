import sql from 'sql-template-tag';

const SENDER_FOLDERS_BY_STATE = {
  draft: 'drafts',
  rejected: 'drafts',
  awaitingApproval: 'scheduled',
  scheduled: 'scheduled',
  sent: 'sent',
  failed: 'sent',
};

/**
 * Locks the mailboxes of `memberIds` until commit, and creates those that are missing.
 * To avoid deadlocks, a transaction locks its mail first, then all its mailboxes in one call, and
 * only then changes entries.
 */
export const lockMailboxes = (tx, memberIds) =>
  tx.db.execute(sql`
    INSERT INTO mailboxes (member_id)
    SELECT DISTINCT member_id FROM unnest(${memberIds}::uuid[]) AS member_id ORDER BY member_id
    ON CONFLICT (member_id) DO UPDATE SET signature = mailboxes.signature WHERE false`);

/** Puts the sender's entry at the top of `folder`, by default the one for the state of `mail`. */
export async function writeSenderEntry(tx, mail, folder = SENDER_FOLDERS_BY_STATE[mail.state]) {
  const now = tx.clock.now();
  const upsert = sql`
    INSERT INTO mail_entries (member_id, mail_id, conversation_id, listed_at, read_at, is_outgoing,
      has_attachments, folder)
    VALUES (${mail.senderId}, ${mail.id}, ${mail.conversationId}, ${now}, ${now}, true,
      ${mail.hasAttachments}, ${folder})
    ON CONFLICT (mail_id, member_id, is_outgoing) DO UPDATE
    SET conversation_id = excluded.conversation_id, listed_at = excluded.listed_at,
      has_attachments = excluded.has_attachments, folder = excluded.folder,
      previous_folder = NULL, move_id = NULL`;
  await executeWithMailboxLocks(tx, [mail.senderId], upsert);
}

/** Adds an unread entry for each of `memberIds`: in Junk for `junkMemberIds`, else in the Inbox. */
export async function addRecipientEntries(tx, mail, memberIds, junkMemberIds = []) {
  const insert = sql`
    INSERT INTO mail_entries (member_id, mail_id, conversation_id, listed_at, is_outgoing,
      has_attachments, folder)
    SELECT member_id, ${mail.id}, ${mail.conversationId}, ${tx.clock.now()}, false,
      ${mail.hasAttachments},
      CASE WHEN member_id = ANY (${junkMemberIds}) THEN 'junk' ELSE 'inbox' END
    FROM unnest(${memberIds}::uuid[]) AS member_id
    ON CONFLICT DO NOTHING`;
  await executeWithMailboxLocks(tx, [mail.senderId, ...memberIds].filter(Boolean), insert);
}

// The two statements are pipelined: they run in order, with no round trip while the locks are held.
const executeWithMailboxLocks = (tx, memberIds, statement) =>
  Promise.all([lockMailboxes(tx, memberIds), tx.db.execute(statement)]);
