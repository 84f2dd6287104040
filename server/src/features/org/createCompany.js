import { randomUUID } from 'node:crypto';
import { newCompanySchema } from '@intray/rules/accounts/schemas.js';
import { isExternalAddress } from '@intray/rules/addresses.js';
import sql from 'sql-template-tag';
import { createFieldError } from '../../lib/errors.js';
import { hashPassword } from '../../lib/passwords.js';
import { runTransaction } from '../../lib/transactions.js';
import { validateInput } from '../../lib/validation.js';

/** Creates a company and its first administrator. Returns `{companyId, adminId}`. */
export async function createCompany(context, unvalidatedInput) {
  const input = validateInput(newCompanySchema, unvalidatedInput);
  if (isExternalAddress(input.adminEmail, input)) {
    throw createFieldError('adminEmail', `Use an address in ${input.domains.join(' or ')}`);
  }
  const passwordHash = await hashPassword(input.adminPassword);
  const companyId = randomUUID();
  const adminId = randomUUID();

  await runTransaction(context, async (tx) => {
    await insertCompany(tx, companyId, input);
    await tx.db.execute(sql`
      INSERT INTO members (id, company_id, user_id, name, email, role, password_hash, created_at)
      VALUES (${adminId}, ${companyId}, ${input.adminUserId}, ${input.adminName},
        ${input.adminEmail}, 'admin', ${passwordHash}, ${tx.clock.now()})`);
  });
  return { companyId, adminId };
}

async function insertCompany(tx, companyId, { code, name, timeZone, domains }) {
  const companyCount = await tx.db.execute(sql`
    INSERT INTO companies (id, code, name, time_zone)
    VALUES (${companyId}, ${code}, ${name}, ${timeZone}) ON CONFLICT DO NOTHING`);
  if (companyCount === 0) throw createFieldError('code', 'Another company has this code');

  const domainCount = await tx.db.execute(sql`
    INSERT INTO company_domains (domain, company_id)
    SELECT unnest(${domains}::text[]), ${companyId} ON CONFLICT DO NOTHING`);
  if (domainCount < new Set(domains).size) {
    throw createFieldError('domains', 'Another company has this domain');
  }
}
