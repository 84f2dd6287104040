import sql from 'sql-template-tag';
import { queryPage } from '../../../lib/paging.js';
import { isCurrentApprover } from '../approval/requests.js';
import { auditSecureRead } from '../approval/secureReadAudit.js';
import { presentMails } from './presentMail.js';
import { getReadableMail, listReadableMails } from './readableRows.js';

export async function getMail(context, member, mailId) {
  const row = await getReadableMail(context, member, mailId);
  if (row.secure && isCurrentApprover(row, member)) await auditSecureRead(context, member, row);
  const [mail] = await presentMails(context, member, [row]);
  return mail;
}

/** Returns a page of the conversation of `mailId`. Trash and Junk show only if that mail is there. */
export async function listConversation(context, member, mailId, page) {
  const { conversationId, folder } = await getReadableMail(context, member, mailId);
  const { items: entries, nextCursor } = await queryPage(context, {
    select: sql`
      SELECT mail_id, listed_at, entry_id FROM mail_entries
      WHERE conversation_id = ${conversationId} AND member_id = ${member.id}
        AND (folder NOT IN ('trash', 'junk') OR folder = ${folder})`,
    sortKeys: { listed_at: 'instant', entry_id: 'integer' },
    page,
  });
  const mailIds = entries.map((entry) => entry.mailId);
  const rows = await listReadableMails(context, member, mailIds);
  return { items: await presentMails(context, member, rows), nextCursor };
}
