import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_CONTAINER_BYTES } from '@intray/rules/incomingMail/limits.js';
import pLimit from 'p-limit';
import { readFileBytes, storeExtractedFiles } from './partFiles.js';
import { splitMessage } from './splitMessage.js';

const SIGNED_FORMAT = { name: 'smime.p7m', mimeSuffix: 'pkcs7-mime', task: 'extractSignedContent' };
const TNEF_FORMAT = { name: 'winmail.dat', mimeSuffix: 'ms-tnef', task: 'extractTnefFiles' };
const CHUNK_BYTES = 64 * 1024;

// A container is held in memory whole, so a process opens one at a time.
const limitConcurrency = pLimit(1);

/** Returns the result of `splitMessage` for the message inside an opaque signature, or null. */
export const splitSignedContent = (context, files, storePart) =>
  openContainer(context, files, SIGNED_FORMAT, (bytes) =>
    splitMessage(readChunks(bytes), storePart),
  );

/** Stores and returns the files inside the winmail.dat among `files`. */
export async function storeTnefFiles(context, companyId, files) {
  const storeParts = (parts) => storeExtractedFiles(context, companyId, parts);
  return (await openContainer(context, files, TNEF_FORMAT, storeParts)) ?? [];
}

// A container that cannot be opened loses nothing, since it stays among the mail's files.
function openContainer(context, files, format, consumeContent) {
  const file = files.find(
    ({ name, mime }) => name.toLowerCase() === format.name || mime.endsWith(format.mimeSuffix),
  );
  if (!file || file.sizeBytes > MAX_CONTAINER_BYTES) return null;
  return limitConcurrency(async () => {
    const bytes = await readFileBytes(context, file, MAX_CONTAINER_BYTES);
    const content = await context.workerPool.runTask(format.task, bytes, [bytes.buffer]);
    return content && consumeContent(content);
  });
}

async function* readChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await yieldToEventLoop();
  }
}
