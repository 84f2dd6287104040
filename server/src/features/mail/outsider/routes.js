import {
  secureLinkSchema,
  secureReplySchema,
  secureUnlockSchema,
} from '@intray/rules/mail/schemas.js';
import { sendFile } from '../../../common/files/storage.js';
import { getUnlockToken } from '../../../common/unlockGrants.js';
import { getLinkFile, getLinkInfo, unlockLink } from './readLink.js';
import { sendReply, uploadReplyFile } from './replies.js';
import { requestExtension, requestPassword } from './requests.js';

// A link's token travels in a POST body, so that it is in no URL that a proxy could log.
export const outsiderRoutes = [
  {
    method: 'POST',
    url: '/secure/info',
    summary: 'Who sent a secure link, and whether it still works',
    body: secureLinkSchema,
    handle: ({ context, body }) => getLinkInfo(context, body),
  },
  {
    method: 'POST',
    url: '/secure/unlock',
    summary: 'Open a secure link with its password',
    body: secureUnlockSchema,
    handle: ({ context, body }) => unlockLink(context, body),
  },
  {
    method: 'GET',
    url: '/secure/files/:id',
    summary: 'Download a file of a secure mail, with the X-Unlock-Token header',
    handle: async ({ context, params, request, reply }) =>
      sendFile(context, reply, await getLinkFile(context, getUnlockToken(request), params.id)),
  },
  {
    method: 'POST',
    url: '/secure/files',
    summary: 'Upload a file for a secure reply, with the X-Unlock-Token header',
    isUpload: true,
    handle: ({ context, request }) => uploadReplyFile(context, getUnlockToken(request), request),
  },
  {
    method: 'POST',
    url: '/secure/reply',
    summary: 'Reply to a secure mail, with the X-Unlock-Token header',
    body: secureReplySchema,
    handleInTransaction: ({ tx, request, body }) => sendReply(tx, getUnlockToken(request), body),
  },
  {
    method: 'POST',
    url: '/secure/request-password',
    summary: 'Ask the sender for the password',
    body: secureLinkSchema,
    handle: ({ context, body }) => requestPassword(context, body),
  },
  {
    method: 'POST',
    url: '/secure/request-extension',
    summary: 'Ask the sender for more time',
    body: secureLinkSchema,
    handle: ({ context, body }) => requestExtension(context, body),
  },
].map((route) => ({ ...route, access: 'public' }));
