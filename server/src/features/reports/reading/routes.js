import { EXPORT_FILE } from '@intray/rules/reports/exportFile.js';
import {
  receiptSchema,
  reportFilterSchema,
  reportListQuerySchema,
  totalsQuerySchema,
} from '@intray/rules/reports/schemas.js';
import { commentSchema } from '@intray/rules/schemas.js';
import { sendDownload } from '../../../lib/http/downloads.js';
import { addReportComment } from './answers.js';
import { exportReports } from './exportReports.js';
import { listReports } from './listReports.js';
import { confirmReport, markReportRead } from './receipts.js';
import { getReport, getRevision } from './reportDetail.js';
import { getTotals } from './totals.js';

export const readingRoutes = [
  {
    method: 'GET',
    url: '/reports',
    summary: 'List reports by date, after those that wait for my answer',
    query: reportListQuerySchema,
    handle: ({ context, member, query }) => listReports(context, member, query),
  },
  {
    method: 'GET',
    url: '/reports/export',
    summary: 'Download the filtered list as .xlsx',
    query: reportFilterSchema,
    handle: async ({ context, member, query, reply }) =>
      sendDownload(reply, { ...EXPORT_FILE, content: await exportReports(context, member, query) }),
  },
  {
    method: 'GET',
    url: '/reports/totals',
    summary: "Sum a form's number fields by day and by author",
    query: totalsQuerySchema,
    handle: ({ context, member, query }) => getTotals(context, member, query),
  },
  {
    method: 'GET',
    url: '/reports/:id',
    summary: 'Get a report with its readers and comments',
    handle: ({ context, member, params }) => getReport(context, member, params.id),
  },
  {
    method: 'GET',
    url: '/reports/:id/revisions/:revisionId',
    summary: 'Get an earlier version of a report',
    handle: ({ context, member, params }) => getRevision(context, member, params),
  },
  {
    method: 'POST',
    url: '/reports/:id/read',
    summary: 'Record that I have read a report',
    body: receiptSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      markReportRead(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/reports/:id/confirm',
    summary: 'Confirm a report that I received',
    body: receiptSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      confirmReport(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/reports/:id/comments',
    summary: 'Comment on a report',
    body: commentSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      addReportComment(tx, member, params.id, body),
  },
];
