import { awayPeriodSchema } from '@intray/rules/reports/schemas.js';
import { pageQuerySchema } from '@intray/rules/schemas.js';
import { addAwayPeriod, deleteAwayPeriod, listAwayPeriods } from './awayPeriods.js';

export const awayRoutes = [
  {
    method: 'GET',
    url: '/away-dates',
    summary: 'List my away periods',
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listAwayPeriods(context, member, query),
  },
  {
    method: 'POST',
    url: '/away-dates',
    summary: 'Add a period in which I owe no reports',
    body: awayPeriodSchema,
    handleInTransaction: ({ tx, member, body }) => addAwayPeriod(tx, member, body),
  },
  {
    method: 'DELETE',
    url: '/away-dates/:id',
    summary: 'Delete one of my away periods',
    handleInTransaction: ({ tx, member, params }) => deleteAwayPeriod(tx, member, params.id),
  },
];
