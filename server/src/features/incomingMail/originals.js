import { createHash } from 'node:crypto';
import { MAX_HEADER_BYTES } from '@intray/rules/incomingMail/limits.js';
import mailsplit from '@zone-eu/mailsplit';
import { readFileChunks, storeOriginalFile } from './parsing/partFiles.js';

// Other headers, such as Received and a spam score, differ between attempts to deliver a message.
const CONTENT_HEADER_PATTERN = /^(message-id|date|from|to|cc|reply-to|subject|content-.*)$/;

/**
 * Encrypts the raw message `content` into a file. Returns `{fileId, headerBytes, fingerprint,
 * openContent}`. `fingerprint` is equal for repeats, and null for a message without a Message-ID.
 */
export async function storeOriginal(context, companyId, content) {
  const headChunks = [];
  const bodyHash = createHash('sha256');
  let sizeBytes = 0;
  let headerBytes;

  function splitHead() {
    const head = Buffer.concat(headChunks);
    const blankLineIndex = head.toString('latin1').search(/\n\r?\n/);
    headerBytes = blankLineIndex === -1 ? head : head.subarray(0, blankLineIndex + 1);
    bodyHash.update(head.subarray(headerBytes.length));
  }

  async function* scanContent() {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      if (headerBytes) bodyHash.update(chunk);
      else headChunks.push(chunk);
      if (!headerBytes && sizeBytes > MAX_HEADER_BYTES) splitHead();
      yield chunk;
    }
    if (!headerBytes) splitHead();
  }

  const file = await storeOriginalFile(context, companyId, scanContent());
  return {
    fileId: file.id,
    headerBytes,
    fingerprint: computeFingerprint(headerBytes, bodyHash.digest()),
    // Most messages are still whole in memory, which saves reading the file back.
    openContent: () => (sizeBytes > MAX_HEADER_BYTES ? readFileChunks(context, file) : headChunks),
  };
}

function computeFingerprint(headerBytes, bodyDigest) {
  const headers = new mailsplit.Headers(headerBytes);
  if (!headers.getFirst('message-id')) return null;
  const contentHeaders = headers.getList().filter(({ key }) => CONTENT_HEADER_PATTERN.test(key));
  return createHash('sha256').update(bodyDigest).update(JSON.stringify(contentHeaders)).digest();
}
