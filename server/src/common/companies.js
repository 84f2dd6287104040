import { getZonedDate } from '@intray/rules/dates.js';
import sql from 'sql-template-tag';

export const getCompany = (context, companyId) =>
  context.db.queryRow(sql`
    SELECT c.id, c.code, c.name, c.time_zone, c.working_days, c.holidays,
      c.external_mail_allowed, c.external_mail_approver_ids,
      ARRAY(SELECT domain FROM company_domains d WHERE d.company_id = c.id ORDER BY 1) AS domains
    FROM companies c WHERE c.id = ${companyId}`);

/** Returns the company, locked until commit, to serialize checks that span several of its rows. */
export async function lockCompany(tx, companyId) {
  await tx.db.execute(sql`SELECT FROM companies WHERE id = ${companyId} FOR NO KEY UPDATE`);
  return getCompany(tx, companyId);
}

/** Returns today's date in the company's time zone. */
export async function getCompanyDate(context, companyId) {
  const { timeZone } = await getCompany(context, companyId);
  return getZonedDate(context.clock.now(), timeZone);
}
