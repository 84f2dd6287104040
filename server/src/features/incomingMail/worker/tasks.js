// The entry point of the worker thread. Buffers cross to and from it as Uint8Arrays.

export { parseDeliveryReport } from './deliveryReport.js';
export { describeInvitation } from './invitation.js';
export { parseSkeleton } from './parseSkeleton.js';
export { extractSignedContent } from './signedData.js';
export { extractTnefFiles } from './tnef.js';

// jsdom takes a second and 50 MB to load, which plain-text mail does not need.
export async function sanitizeHtml(input) {
  const sanitizer = await import('./sanitizeHtml.js');
  return sanitizer.sanitizeHtml(input);
}
