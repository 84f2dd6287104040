import { hashPassword } from '../../../lib/passwords.js';
import { runOrgChange } from '../orgChange.js';
import { claimOrgId } from '../orgIds.js';
import { getMemberAccount } from './memberAccount.js';
import { NEW_MEMBER_DEFAULTS, saveNewMembers } from './saveMembers.js';
import { assertValidMember } from './validation.js';

export async function createMember(context, admin, { password, ...fields }) {
  const passwordHash = password && (await hashPassword(password));
  return runOrgChange(context, admin, async (tx, company) => {
    const { id, isRepeat } = await claimOrgId(tx, admin, 'member', fields.id);
    if (!isRepeat) {
      const member = { ...NEW_MEMBER_DEFAULTS, ...fields, id, passwordHash };
      await assertValidMember(tx, company, member);
      await saveNewMembers(tx, admin, [member]);
    }
    return getMemberAccount(tx, admin, id);
  });
}
