import { fromBER } from 'asn1js';

const SIGNED_DATA_OID = '1.2.840.113549.1.7.2';
// Streaming encoders split the content into chunks of as little as 1,000 bytes, one node each.
const MAX_NODE_COUNT = 50_000;

const getChildren = (block) => block.valueBlock.value;

/**
 * Returns the MIME message inside an opaque S/MIME signature (RFC 5652 section 5), or null if
 * `bytes` are encrypted. The signature is not verified.
 */
export function extractSignedContent(bytes) {
  const { result } = fromBER(bytes, {
    maxContentLength: bytes.length,
    maxNodes: MAX_NODE_COUNT,
    parseEmbedded: false,
    copyInput: false,
  });
  const [contentType, content] = getChildren(result);
  if (contentType.getValue() !== SIGNED_DATA_OID) return null;
  const [signedData] = getChildren(content);
  const [, , encapsulatedContentInfo] = getChildren(signedData);
  const [, encapsulatedContent] = getChildren(encapsulatedContentInfo);
  const [octetString] = getChildren(encapsulatedContent);
  return new Uint8Array(octetString.getValue());
}
