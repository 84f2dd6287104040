import { DAY_MS } from '@intray/rules/limits.js';
import { MAX_WRONG_PASSWORD_COUNT } from '@intray/rules/mail/limits.js';
import sql, { raw } from 'sql-template-tag';

/** The columns of `mail_deliveries d` that make a delivery row. */
export const DELIVERY_COLUMNS = raw(`
  d.id, d.mail_id, d.address, d.member_id, d.state, d.reason, d.state_changed_at, d.handed_over_at,
  d.delivered_at, d.attempt_count, d.next_attempt_at, d.is_delay_reported, d.opened_at,
  d.expires_at, d.revoked_at, d.wrong_password_count, d.password_requested_at,
  d.extension_requested_at`);

export const findDeliveryRow = (context, deliveryId) =>
  context.db.queryRow(sql`
    SELECT ${DELIVERY_COLUMNS} FROM mail_deliveries d WHERE d.id = ${deliveryId}`);

export const listDeliveryRows = (context, mailIds) =>
  context.db.queryRows(sql`
    SELECT ${DELIVERY_COLUMNS} FROM mail_deliveries d
    WHERE d.mail_id = ANY (${mailIds}) ORDER BY d.position, d.address`);

export const getMemberIds = (deliveries) =>
  deliveries.map(({ memberId }) => memberId).filter(Boolean);

/** Returns whether the recipient of a secure mail can unlock it: 'active', or else why not. */
export function getAccessState(delivery, now) {
  if (delivery.revokedAt) return 'revoked';
  if (delivery.wrongPasswordCount >= MAX_WRONG_PASSWORD_COUNT) return 'blocked';
  return delivery.expiresAt && delivery.expiresAt <= now ? 'expired' : 'active';
}

export const getLinkExpiry = (start, linkDays) => new Date(start.getTime() + linkDays * DAY_MS);
