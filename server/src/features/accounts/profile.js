import { findMemberAddressErrors } from '@intray/rules/org/memberAddresses.js';
import sql from 'sql-template-tag';
import { assertAccountPassword } from '../../common/accountPassword.js';
import { getCompany, lockCompany } from '../../common/companies.js';
import { publishToCompany, publishToMembers } from '../../common/realtime/publish.js';
import { runTransaction } from '../../lib/transactions.js';
import { assertNoFieldErrors } from '../../lib/validation.js';
import { getAccount } from './account.js';
import { revokePasswordCodes } from './passwordCodes.js';

export async function updateProfile(tx, member, { phone = null, mutedModules = null }) {
  await tx.db.execute(sql`
    UPDATE members SET phone = coalesce(${phone}, phone),
      muted_modules = coalesce(${mutedModules}, muted_modules)
    WHERE id = ${member.id}`);
  if (phone === null) publishToMembers(tx, [member.id], 'org.changed');
  else publishToCompany(tx, member.companyId, 'org.changed');
  return getAccount(tx, member.id);
}

export async function changeRecoveryEmail(context, member, { recoveryEmail, currentPassword }) {
  const company = await getCompany(context, member.companyId);
  assertNoFieldErrors(findMemberAddressErrors({ email: member.email, recoveryEmail }, company));
  await assertAccountPassword(context, member, currentPassword, 'currentPassword');
  return runTransaction(context, async (tx) => {
    // An administrator's edit in progress would write the old address back.
    await lockCompany(tx, company.id);
    await tx.db.execute(sql`
      UPDATE members SET recovery_email = ${recoveryEmail} WHERE id = ${member.id}`);
    await revokePasswordCodes(tx, [member.id]);
    publishToMembers(tx, [member.id], 'org.changed');
    return getAccount(tx, member.id);
  });
}
