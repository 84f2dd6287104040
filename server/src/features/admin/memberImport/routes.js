import { buffer } from 'node:stream/consumers';
import { IMPORT_SIZE_MESSAGE } from '@intray/rules/org/importColumns.js';
import { MAX_IMPORT_BYTES } from '@intray/rules/org/limits.js';
import { importQuerySchema } from '@intray/rules/org/schemas.js';
import { readUpload } from '../../../lib/http/uploads.js';
import { importMembers, previewImport } from './importMembers.js';
import { parseInChildProcess } from './parserProcess.js';

const UPLOAD_LIMIT = { maxBytes: MAX_IMPORT_BYTES, tooLargeMessage: IMPORT_SIZE_MESSAGE };

export const importRoutes = [
  {
    method: 'POST',
    url: '/org/import',
    summary: 'Add and update members from a CSV or .xlsx file, all or nothing',
    isUpload: true,
    query: importQuerySchema,
    async handle({ context, member, query, request }) {
      const { content } = await readUpload(request, UPLOAD_LIMIT);
      const table = await parseInChildProcess(await buffer(content));
      return query.preview
        ? previewImport(context, member, table)
        : importMembers(context, member, table, { withFirstPasswords: query.firstPasswords });
    },
  },
];
