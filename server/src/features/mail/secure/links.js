import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import sql from 'sql-template-tag';
import { findUnlockGrant } from '../../../common/unlockGrants.js';
import { createForbiddenError, createNotFoundError } from '../../../lib/errors.js';
import { createToken, hashToken } from '../../../lib/tokens.js';
import { DELIVERY_COLUMNS, findDeliveryRow, getLinkExpiry } from '../records/deliveryRows.js';
import { findMailRow } from '../records/mailRows.js';
import { assertAccessActive } from './passwordCheck.js';

/** The expiry set here holds only if the relay's answer is lost. Its acceptance restarts the period. */
export async function createLinkToken(context, mail, delivery) {
  const token = createToken();
  await context.db.execute(sql`
    WITH link AS (
      INSERT INTO mail_links (token_hash, delivery_id) VALUES (${hashToken(token)}, ${delivery.id})
    )
    UPDATE mail_deliveries SET expires_at = ${getLinkExpiry(context.clock.now(), mail.linkDays)}
    WHERE id = ${delivery.id}`);
  return token;
}

/** Returns the `{mail, delivery}` of a link's `token`, even if it has expired, or throws a 404. */
export async function getLink(context, token) {
  const delivery = await context.db.queryRow(sql`
    SELECT ${DELIVERY_COLUMNS} FROM mail_links l JOIN mail_deliveries d ON d.id = l.delivery_id
    WHERE l.token_hash = ${hashToken(token)}`);
  if (!delivery) throw createNotFoundError();
  return { mail: await findMailRow(context, delivery.mailId), delivery };
}

/** Returns the `{mail, delivery}` of the active link that `unlockToken` was granted for. */
export async function getUnlockedLink(context, unlockToken) {
  const grant = await findUnlockGrant(context, unlockToken);
  const delivery = grant && (await findDeliveryRow(context, grant.holderId));
  if (!delivery) {
    throw createForbiddenError(
      'Enter the password again to continue',
      MAIL_ERROR_CODES.unlockRequired,
    );
  }
  assertAccessActive(context, delivery);
  return { mail: await findMailRow(context, delivery.mailId), delivery };
}
