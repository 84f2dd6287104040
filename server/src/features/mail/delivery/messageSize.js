// Base64 writes 57 bytes as a line of 76 characters and a CRLF.
const BASE64_RATIO = 78 / 57;
// Quoted-printable writes a byte as up to three characters, plus soft line breaks.
const MAX_TEXT_RATIO = 3.2;
const PART_HEADER_BYTES = 4096;
const RECIPIENT_HEADER_BYTES = 256;

/** Returns an upper estimate of the size of `mail` as it is encoded for the relay. */
export function estimateMessageBytes(mail, { body, html }, files) {
  const textBytes = Buffer.byteLength(mail.subject + body + (html ?? ''));
  const fileBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const headerBytes =
    (files.length + 1) * PART_HEADER_BYTES +
    (mail.to.length + mail.cc.length) * RECIPIENT_HEADER_BYTES;
  return textBytes * MAX_TEXT_RATIO + fileBytes * BASE64_RATIO + headerBytes;
}
