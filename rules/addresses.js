import punycode from 'punycode/punycode.js';
import { MAX_ADDRESS_LENGTH, MAX_INTERNATIONAL_DOMAIN_LENGTH } from './limits.js';

const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;
const MAX_LOCAL_PART_LENGTH = 64;

/** Returns `text` as a lower-case address with an ASCII domain, or null if it is not an address. */
export function normalizeAddress(text) {
  if (text.length > MAX_ADDRESS_LENGTH) return null;
  const parts = text.trim().toLowerCase().split('@');
  if (parts.length !== 2) return null;
  const [localPart, domainText] = parts;
  if (localPart.length > MAX_LOCAL_PART_LENGTH || !LOCAL_PART_PATTERN.test(localPart)) return null;
  const domain = normalizeDomain(domainText);
  return domain && `${localPart}@${domain}`;
}

/** Returns `text` as a lower-case ASCII domain of two or more labels, or null. */
export function normalizeDomain(text) {
  const name = text.normalize('NFKC').toLowerCase();
  // Punycode takes quadratic time.
  if (name.length > MAX_INTERNATIONAL_DOMAIN_LENGTH && /[^ -~]/.test(name)) return null;
  const domain = punycode.toASCII(name);
  const labels = domain.split('.');
  const hasTopLevelDomain = labels.length > 1 && /^[a-z].+/.test(labels[labels.length - 1]);
  const isValid = hasTopLevelDomain && labels.every((label) => DOMAIN_LABEL_PATTERN.test(label));
  return isValid ? domain : null;
}

export const getAddressDomain = (address) => address.slice(address.lastIndexOf('@') + 1);

export const isExternalAddress = (address, company) =>
  !company.domains.includes(getAddressDomain(address));
