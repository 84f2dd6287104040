import { lockCompany } from '../../common/companies.js';
import { publishToCompany } from '../../common/realtime/publish.js';
import { runTransaction } from '../../lib/transactions.js';

/**
 * Runs `action(tx, company)` with the company's row locked, and publishes `org.changed`.
 * The lock serializes the checks that span rows: unit cycles, duplicates, the last administrator.
 */
export const runOrgChange = (context, { companyId }, action) =>
  runTransaction(context, async (tx) => {
    const result = await action(tx, await lockCompany(tx, companyId));
    publishToCompany(tx, companyId, 'org.changed');
    return result;
  });
