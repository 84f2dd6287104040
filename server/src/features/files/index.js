import { getReadableFile, storeUpload } from '../../common/files/fileAccess.js';
import { sendFile } from '../../common/files/storage.js';
import { getUnlockToken } from '../../common/unlockGrants.js';

export const filesFeature = {
  routes: [
    {
      method: 'POST',
      url: '/files',
      summary: 'Upload a file',
      isUpload: true,
      handle: ({ context, member, request }) => storeUpload(context, member, request),
    },
    {
      method: 'GET',
      url: '/files/:id',
      summary: 'Download a file; a secure one needs the X-Unlock-Token header',
      async handle({ context, member, params, request, reply }) {
        const fileRow = await getReadableFile(context, member, params.id, getUnlockToken(request));
        return sendFile(context, reply, fileRow);
      },
    },
  ],
};
