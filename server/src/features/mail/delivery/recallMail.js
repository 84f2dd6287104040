import sql from 'sql-template-tag';
import { removeReaders } from '../../../common/access.js';
import { deleteNotifications } from '../../../common/notifications.js';
import { lockMailboxes } from '../mailbox/entries.js';
import { getMail } from '../reading/getMail.js';
import { assertReleased } from '../records/conflicts.js';
import { getMemberIds, listDeliveryRows } from '../records/deliveryRows.js';
import { publishMailChange } from '../records/events.js';
import { lockOwnMail } from '../records/mailRows.js';

/** Takes a mail back from the members who have not read it. Its deliveries show who those were. */
export async function recallMail(tx, sender, mailId) {
  const mail = await lockOwnMail(tx, sender, mailId);
  assertReleased(mail);
  // Marking as read takes the same lock, so each recipient either reads the mail or loses it.
  await lockMailboxes(tx, getMemberIds(await listDeliveryRows(tx, [mailId])));
  const recalledDeliveries = await tx.db.queryRows(sql`
    UPDATE mail_deliveries SET state = 'recalled', state_changed_at = ${tx.clock.now()}
    WHERE mail_id = ${mailId} AND state = 'delivered' AND member_id <> ${sender.id}
    RETURNING member_id`);

  const memberIds = getMemberIds(recalledDeliveries);
  await tx.db.execute(sql`
    DELETE FROM mail_entries WHERE mail_id = ${mailId} AND member_id = ANY (${memberIds})`);
  await removeReaders(tx, [mailId], memberIds);
  await deleteNotifications(tx, mailId, memberIds);
  await publishMailChange(tx, mail, memberIds);
  return getMail(tx, sender, mailId);
}
