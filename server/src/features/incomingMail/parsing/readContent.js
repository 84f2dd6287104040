import { splitSignedContent, storeTnefFiles } from './containers.js';
import { storeExtractedFiles, storePartFile } from './partFiles.js';
import { splitMessage } from './splitMessage.js';

// Intray does not verify detached signatures, so they would only clutter the list of files.
const SIGNATURE_MIME_PATTERN = /^application\/(x-)?pkcs7-signature$/;

/**
 * Returns `{headers, text, html, files, isComplete}` for `source.original`, including what an
 * S/MIME signature or a winmail.dat wraps. `html` is not sanitized yet.
 */
export async function readContent(context, source) {
  const { companyId, original } = source;
  const storePart = (part) => storePartFile(context, companyId, part);
  const outerParts = await splitMessage(original.openContent(), storePart);
  const outer = await parseParts(context, source, outerParts);

  const hasBody = Boolean(outer.text || outer.html);
  const signedParts = hasBody ? null : await splitSignedContent(context, outer.files, storePart);
  const inner = signedParts && (await parseParts(context, source, signedParts));

  const files = [...outer.files, ...(inner?.files ?? [])].filter(
    (file) => !SIGNATURE_MIME_PATTERN.test(file.mime),
  );
  const tnefFiles = await storeTnefFiles(context, companyId, files);
  return { ...(inner ?? outer), headers: outer.headers, files: [...files, ...tnefFiles] };
}

async function parseParts(context, { companyId, envelopeFrom, original }, parts) {
  const parseSkeleton = (skeleton) =>
    context.workerPool.runTask('parseSkeleton', { skeleton, hasHtml: parts.hasHtml, envelopeFrom });

  const wholeMessage = parts.skeleton.length > 0 ? await parseSkeleton(parts.skeleton) : null;
  const parsed =
    wholeMessage ?? (await parseSkeleton(original.headerBytes)) ?? (await parseSkeleton('\r\n'));
  if (!parsed) throw new Error('The parser worker failed on an empty message');

  const { headers, text, html, embeddedImages } = parsed;
  const files = [
    ...parts.files,
    ...(await storeExtractedFiles(context, companyId, embeddedImages)),
  ];
  const hasContent = Boolean(headers.subject || text || html || files.length > 0);
  const isComplete = wholeMessage !== null && parts.isComplete && parsed.isComplete && hasContent;
  return { headers, text, html, files, isComplete };
}
