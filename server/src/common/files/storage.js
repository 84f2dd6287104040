import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { compose } from 'node:stream';
import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { MAX_FILE_NAME_LENGTH } from '@intray/rules/limits.js';
import { normalizeUnicode, sliceText } from '@intray/rules/text.js';
import sql, { raw } from 'sql-template-tag';
import { ApiError } from '../../lib/errors.js';
import { sendDownload } from '../../lib/http/downloads.js';
import { toStorableText } from '../../lib/validation.js';

/** The columns of `files f` that make a file row. */
export const FILE_COLUMNS = raw(
  'f.id, f.sealed_name, f.mime, f.size_bytes, f.storage_key, f.cipher_parameters',
);

const MIME_PATTERN = /^[\w.+-]{1,100}\/[\w.+-]{1,150}$/;
// Control characters, path separators, and the direction overrides that disguise an extension.
const UNSAFE_NAME_PATTERN = /[\p{Cc}/\\\u202a-\u202e\u2066-\u2069]/gu;
const MAX_EXTENSION_LENGTH = 16;

/**
 * Encrypts `content`, an iterable or async iterable of Buffers, into the file store and returns
 * `{id, name, mime, sizeBytes}`. `uploader` is a member, or `{id: null, companyId}`.
 * Call it outside any transaction: a file that never gets attached is swept later.
 */
export async function storeFile(context, uploader, { name, mime, content }) {
  const storageKey = randomUUID();
  const file = {
    id: randomUUID(),
    name: sanitizeFileName(name ?? ''),
    mime: MIME_PATTERN.test(mime) ? mime.toLowerCase() : 'application/octet-stream',
  };
  // The row comes first, so that the sweep also finds content whose write a crash interrupted.
  await context.db.execute(sql`
    INSERT INTO files (id, company_id, uploaded_by, sealed_name, mime, storage_key, unattached_since)
    VALUES (${file.id}, ${uploader.companyId}, ${uploader.id}, ${context.keys.sealValue(file.name)},
      ${file.mime}, ${storageKey}, ${context.clock.now()})`);
  const { sizeBytes, cipherParameters } = await writeFileContent(context, storageKey, content);
  await context.db.execute(sql`
    UPDATE files SET size_bytes = ${sizeBytes}, cipher_parameters = ${cipherParameters}
    WHERE id = ${file.id}`);
  return { ...file, sizeBytes };
}

async function writeFileContent(context, storageKey, content) {
  const { cipher, getParameters } = context.keys.createCipher();
  let sizeBytes = 0;

  async function* encryptContent() {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      yield cipher.update(chunk);
    }
    yield cipher.final();
  }
  await context.fileStore.writeFile(storageKey, encryptContent()).catch(throwStorageError);
  return { sizeBytes, cipherParameters: getParameters() };
}

/** Resolves to a stream of the decrypted bytes of `fileRow`. */
export async function openFileContent(context, fileRow) {
  const ciphertext = await context.fileStore.openFile(fileRow.storageKey).catch(throwStorageError);
  return compose(ciphertext, context.keys.createDecipher(fileRow.cipherParameters));
}

/**
 * Sends `fileRow` as a download. There is no Content-Length: the authentication tag is checked
 * after the last byte, and only an unfinished chunked response tells the client that it failed.
 */
export async function sendFile(context, reply, fileRow) {
  const content = await openFileContent(context, fileRow);
  return sendDownload(reply, { ...presentFile(context, fileRow), content });
}

export const presentFile = (context, { id, sealedName, mime, sizeBytes }) => ({
  id,
  name: context.keys.unsealValue(sealedName),
  mime,
  sizeBytes,
});

function sanitizeFileName(originalName) {
  const name = normalizeUnicode(toStorableText(originalName), 'NFC')
    .replace(UNSAFE_NAME_PATTERN, '_')
    .trim();
  if (name.length <= MAX_FILE_NAME_LENGTH) return name || 'file';
  const extension = sliceText(extname(name), MAX_EXTENSION_LENGTH);
  return sliceText(name, MAX_FILE_NAME_LENGTH - extension.length) + extension;
}

function throwStorageError(cause) {
  if (cause instanceof ApiError) throw cause;
  const message = 'The server cannot reach its file storage. Try again shortly.';
  throw new ApiError(503, ERROR_CODES.storageUnavailable, message, { cause });
}
