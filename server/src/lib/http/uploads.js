import { createFieldError, createInvalidError, createTooLargeError } from '../errors.js';

/**
 * Returns the request's multipart file as `{name, mime, content}`. `content` is an async iterable
 * of Buffers that throws a 413 with `tooLargeMessage` beyond `maxBytes`.
 */
export async function readUpload(request, { maxBytes, tooLargeMessage }) {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => null);
  if (!part) throw createFieldError('file', 'Send the file as the multipart field "file"');

  async function* readContent() {
    try {
      for await (const chunk of part.file) {
        if (part.file.truncated) break;
        yield chunk;
      }
    } catch {
      throw createInvalidError('The upload was interrupted');
    }
    if (part.file.truncated) throw createTooLargeError(tooLargeMessage);
  }

  // React Native percent-encodes file names, so the app sends the real one in a field first.
  const nameField = part.fields.name?.value;
  const name = typeof nameField === 'string' ? nameField : part.filename;
  return { name, mime: part.mimetype, content: readContent() };
}
