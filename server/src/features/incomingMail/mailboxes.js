import { normalizeAddress } from '@intray/rules/addresses.js';
import sql from 'sql-template-tag';

const TAG_PATTERN = /\+[^@]*/;

/**
 * Returns `{memberId, companyId}` for each active member who receives the mail of `addressText`.
 * The exact address outranks the one without its +tag.
 */
export async function findMailboxes(context, addressText) {
  const address = normalizeAddress(addressText);
  if (!address) return [];
  const mailboxes = await context.db.queryRows(sql`
    SELECT id AS member_id, company_id FROM members WHERE email = ${address} AND active
    UNION ALL
    SELECT unnest(member_ids), company_id FROM shared_addresses WHERE address = ${address}`);
  if (mailboxes.length > 0 || !TAG_PATTERN.test(address)) return mailboxes;
  return findMailboxes(context, address.replace(TAG_PATTERN, ''));
}

/** Returns `{address, memberIds}` for those of `addresses` that are shared addresses. */
export const resolveSharedAddresses = (context, companyId, addresses) =>
  context.db.queryRows(sql`
    SELECT address, member_ids FROM shared_addresses
    WHERE company_id = ${companyId} AND address = ANY (${addresses})`);
