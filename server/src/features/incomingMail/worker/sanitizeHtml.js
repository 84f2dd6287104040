import { unescape as decodePercentEscapes } from 'node:querystring';
import { HTML_ATTRIBUTES } from '@intray/rules/incomingMail/htmlAttributes.js';
import createPurifier from 'dompurify';
import { JSDOM, VirtualConsole } from 'jsdom';
import { toStorableText } from '../../../lib/validation.js';
import { markQuotedHistory } from './quotedHistory.js';
import { sanitizeCss } from './sanitizeCss.js';

const LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const REMOTE_URL_PATTERN = /^(https?:)?\/\//i;
const CONTENT_ID_PATTERN = /^cid:/i;

const toList = (words) => words.split(/\s+/);

const PURIFIER_OPTIONS = {
  ALLOWED_TAGS: toList(`a abbr address article aside b bdi big blockquote br caption center cite
    code col colgroup dd del div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header hr
    i img ins kbd li mark ol p pre q rp rt ruby s section small span strike strong style sub sup
    table tbody td tfoot th thead tr tt u ul wbr`),
  ALLOWED_ATTR: toList(`align alt bgcolor border cellpadding cellspacing class color colspan dir
    face height hidden href id lang nowrap role rowspan size span src start style title type
    valign width`),
  ALLOW_DATA_ATTR: false,
  WHOLE_DOCUMENT: true,
  RETURN_DOM: true,
};

// jsdom's default console would print the style sheets that it cannot parse.
const { window } = new JSDOM('', { virtualConsole: new VirtualConsole() });
const purifier = createPurifier(window);

// CSS is rewritten in hooks, so that DOMPurify's own checks see the final text.
purifier.addHook('beforeSanitizeElements', (node) => {
  if (node.localName === 'style') node.textContent = sanitizeCss(node.textContent, 'stylesheet');
});
purifier.addHook('uponSanitizeAttribute', (node, attribute) => {
  if (attribute.attrName !== 'style') return;
  attribute.attrValue = sanitizeCss(attribute.attrValue, 'declarationList');
});

/**
 * Returns `html` as a fragment that runs nothing and loads nothing: no element keeps a `src`.
 * Images and quoted history are marked with HTML_ATTRIBUTES. `files` are `{id, contentId}`.
 */
export function sanitizeHtml({ html, files, subject }) {
  const root = purifier.sanitize(html, PURIFIER_OPTIONS);
  const { head, body } = root.ownerDocument;
  // No CSS selectors here or below: jsdom's selector engine keeps each document alive permanently.
  const walker = root.ownerDocument.createTreeWalker(body, window.NodeFilter.SHOW_ELEMENT);
  for (let element = body; element; element = walker.nextNode()) {
    if (element.localName === 'img') markImageSource(element, files);
    if (!LINK_PATTERN.test(element.getAttribute('href'))) element.removeAttribute('href');
    element.removeAttribute('src');
  }
  markQuotedHistory(body, subject);
  return toStorableText(head.innerHTML.trim() + serializeAsDiv(body));
}

function markImageSource(image, files) {
  const source = image.getAttribute('src') ?? '';
  if (REMOTE_URL_PATTERN.test(source)) {
    // The app loads nothing over plain HTTP.
    image.setAttribute(HTML_ATTRIBUTES.remoteUrl, source.replace(REMOTE_URL_PATTERN, 'https://'));
    return;
  }
  const contentId = decodePercentEscapes(source.replace(CONTENT_ID_PATTERN, ''));
  const file = contentId && files.find((candidate) => candidate.contentId === contentId);
  if (file) image.setAttribute(HTML_ATTRIBUTES.fileId, file.id);
}

function serializeAsDiv(body) {
  if (body.bgColor) body.style.backgroundColor ||= body.bgColor;
  return body.outerHTML.replace(/^<body/, '<div').replace(/<\/body>$/, '</div>');
}
