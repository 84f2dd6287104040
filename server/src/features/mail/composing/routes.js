import { mailDraftSchema, mailSubmitSchema, signatureSchema } from '@intray/rules/mail/schemas.js';
import { toSinglePage } from '../../../lib/paging.js';
import { listRecentAddresses } from './recentAddresses.js';
import { saveDraft } from './saveDraft.js';
import { getSignature, setSignature } from './signature.js';
import { submitMail } from './submitMail.js';

export const composingRoutes = [
  {
    method: 'PUT',
    url: '/mail/:id',
    summary: 'Save a draft',
    body: mailDraftSchema,
    handleInTransaction: ({ tx, member, params, body }) => saveDraft(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/mail',
    summary: 'Submit a mail',
    body: mailSubmitSchema,
    handle: ({ context, member, body }) => submitMail(context, member, body),
  },
  {
    method: 'GET',
    url: '/mail/signature',
    summary: 'Get my signature',
    handle: ({ context, member }) => getSignature(context, member),
  },
  {
    method: 'PUT',
    url: '/mail/signature',
    summary: 'Set my signature',
    body: signatureSchema,
    handleInTransaction: ({ tx, member, body }) => setSignature(tx, member, body),
  },
  {
    method: 'GET',
    url: '/mail/recent-addresses',
    summary: 'List the outside addresses that I last wrote to',
    handle: async ({ context, member }) => toSinglePage(await listRecentAddresses(context, member)),
  },
];
