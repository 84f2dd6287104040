import { randomUUID } from 'node:crypto';
import { getAddressDomain } from '@intray/rules/addresses.js';
import { MAX_MESSAGE_ID_LENGTH, MAX_REFERENCE_COUNT } from '@intray/rules/mail/limits.js';
import { sliceText } from '@intray/rules/text.js';

export const createMessageId = (address) => `<${randomUUID()}@${getAddressDomain(address)}>`;

/** Returns the first Message-ID in `text`, in angle brackets, or null if there is none. */
export function normalizeMessageId(text) {
  if (!text) return null;
  const header = sliceText(text, MAX_MESSAGE_ID_LENGTH);
  const bareId = (/<([^<>]+)>/.exec(header)?.[1] ?? header).replace(/[<>\s\p{Cc}]/gu, '');
  return bareId ? `<${bareId}>` : null;
}

/** Returns a References list of bounded length: the first of `messageIds` and the latest ones. */
export function limitReferences(messageIds) {
  const [firstId, ...laterIds] = new Set(messageIds.filter(Boolean));
  return firstId ? [firstId, ...laterIds.slice(1 - MAX_REFERENCE_COUNT)] : [];
}
