import {
  MAX_HTML_DEPTH,
  MAX_HTML_ELEMENT_COUNT,
  MAX_HTML_LENGTH,
} from '@intray/rules/incomingMail/limits.js';
import { compile } from 'html-to-text';
import { Parser } from 'htmlparser2';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const LINE_OPTIONS = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const LINE_END_TAG_PATTERN = /<(br|\/(p|div|tr|li|h\d))\b[^<>]*>/gi;
const CONTENT_TAG_PATTERN = /<\/?(?!(?:script|style|title)[\s>])[a-z][^<>]*>/gi;

const convert = compile({
  wordwrap: false,
  // A message with several HTML parts has several bodies, and text between them.
  baseElements: { selectors: [] },
  limits: { maxDepth: MAX_HTML_DEPTH + 1 },
  formatters: { tableCell: formatTableCell },
  selectors: [
    ...['img', 'script', 'style', 'title'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
    ...['table', 'tr'].map((selector) => ({ selector, format: 'block', options: LINE_OPTIONS })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'tableCell' })),
    { selector: 'a', format: 'inline' },
    {
      selector: 'a[href^="http" i]',
      format: 'anchor',
      options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['<', '>'] },
    },
  ],
});

export const convertHtmlToText = (html) => convert(html).trim();

/** Reports whether `html` is small and shallow enough to sanitize. Stops at the first excess. */
export function isWithinHtmlLimits(html) {
  if (html.length > MAX_HTML_LENGTH) return false;
  let depth = 0;
  let elementCount = 0;
  let isWithinLimits = true;

  function countElement() {
    elementCount += 1;
    if (depth <= MAX_HTML_DEPTH && elementCount <= MAX_HTML_ELEMENT_COUNT) return;
    isWithinLimits = false;
    parser.pause();
  }

  const parser = new Parser({
    oncomment: countElement,
    onopentagname() {
      depth += 1;
      countElement();
    },
    onclosetag() {
      depth -= 1;
    },
  });
  parser.end(html);
  return isWithinLimits;
}

/** Removes the nesting of `html` that exceeds the limits, so that its text can still be extracted. */
export function flattenHtml(html) {
  const flatHtml = html.replace(LINE_END_TAG_PATTERN, '\n').replace(CONTENT_TAG_PATTERN, ' ');
  return `<pre>${flatHtml.replace(/ {2,}/g, ' ').slice(0, MAX_HTML_LENGTH)}</pre>`;
}

function formatTableCell(element, walkChildren, builder) {
  walkChildren(element.children, builder);
  builder.addInline(' ');
}
