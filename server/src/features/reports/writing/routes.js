import {
  addedReadersSchema,
  answerRequestSchema,
  newReportSchema,
  reportDraftSchema,
  revisionSchema,
} from '@intray/rules/reports/schemas.js';
import { pageQuerySchema } from '@intray/rules/schemas.js';
import { changeAnswerRequest } from '../reading/answers.js';
import { addRecipients } from './addRecipients.js';
import { discardDraft, getDraft, listDrafts, saveDraft } from './drafts.js';
import { fileReport } from './fileReport.js';
import { reviseReport } from './reviseReport.js';
import { withdrawReport } from './withdrawReport.js';

export const writingRoutes = [
  {
    method: 'POST',
    url: '/reports',
    summary: 'File a report',
    body: newReportSchema,
    handleInTransaction: ({ tx, member, body }) => fileReport(tx, member, body),
  },
  {
    method: 'POST',
    url: '/reports/:id/revisions',
    summary: 'Replace the content of my report, keeping the earlier version',
    body: revisionSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      reviseReport(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/reports/:id/recipients',
    summary: 'Add readers to my report',
    body: addedReadersSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      addRecipients(tx, member, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/reports/:id',
    summary: 'Ask for an answer to my report, or stop asking',
    body: answerRequestSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      changeAnswerRequest(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/reports/:id/withdraw',
    summary: 'Withdraw my report from its readers',
    handleInTransaction: ({ tx, member, params }) => withdrawReport(tx, member, params.id),
  },
  {
    method: 'GET',
    url: '/reports/drafts',
    summary: 'List my report drafts',
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listDrafts(context, member, query),
  },
  {
    method: 'GET',
    url: '/reports/drafts/:id',
    summary: 'Get a report draft',
    handle: ({ context, member, params }) => getDraft(context, member, params.id),
  },
  {
    method: 'PUT',
    url: '/reports/drafts/:id',
    summary: 'Save a report draft',
    body: reportDraftSchema,
    handleInTransaction: ({ tx, member, params, body }) => saveDraft(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/reports/drafts/:id',
    summary: 'Discard a report draft',
    handleInTransaction: ({ tx, member, params }) => discardDraft(tx, member, params.id),
  },
];
