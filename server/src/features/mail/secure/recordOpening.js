import sql from 'sql-template-tag';
import { createUnlockGrant } from '../../../common/unlockGrants.js';
import { DELIVERY_COLUMNS } from '../records/deliveryRows.js';
import { publishMailChange } from '../records/events.js';
import { assertAccessActive } from './passwordCheck.js';

/** Records that the recipient of `delivery` gave the password, and returns their unlock token. */
export async function recordOpening(tx, { mail, delivery }) {
  const currentDelivery = await tx.db.queryRow(sql`
    UPDATE mail_deliveries d SET opened_at = coalesce(opened_at, ${tx.clock.now()})
    WHERE d.id = ${delivery.id} RETURNING ${DELIVERY_COLUMNS}`);
  // Access may have been revoked while the password was being checked.
  assertAccessActive(tx, currentDelivery);
  if (!delivery.openedAt) await publishMailChange(tx, mail);
  return createUnlockGrant(tx, { scopeId: mail.id, holderId: delivery.memberId ?? delivery.id });
}
