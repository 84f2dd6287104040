import { mailDraftSchema, mailSubmitSchema, signatureSchema } from '@intray/rules/mail/schemas.js';
import {
  createActionHandler,
  createItemActionHandler,
  createListHandler,
} from '../routeHandlers.js';
import { listRecentAddresses } from './recentAddresses.js';
import { saveDraft } from './saveDraft.js';
import { getSignature, setSignature } from './signature.js';
import { submitMail } from './submit.js';

export const composingRoutes = [
  {
    method: 'PUT',
    url: '/mail/:id',
    summary: 'Save a draft',
    body: mailDraftSchema,
    handle: createItemActionHandler(saveDraft),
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
    handle: createActionHandler(setSignature),
  },
  {
    method: 'GET',
    url: '/mail/recent-addresses',
    summary: 'List the outside addresses that I last wrote to',
    handle: createListHandler(listRecentAddresses),
  },
];
