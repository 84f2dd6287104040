import { teamDayQuerySchema, teamDaySchema } from '@intray/rules/reports/schemas.js';
import { getOverview } from './overview.js';
import { getTeamDay, remindMissingMembers } from './teamDay.js';

export const teamRoutes = [
  {
    method: 'GET',
    url: '/reports/overview',
    summary: "My duties today, my team's counts, and my usual form and readers",
    handle: ({ context, member }) => getOverview(context, member),
  },
  {
    method: 'GET',
    url: '/reports/team-day',
    summary: 'Who has filed in the units that I head, and the reports that I may read',
    query: teamDayQuerySchema,
    handle: ({ context, member, query }) => getTeamDay(context, member, query),
  },
  {
    method: 'POST',
    url: '/reports/team-day/remind',
    summary: 'Remind the missing members, once a day',
    body: teamDaySchema,
    handleInTransaction: ({ tx, member, body }) => remindMissingMembers(tx, member, body),
  },
];
