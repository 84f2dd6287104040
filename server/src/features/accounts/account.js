import { CREDENTIAL_RESET_ACTIONS } from '@intray/rules/accounts/credentialResets.js';
import sql from 'sql-template-tag';
import { getCompany } from '../../common/companies.js';
import { PUBLIC_MEMBER_COLUMNS } from '../../common/members.js';

const MAX_LISTED_RESET_COUNT = 10;

/** Returns `{member, company}`, with the fields that only the member themself may see. */
export async function getAccount(context, memberId) {
  const member = await context.db.queryRow(sql`
    SELECT ${PUBLIC_MEMBER_COLUMNS}, m.recovery_email, m.must_change_password, m.muted_modules
    FROM members m WHERE m.id = ${memberId}`);
  return {
    member: { ...member, credentialResets: await listCredentialResets(context, memberId) },
    company: await getCompany(context, member.companyId),
  };
}

const listCredentialResets = (context, memberId) =>
  context.db.queryRows(sql`
    SELECT entry.id, entry.action, entry.created_at, actor.name AS actor_name
    FROM audit_entries entry JOIN members actor ON actor.id = entry.actor_id
    WHERE entry.subject_id = ${memberId} AND entry.actor_id <> ${memberId}
      AND entry.action = ANY (${Object.values(CREDENTIAL_RESET_ACTIONS)})
    ORDER BY entry.sequence DESC LIMIT ${MAX_LISTED_RESET_COUNT}`);
