import contentDisposition from 'content-disposition';

/** Sends `content`, a Buffer or a stream, so that a browser saves it and never runs it. */
export const sendDownload = (reply, { name, mime, content }) =>
  reply
    .type(mime)
    .header('content-disposition', contentDisposition(name, { fallback: toAsciiName(name) }))
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(content);

const toAsciiName = (name) => name.replace(/[^ -~]/g, '_');
