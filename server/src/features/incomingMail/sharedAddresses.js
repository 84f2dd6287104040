import { isExternalAddress } from '@intray/rules/addresses.js';
import { MAX_SHARED_ADDRESS_COUNT } from '@intray/rules/incomingMail/limits.js';
import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../common/audit.js';
import { lockCompany } from '../../common/companies.js';
import { requireActiveMembers } from '../../common/members.js';
import { claimRecordId } from '../../common/recordIds.js';
import { createFieldError, createInvalidError, createNotFoundError } from '../../lib/errors.js';

export const listSharedAddresses = (context, companyId) =>
  context.db.queryRows(sql`
    SELECT id, address, member_ids FROM shared_addresses
    WHERE company_id = ${companyId} ORDER BY address`);

export async function createSharedAddress(tx, admin, fields) {
  const company = await lockCompany(tx, admin.companyId);
  const { id, isRepeat } = await claimRecordId(tx, admin, 'sharedAddress', fields.id);
  if (isRepeat) return getSharedAddress(tx, admin, id);
  if ((await listSharedAddresses(tx, company.id)).length >= MAX_SHARED_ADDRESS_COUNT) {
    throw createInvalidError(`You can have at most ${MAX_SHARED_ADDRESS_COUNT} shared addresses`);
  }
  return saveSharedAddress(tx, admin, company, { ...fields, id });
}

export async function updateSharedAddress(tx, admin, id, fields) {
  const company = await lockCompany(tx, admin.companyId);
  await getSharedAddress(tx, admin, id);
  return saveSharedAddress(tx, admin, company, { ...fields, id });
}

export async function deleteSharedAddress(tx, admin, id) {
  await lockCompany(tx, admin.companyId);
  const { address } = await getSharedAddress(tx, admin, id);
  await tx.db.execute(sql`DELETE FROM shared_addresses WHERE id = ${id}`);
  const text = `Deleted the shared address ${address}`;
  await recordAuditEntry(tx, admin, { action: 'sharedAddress.deleted', subjectId: id, text });
}

export const removeMemberFromSharedAddresses = (tx, member) =>
  tx.db.execute(sql`
    UPDATE shared_addresses SET member_ids = array_remove(member_ids, ${member.id})
    WHERE company_id = ${member.companyId} AND ${member.id} = ANY (member_ids)`);

async function getSharedAddress(tx, admin, id) {
  const sharedAddresses = await listSharedAddresses(tx, admin.companyId);
  const sharedAddress = sharedAddresses.find((candidate) => candidate.id === id);
  if (!sharedAddress) throw createNotFoundError();
  return sharedAddress;
}

async function saveSharedAddress(tx, admin, company, { id, address, memberIds }) {
  await assertAddressAvailable(tx, company, { id, address });
  const members = await requireActiveMembers(tx, company.id, memberIds, 'memberIds');
  await tx.db.execute(sql`
    INSERT INTO shared_addresses (id, company_id, address, member_ids)
    VALUES (${id}, ${company.id}, ${address}, ${memberIds})
    ON CONFLICT (id) DO UPDATE SET address = excluded.address, member_ids = excluded.member_ids`);
  const names = members.map((member) => member.name).join(', ');
  const text = `Set the shared address ${address} to go to ${names}`;
  await recordAuditEntry(tx, admin, { action: 'sharedAddress.saved', subjectId: id, text });
  return { id, address, memberIds };
}

async function assertAddressAvailable(tx, company, { id, address }) {
  if (isExternalAddress(address, company)) {
    throw createFieldError(
      'address',
      `Use an address that ends in @${company.domains.join(' or @')}`,
    );
  }
  const owner = await tx.db.queryRow(sql`
    SELECT id FROM members WHERE email = ${address} AND active
    UNION ALL SELECT id FROM shared_addresses WHERE address = ${address} AND id <> ${id}`);
  if (owner) throw createFieldError('address', 'This address is already in use');
}
