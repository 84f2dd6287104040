import {
  approvalQuerySchema,
  decisionSchema,
  submissionSchema,
  templateSchema,
} from '@intray/rules/approvals/schemas.js';
import { commentSchema, pageQuerySchema } from '@intray/rules/schemas.js';
import { addApprovalComment } from './addApprovalComment.js';
import { decideApproval } from './decideApproval.js';
import { listApprovals } from './listApprovals.js';
import { getApproval } from './queries.js';
import { submitApproval } from './submitApproval.js';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates.js';
import { deleteDraft, withdrawApproval } from './withdrawApproval.js';

export const approvalRoutes = [
  {
    method: 'GET',
    url: '/approvals/templates',
    summary: "The company's approval templates",
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listTemplates(context, member, query),
  },
  {
    method: 'POST',
    url: '/approvals/templates',
    summary: 'Create an approval template',
    access: 'admin',
    body: templateSchema,
    handleInTransaction: ({ tx, member, body }) => createTemplate(tx, member, body),
  },
  {
    method: 'PUT',
    url: '/approvals/templates/:id',
    summary: 'Replace an approval template; existing documents do not change',
    access: 'admin',
    body: templateSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      updateTemplate(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/approvals/templates/:id',
    summary: 'Delete an approval template; existing documents do not change',
    access: 'admin',
    handleInTransaction: ({ tx, member, params }) => deleteTemplate(tx, member, params.id),
  },
  {
    method: 'GET',
    url: '/approvals',
    summary: 'My approval documents; the filter toApprove adds mail that awaits my approval',
    query: approvalQuerySchema,
    handle: ({ context, member, query }) => listApprovals(context, member, query),
  },
  {
    method: 'POST',
    url: '/approvals',
    summary: 'Submit a document; with its id and version, resubmit a withdrawn or returned one',
    body: submissionSchema,
    handleInTransaction: ({ tx, member, body }) => submitApproval(tx, member, body),
  },
  {
    method: 'GET',
    url: '/approvals/:id',
    summary: 'A document with its line, comments and files',
    handle: ({ context, member, params }) => getApproval(context, member, params.id),
  },
  {
    method: 'DELETE',
    url: '/approvals/:id',
    summary: 'Delete my draft',
    handleInTransaction: ({ tx, member, params }) => deleteDraft(tx, member, params.id),
  },
  {
    method: 'POST',
    url: '/approvals/:id/act',
    summary: 'Approve, reject or return a document at my step',
    body: decisionSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      decideApproval(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/approvals/:id/withdraw',
    summary: 'Withdraw my pending document before anyone decides',
    handleInTransaction: ({ tx, member, params }) => withdrawApproval(tx, member, params.id),
  },
  {
    method: 'POST',
    url: '/approvals/:id/comments',
    summary: 'Comment on a document',
    body: commentSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      addApprovalComment(tx, member, params.id, body),
  },
];
