import sql from 'sql-template-tag';
import { buildCompany } from '../localServer/companyBuilder.js';
import { SAMPLE_COMPANY, SAMPLE_UNITS } from './people.js';

/** Returns `{company, units, members}`: units by name, and signed-in members by user ID. */
export async function seedOrganization(server, companyFields) {
  const company = await buildCompany(server, { ...SAMPLE_COMPANY, ...companyFields });
  const units = {};
  const members = { [company.admin.userId]: company.admin };

  for (const [order, sample] of SAMPLE_UNITS.entries()) {
    const { name, parentName, hasHead = true } = sample;
    units[name] = await company.addUnit({ name, order, parentId: units[parentName]?.id });
    for (const [index, [userId, memberName, title]] of sample.members.entries()) {
      members[userId] = await company.addMember({
        userId,
        title,
        name: memberName,
        unitId: units[name].id,
        isHead: hasHead && index === 0,
        phone: `010-0000-${1100 + Object.keys(members).length}`,
      });
    }
  }
  await server.context.db.execute(sql`
    UPDATE members
    SET unit_id = ${units['People and IT'].id}, title = 'IT Administrator', phone = '010-0000-1100'
    WHERE id = ${company.admin.id}`);
  return { company, units, members };
}
