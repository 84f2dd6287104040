import { isExternalAddress } from '@intray/rules/addresses.js';
import { normalizeSearchText } from '@intray/rules/search.js';

const normalizedNamesByMembers = new WeakMap();

/** Outside mail that imitates a colleague is not shown under the name that it claims. */
export function getSenderLabel(mail, directory, company) {
  if (!mail.external) return mail.from.name;
  if (isSpoofedSender(mail, directory, company)) return 'Outside sender';
  return mail.from.name || mail.from.address || 'Unknown sender';
}

/** Tests whether the From of outside `mail` has a member's name or one of the company's domains. */
export function isSpoofedSender({ external, from }, { members }, company) {
  if (!external) return false;
  const name = normalizeSearchText(from.name).trim();
  const hasCompanyDomain = [from.address, name].some((text) => !isExternalAddress(text, company));
  return hasCompanyDomain || getNormalizedNames(members).has(name);
}

function getNormalizedNames(members) {
  if (!normalizedNamesByMembers.has(members)) {
    const names = members.map((member) => normalizeSearchText(member.name));
    normalizedNamesByMembers.set(members, new Set(names));
  }
  return normalizedNamesByMembers.get(members);
}

/** Returns "Tom Reyes, sam@cafe.example +2" for the first `addresses` of `recipientCount`. */
export function summarizeRecipients(addresses, recipientCount, { findMemberByEmail }) {
  if (addresses.length === 0) return recipientCount > 0 ? 'Cc or Bcc only' : 'No recipient';
  const names = addresses.map((address) => findMemberByEmail(address)?.name ?? address);
  const otherCount = recipientCount - addresses.length;
  return names.join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
}
