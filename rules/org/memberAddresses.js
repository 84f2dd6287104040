import { isExternalAddress } from '../addresses.js';

/** Returns messages by field for the address rules that depend on the `company`. */
export function findMemberAddressErrors({ email, recoveryEmail }, company) {
  const errors = {};
  if (isExternalAddress(email, company)) {
    errors.email = `Use an address in ${company.domains.join(' or ')}`;
  }
  if (recoveryEmail === email) {
    errors.recoveryEmail = 'Use a mailbox that can be opened without signing in to Intray';
  }
  return errors;
}
