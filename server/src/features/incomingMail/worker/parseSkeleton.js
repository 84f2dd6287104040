import { randomUUID } from 'node:crypto';
import { MAX_MIME_PART_COUNT } from '@intray/rules/incomingMail/limits.js';
import { MAX_BODY_LENGTH } from '@intray/rules/limits.js';
import { sliceText } from '@intray/rules/text.js';
import { simpleParser } from 'mailparser';
import { toStorableText } from '../../../lib/validation.js';
import { extractHeaders } from './headers.js';
import { convertHtmlToText, flattenHtml, isWithinHtmlLimits } from './htmlText.js';

const PARSER_OPTIONS = {
  checksumAlgo: false,
  ignoreEmbedded: true,
  keepCidLinks: true,
  keepDeliveryStatus: true,
  skipHtmlToText: true,
  skipTextLinks: true,
};
const DATA_IMAGE_PATTERN = /(?<=src=["'])data:(image\/[\w+.-]{1,30});base64,([\w+/=\s]+)/gi;

/**
 * Parses a result of `splitMessage` into `{headers, text, html, embeddedImages, isComplete}`.
 * `html` is not sanitized yet, and is null if the message has none within the limits.
 */
export async function parseSkeleton({ skeleton, hasHtml, envelopeFrom }) {
  const options = { ...PARSER_OPTIONS, skipTextToHtml: !hasHtml };
  const mail = await simpleParser(Buffer.from(skeleton), options);
  const { html, embeddedImages } = extractEmbeddedImages((mail.html || '').trim());
  const isHtmlUsable = isWithinHtmlLimits(html);
  const htmlText = html && convertHtmlToText(isHtmlUsable ? html : flattenHtml(html));
  const text = toStorableText(chooseText(mail.text ?? '', htmlText)).trimEnd();
  const hasVisibleHtml = htmlText !== '' || /<img\b/i.test(html);

  return {
    headers: extractHeaders(mail, envelopeFrom),
    text: sliceText(text, MAX_BODY_LENGTH),
    html: isHtmlUsable && hasVisibleHtml ? html : null,
    embeddedImages,
    isComplete: isHtmlUsable && text.length <= MAX_BODY_LENGTH,
  };
}

// An image pasted as a data: URL becomes a file like any other inline image.
function extractEmbeddedImages(sourceHtml) {
  const embeddedImages = [];
  const html = sourceHtml.replace(DATA_IMAGE_PATTERN, (_, mime, base64) => {
    if (embeddedImages.length === MAX_MIME_PART_COUNT) return '';
    const contentId = randomUUID();
    embeddedImages.push({ mime, contentId, bytes: Buffer.from(base64, 'base64') });
    return `cid:${contentId}`;
  });
  return { html, embeddedImages };
}

// A text part may be blank, or only a list footer or "View this mail in a browser".
function chooseText(plainText, htmlText) {
  const trimmedText = plainText.trim();
  if (countProseCharacters(trimmedText) * 2 > countProseCharacters(htmlText)) return plainText;
  return htmlText.includes(trimmedText) ? htmlText : `${htmlText}\n\n${trimmedText}`.trim();
}

const countProseCharacters = (text) =>
  text.slice(0, MAX_BODY_LENGTH).replace(/https?:\S+|\s+/g, '').length;
