import sql from 'sql-template-tag';
import { setCanReadLocked } from '../../../common/access.js';
import { revokeUnlockGrants } from '../../../common/unlockGrants.js';
import { createConflictError, createFieldError } from '../../../lib/errors.js';
import { getMail } from '../reading/getMail.js';
import { assertReleased, assertSecure } from '../records/conflicts.js';
import { getMemberIds, listDeliveryRows } from '../records/deliveryRows.js';
import { publishMailChange } from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { lockOwnMail, updateMailRow } from '../records/mailRows.js';
import { findPasswordRow } from '../records/passwordRows.js';

/** Ends the access of the recipient with `address`, or else of every recipient. */
export async function revokeAccess(tx, sender, mailId, { address }) {
  const { mail, deliveries } = await lockSecureDeliveries(tx, sender, mailId, address);
  const revokedCount = await tx.db.execute(sql`
    UPDATE mail_deliveries SET revoked_at = ${tx.clock.now()}
    WHERE id = ANY (${deliveries.map(({ id }) => id)}) AND revoked_at IS NULL`);

  if (revokedCount > 0) {
    const memberIds = getMemberIds(deliveries).filter((memberId) => memberId !== sender.id);
    await setCanReadLocked(tx, mailId, memberIds, false);
    await revokeUnlockGrants(tx, [mailId], memberIds);
    await recordChange(tx, mail, deliveries, { type: 'revoked', address });
  }
  return getMail(tx, sender, mailId);
}

/**
 * Adds `linkDays` to every link, counted from now for one that has expired. With `address` it
 * applies to that recipient alone, and also restores access that was revoked or blocked.
 */
export async function extendAccess(tx, sender, mailId, { address, linkDays }) {
  const { mail, deliveries } = await lockSecureDeliveries(tx, sender, mailId, address);
  const extendedCount = await tx.db.execute(sql`
    UPDATE mail_deliveries
    SET expires_at = greatest(expires_at, ${tx.clock.now()})
      + ${linkDays ?? mail.linkDays} * interval '24 hours'
    WHERE id = ANY (${deliveries.map(({ id }) => id)}) AND expires_at IS NOT NULL`);

  if (address) await restoreAccess(tx, mail, deliveries[0]);
  else if (extendedCount === 0) throw createConflictError('This mail has no link to extend');
  await recordChange(tx, mail, deliveries, { type: 'extended', address });
  return getMail(tx, sender, mailId);
}

async function restoreAccess(tx, mail, delivery) {
  await tx.db.execute(sql`
    UPDATE mail_deliveries SET revoked_at = NULL, wrong_password_count = 0 WHERE id = ${delivery.id}`);
  const { ownerId } = await findPasswordRow(tx, mail.passwordId);
  if (delivery.memberId === ownerId) await setCanReadLocked(tx, mail.id, [ownerId], true);
}

async function lockSecureDeliveries(tx, sender, mailId, address) {
  const mail = await lockOwnMail(tx, sender, mailId);
  assertSecure(mail);
  assertReleased(mail);
  const allDeliveries = await listDeliveryRows(tx, [mailId]);
  const deliveries = allDeliveries.filter((delivery) => !address || delivery.address === address);
  if (deliveries.length === 0) {
    throw createFieldError('address', `${address} is not a recipient of this mail`);
  }
  return { mail, deliveries };
}

async function recordChange(tx, mail, deliveries, event) {
  const history = appendHistory(tx, mail, { ...event, actorId: mail.senderId });
  await updateMailRow(tx, mail, { history });
  await publishMailChange(tx, mail, getMemberIds(deliveries));
}
