import sql from 'sql-template-tag';

export const getCompany = (context, companyId) =>
  context.db.queryRow(sql`
    SELECT c.id, c.code, c.name, c.time_zone, c.working_days, c.holidays,
      c.external_mail_allowed, c.external_mail_approver_ids,
      ARRAY(SELECT domain FROM company_domains d WHERE d.company_id = c.id ORDER BY 1) AS domains
    FROM companies c WHERE c.id = ${companyId}`);
