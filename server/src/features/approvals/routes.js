import {
  approvalQuerySchema,
  decisionSchema,
  submissionSchema,
  templateSchema,
} from '@intray/rules/approvals/schemas.js';
import { commentSchema, pageQuerySchema } from '@intray/rules/schemas.js';
import { addApprovalComment } from './comment.js';
import { decideApproval } from './decide.js';
import { listApprovals } from './list.js';
import { getApproval } from './load.js';
import { submitApproval } from './submit.js';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates.js';
import { deleteDraft, withdrawApproval } from './withdraw.js';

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
    handle: ({ context, member, body }) => createTemplate(context, member, body),
  },
  {
    method: 'PUT',
    url: '/approvals/templates/:id',
    summary: 'Replace an approval template; existing documents do not change',
    access: 'admin',
    body: templateSchema,
    handle: ({ context, member, params, body }) => updateTemplate(context, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/approvals/templates/:id',
    summary: 'Delete an approval template; existing documents do not change',
    access: 'admin',
    handle: ({ context, member, params }) => deleteTemplate(context, member, params.id),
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
    handle: ({ context, member, body }) => submitApproval(context, member, body),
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
    handle: ({ context, member, params }) => deleteDraft(context, member, params.id),
  },
  {
    method: 'POST',
    url: '/approvals/:id/act',
    summary: 'Approve, reject or return a document at my step',
    body: decisionSchema,
    handle: ({ context, member, params, body }) => decideApproval(context, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/approvals/:id/withdraw',
    summary: 'Withdraw my pending document before anyone decides',
    handle: ({ context, member, params }) => withdrawApproval(context, member, params.id),
  },
  {
    method: 'POST',
    url: '/approvals/:id/comments',
    summary: 'Comment on a document',
    body: commentSchema,
    handle: ({ context, member, params, body }) =>
      addApprovalComment(context, member, params.id, body),
  },
];
