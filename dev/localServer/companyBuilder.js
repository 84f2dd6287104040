import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { getMember } from '../../server/src/common/members.js';
import { createSession } from '../../server/src/common/sessions.js';
import { createCompany } from '../../server/src/features/org/index.js';
import { hashPassword } from '../../server/src/lib/passwords.js';
import { createApiClient } from './apiClient.js';

/**
 * Creates a company on an in-process `server`, for seeds, tests and benchmarks. Its members share
 * `password`. Each is returned as a member record merged with a signed-in API client.
 */
export async function buildCompany(server, { code, name, domain, timeZone, password, admin }) {
  const { context } = server;
  const passwordHash = await hashPassword(password);
  const { companyId, adminId } = await createCompany(context, {
    code,
    name,
    timeZone,
    domains: [domain],
    adminUserId: admin.userId,
    adminName: admin.name,
    adminEmail: `${admin.userId}@${domain}`,
    adminPassword: password,
  });

  async function createMemberClient(memberId) {
    const client = createApiClient(server.url, await createSession(context, memberId));
    return { ...(await getMember(context, memberId)), ...client, companyCode: code, password };
  }

  async function addMember(member) {
    const { userId, unitId = null, title = '', phone = '', role = 'employee' } = member;
    const id = randomUUID();
    await context.db.execute(sql`
      INSERT INTO members (id, company_id, user_id, name, unit_id, title, phone, email, role,
        password_hash, created_at)
      VALUES (${id}, ${companyId}, ${userId}, ${member.name}, ${unitId}, ${title}, ${phone},
        ${`${userId}@${domain}`}, ${role}, ${passwordHash}, ${context.clock.now()})`);
    if (member.isHead) {
      await context.db.execute(sql`UPDATE units SET head_id = ${id} WHERE id = ${unitId}`);
    }
    return createMemberClient(id);
  }

  const addUnit = ({ name: unitName, parentId = null, order = 0 }) =>
    context.db.queryRow(sql`
      INSERT INTO units (id, company_id, name, parent_id, sort_order)
      VALUES (${randomUUID()}, ${companyId}, ${unitName}, ${parentId}, ${order})
      RETURNING id, name, parent_id`);

  const adminClient = await createMemberClient(adminId);
  return { id: companyId, code, name, domain, timeZone, admin: adminClient, addMember, addUnit };
}
