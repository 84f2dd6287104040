import { DAY_MS, MINUTE_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { seedApprovals } from './seedApprovals.js';
import { seedArchive } from './seedArchive.js';
import { seedIncomingMail } from './seedIncomingMail.js';
import { seedMail } from './seedMail.js';
import { seedMyGroups } from './seedMyGroups.js';
import { seedNotes } from './seedNotes.js';
import { seedOrganization } from './seedOrganization.js';
import { seedProjects } from './seedProjects.js';
import { seedReports } from './seedReports.js';
import { seedRooms } from './seedRooms.js';
import { seedSecureMail } from './seedSecureMail.js';

const COMPANY_AGE_MS = 90 * DAY_MS;

const MODULE_SEEDERS = [
  seedMyGroups,
  seedReports,
  seedIncomingMail,
  seedMail,
  seedSecureMail,
  seedApprovals,
  seedNotes,
  seedProjects,
  seedRooms,
  seedArchive,
];

/**
 * Fills an in-process `server` through its API. A seeder calls `setMinutesAgo` before each step,
 * so that the dates are relative to today. `companyFields` override those of SAMPLE_COMPANY.
 */
export async function seedSampleCompany(server, companyFields) {
  const now = new Date();
  const setMinutesAgo = (minuteCount) => server.setTime(now - minuteCount * MINUTE_MS);
  await server.setTime(now - COMPANY_AGE_MS);
  const organization = await seedOrganization(server, companyFields);
  for (const seedModule of MODULE_SEEDERS) {
    await seedModule({ server, now, setMinutesAgo, ...organization });
  }
  await server.context.db.execute(sql`
    UPDATE notifications SET read = true WHERE created_at < ${new Date(now - DAY_MS / 2)}`);
  await server.setTime(new Date());
  return organization;
}
