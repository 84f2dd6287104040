import { compose, pipeline } from 'node:stream';
import {
  MAX_ENCODED_HTML_BYTES,
  MAX_ENCODED_TEXT_BYTES,
  MAX_HEADER_BYTES,
  MAX_MIME_PART_COUNT,
  MAX_MIME_STRUCTURE_BYTES,
} from '@intray/rules/incomingMail/limits.js';
import mailsplit from '@zone-eu/mailsplit';

const SPLITTER_OPTIONS = {
  ignoreEmbedded: true,
  maxHeadSize: MAX_HEADER_BYTES,
  maxChildNodes: MAX_MIME_PART_COUNT,
};
const MAX_BYTES_BY_KIND = {
  'text/plain': MAX_ENCODED_TEXT_BYTES,
  'text/html': MAX_ENCODED_HTML_BYTES,
  structure: MAX_MIME_STRUCTURE_BYTES,
};

/**
 * Streams each file of the MIME message `content` to `storePart({name, mime, contentId, content})`.
 * Returns `{files, skeleton, hasHtml, isComplete}`. `skeleton` is the message without the bodies of
 * its files, small enough to parse in memory. `isComplete` is false if anything else was left out.
 */
export async function splitMessage(content, storePart) {
  const splitter = pipeline(content, new mailsplit.Splitter(SPLITTER_OPTIONS), () => {});
  const reader = await createChunkReader(splitter);
  const skeleton = createSkeleton();
  const nodes = [];
  const files = [];

  try {
    while (reader.peekChunk() && !skeleton.isOverLimit('structure')) {
      const chunk = await reader.readChunk();
      if (chunk.type !== 'node') {
        skeleton.addBytes(chunk.value, chunk.type === 'body' ? getMime(chunk.node) : 'structure');
        continue;
      }
      nodes.push(chunk);
      if (getMime(chunk) !== chunk.contentType) chunk.setContentType(getMime(chunk));
      skeleton.addBytes(chunk.getHeaders(), 'structure');
      if (isFileNode(chunk)) files.push(await storePart(toFilePart(chunk, reader)));
    }
    const isComplete = !splitter.errored && skeleton.isComplete() && !hasEmptyMultipart(nodes);
    const hasHtml = nodes.some((node) => node.contentType === 'text/html');
    return { files, skeleton: skeleton.toBuffer(), hasHtml, isComplete };
  } finally {
    splitter.destroy();
  }
}

// The chunks end early, without an error, when the message exceeds one of SPLITTER_OPTIONS.
async function createChunkReader(splitter) {
  const iterator = splitter[Symbol.asyncIterator]();
  let nextChunk;

  async function readChunk() {
    const chunk = nextChunk;
    try {
      nextChunk = (await iterator.next()).value;
    } catch (error) {
      if (error.code !== 'EMAXLEN') throw error;
      nextChunk = undefined;
    }
    return chunk;
  }

  await readChunk();
  return { readChunk, peekChunk: () => nextChunk };
}

function createSkeleton() {
  const buffers = [];
  const remainingBytesByKind = { ...MAX_BYTES_BY_KIND };
  const isOverLimit = (kind) => remainingBytesByKind[kind] < 0;
  return {
    addBytes(bytes, kind) {
      remainingBytesByKind[kind] -= bytes.length;
      if (!isOverLimit(kind)) buffers.push(bytes);
    },
    isOverLimit,
    isComplete: () => !Object.keys(MAX_BYTES_BY_KIND).some(isOverLimit),
    toBuffer: () => Buffer.concat(buffers),
  };
}

// RFC 2045 section 5.2: an invalid Content-Type means plain text.
const getMime = ({ contentType }) =>
  String(contentType).includes('/') ? contentType : 'text/plain';

function isFileNode(node) {
  if (node.multipart) return false;
  const isText = ['text/plain', 'text/html'].includes(getMime(node));
  const isInline = !node.disposition || node.disposition === 'inline';
  // Apple Mail marks attached text files as inline, but it names them.
  return !isText || !isInline || Boolean(node.filename && !node.root);
}

function toFilePart(node, reader) {
  async function* readEncodedBody() {
    while (reader.peekChunk()?.type === 'body') yield (await reader.readChunk()).value;
  }
  // Decoding starts with the first read, so that an error always has a consumer.
  async function* readContent() {
    yield* compose(readEncodedBody(), node.getDecoder());
  }
  return {
    name: node.filename || null,
    mime: getMime(node),
    contentId: node.headers.getFirst('content-id').replace(/^<|>$/g, ''),
    content: readContent(),
  };
}

// A wrong or missing boundary leaves the whole body outside any part.
const hasEmptyMultipart = (nodes) =>
  nodes.some((node, index) => node.multipart && nodes[index + 1]?.parentNode !== node);
