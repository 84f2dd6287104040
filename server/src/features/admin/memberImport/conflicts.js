import { findMemberAddressErrors } from '@intray/rules/org/memberAddresses.js';
import {
  findSharedAddresses,
  LAST_ADMINISTRATOR_MESSAGE,
  SHARED_ADDRESS_MESSAGE,
} from '../members/validation.js';

/** Returns `{row, field, message}` where `entries` conflict with the company or with each other. */
export async function findConflicts(context, company, members, entries) {
  const importedIds = new Set(entries.map(({ after }) => after.id));
  const otherMembers = members.filter(({ id }) => !importedIds.has(id));
  return [
    ...findDuplicates(entries, 'userIdKey', { field: 'userId', noun: 'user ID' }),
    ...findDuplicates(entries, 'email', { field: 'email', noun: 'address' }),
    ...findAddressErrors(company, otherMembers, entries),
    ...(await findSharedAddressErrors(context, company, entries)),
    ...findLastAdministratorErrors(otherMembers, entries),
  ];
}

function findDuplicates(entries, keyName, { field, noun }) {
  const firstRowsByKey = new Map();
  const errors = [];
  for (const { row, after } of entries) {
    const firstRow = firstRowsByKey.get(after[keyName]);
    if (firstRow) errors.push({ row, field, message: `Row ${firstRow} has the same ${noun}` });
    else firstRowsByKey.set(after[keyName], row);
  }
  return errors;
}

function findAddressErrors(company, otherMembers, entries) {
  const ownersByEmail = new Map(otherMembers.map((member) => [member.email, member]));
  return entries.flatMap(({ row, after }) => {
    const errors = findMemberAddressErrors(after, company);
    const owner = ownersByEmail.get(after.email);
    if (owner) errors.email = `${owner.name} (user ID ${owner.userId}) already has this address`;
    return Object.entries(errors).map(([field, message]) => ({ row, field, message }));
  });
}

async function findSharedAddressErrors(context, company, entries) {
  const members = entries.map(({ after }) => after);
  const sharedAddresses = await findSharedAddresses(context, company, members);
  return entries
    .filter(({ after }) => sharedAddresses.has(after.email))
    .map(({ row }) => ({ row, field: 'email', message: SHARED_ADDRESS_MESSAGE }));
}

function findLastAdministratorErrors(otherMembers, entries) {
  const resultingMembers = [...otherMembers, ...entries.map(({ after }) => after)];
  if (resultingMembers.some(isActiveAdmin)) return [];
  const { row } = entries.findLast(({ before }) => before && isActiveAdmin(before));
  return [{ row, field: 'role', message: LAST_ADMINISTRATOR_MESSAGE }];
}

const isActiveAdmin = ({ role, active }) => role === 'admin' && active;
