import { isExternalAddress } from '@intray/rules/addresses.js';
import sql from 'sql-template-tag';
import { runFeatureHooks } from '../../../common/hooks.js';

/**
 * Returns one `{address, name, memberId, state, reason}` per person that `addresses` reach, where
 * `state` is the first state of their delivery. A shared address stands for its members.
 */
export async function resolveRecipients(context, company, addresses) {
  const internalAddresses = addresses.filter((address) => !isExternalAddress(address, company));
  const membersByAddress = await loadMembersByAddress(context, company.id, internalAddresses);
  const recipients = addresses.flatMap((address) => {
    const members = membersByAddress.get(address);
    if (!members) return { address, state: 'waiting' };
    if (members.length === 0) {
      return { address, state: 'failed', reason: `No active member has the address ${address}` };
    }
    return members.map(({ id, name, email }) => ({
      address: email,
      name,
      memberId: id,
      state: 'delivered',
    }));
  });
  return [...new Map(recipients.map((recipient) => [recipient.address, recipient])).values()];
}

async function loadMembersByAddress(context, companyId, addresses) {
  if (addresses.length === 0) return new Map();
  const hookResults = await runFeatureHooks(
    context,
    'resolveSharedAddresses',
    companyId,
    addresses,
  );
  const sharedMemberIds = new Map(hookResults.flat().map((item) => [item.address, item.memberIds]));
  const members = await context.db.queryRows(sql`
    SELECT id, name, email FROM members
    WHERE company_id = ${companyId} AND active
      AND (email = ANY (${addresses}) OR id = ANY (${[...sharedMemberIds.values()].flat()}))
    ORDER BY name`);

  const listMembersAt = (address) =>
    members.filter(
      ({ id, email }) => email === address || sharedMemberIds.get(address)?.includes(id),
    );
  return new Map(addresses.map((address) => [address, listMembersAt(address)]));
}
