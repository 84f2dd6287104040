import { extname } from 'node:path';
import libmime from 'libmime';
import sql from 'sql-template-tag';
import { FILE_COLUMNS, openFileContent, storeFile } from '../../../common/files/storage.js';

const GENERIC_MIME = 'application/octet-stream';
const DEFAULT_NAMES_BY_MIME = new Map([
  ['application/ms-tnef', 'winmail.dat'],
  ['message/delivery-status', 'Delivery report.txt'],
  ['message/disposition-notification', 'Read receipt.txt'],
  ['message/rfc822', 'Attached message.eml'],
  ['text/calendar', 'Invitation.ics'],
  ['text/rfc822-headers', 'Message headers.txt'],
]);

/** Stores a part of a message as a file of `companyId`. Its name or its type may be missing. */
export async function storePartFile(
  context,
  companyId,
  { name, mime = GENERIC_MIME, contentId, content },
) {
  const defaultName =
    DEFAULT_NAMES_BY_MIME.get(mime) ?? `Attachment.${libmime.detectExtension(mime)}`;
  const file = await storeFile(
    context,
    { id: null, companyId },
    {
      name: name || defaultName,
      mime: mime === GENERIC_MIME && name ? libmime.detectMimeType(extname(name)) : mime,
      content,
    },
  );
  return { ...file, contentId };
}

export const storeOriginalFile = (context, companyId, content) =>
  storePartFile(context, companyId, {
    name: 'Original message.eml',
    mime: 'message/rfc822',
    content,
  });

/** Stores `parts` that are in memory, each with its `bytes`. */
export async function storeExtractedFiles(context, companyId, parts) {
  const files = [];
  for (const { bytes, ...part } of parts) {
    files.push(await storePartFile(context, companyId, { ...part, content: [bytes] }));
  }
  return files;
}

/** Yields the bytes of a file that was just stored and has no readers yet. */
export async function* readFileChunks(context, file) {
  const fileRow = await context.db.queryRow(sql`
    SELECT ${FILE_COLUMNS} FROM files f WHERE f.id = ${file.id}`);
  yield* await openFileContent(context, fileRow);
}

export const readFileText = async (context, file, maxBytes) =>
  new TextDecoder().decode(await readFileBytes(context, file, maxBytes));

export async function readFileBytes(context, file, maxBytes) {
  const bytes = Buffer.alloc(Math.min(file.sizeBytes, maxBytes));
  let offset = 0;
  for await (const chunk of readFileChunks(context, file)) {
    offset += chunk.copy(bytes, offset);
    if (offset === bytes.length) break;
  }
  return bytes;
}
