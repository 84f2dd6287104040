import { MAX_RECENT_ADDRESS_COUNT } from '@intray/rules/mail/limits.js';
import sql from 'sql-template-tag';

export const listRecentAddresses = (context, member) =>
  context.db.queryRows(sql`
    SELECT address FROM mail_recent_addresses WHERE member_id = ${member.id}
    ORDER BY used_at DESC LIMIT ${MAX_RECENT_ADDRESS_COUNT}`);

export const recordRecentAddresses = (tx, memberId, addresses) =>
  tx.db.execute(sql`
    INSERT INTO mail_recent_addresses (member_id, address, used_at)
    SELECT ${memberId}, address, ${tx.clock.now()}
    FROM unnest(${addresses}::text[]) AS address ORDER BY address
    ON CONFLICT (member_id, address) DO UPDATE SET used_at = excluded.used_at`);
