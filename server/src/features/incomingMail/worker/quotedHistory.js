import { HTML_ATTRIBUTES } from '@intray/rules/incomingMail/htmlAttributes.js';
import { FROM_HEADER_PATTERN, SEPARATOR_PATTERN } from '@intray/rules/mail/quoting.js';
import { FORWARD_PATTERN } from '@intray/rules/mail/replies.js';

// Gmail, Thunderbird, Yahoo and Proton wrap the history and its "X wrote:" line.
const QUOTE_CLASS_PATTERN = /\b(gmail_attr|moz-cite-prefix|yahoo_quoted|protonmail_quote)\b/;
const SIGNATURE_CLASS_PATTERN = /\b(gmail_signature|moz-signature)/;

/**
 * Marks the history at the end of a reply. A forwarded message, a quote that is answered below
 * and a mail with nothing but a quote stay unmarked.
 */
export function markQuotedHistory(body, subject) {
  if (FORWARD_PATTERN.test(subject)) return;
  const nodes = listContentNodes(body);
  const newNodes = nodes.filter((node) => !isQuote(node));
  const separator = newNodes.map(findSeparator).find(Boolean);

  if (separator && !separator.contains(newNodes[0])) {
    const marker = body.ownerDocument.createElement('span');
    marker.setAttribute(HTML_ATTRIBUTES.quoted, 'to-end');
    separator.before(marker);
  } else if (newNodes.length > 0) {
    const trailingQuotes = nodes.slice(nodes.indexOf(newNodes.at(-1)) + 1);
    for (const quote of trailingQuotes) quote.setAttribute(HTML_ATTRIBUTES.quoted, '');
  }
}

// Returns the outermost quotes, and the text nodes and images outside them, in document order.
function listContentNodes(node, nodes = []) {
  if (isQuote(node) || node.localName === 'img' || node.nodeValue?.trim()) {
    nodes.push(node);
  } else if (node.localName !== 'style' && !SIGNATURE_CLASS_PATTERN.test(node.className)) {
    for (let child = node.firstChild; child; child = child.nextSibling)
      listContentNodes(child, nodes);
  }
  return nodes;
}

function isQuote(node) {
  if (node.localName !== 'blockquote') return QUOTE_CLASS_PATTERN.test(node.className);
  return node.getAttribute('type') === 'cite' || node.className.includes('_quote');
}

// Outlook, Naver and Daum start the history with a separator, and it runs to the end.
function findSeparator(node) {
  const text = node.textContent.trim();
  if (SEPARATOR_PATTERN.test(text)) return node;
  const headerBlock = findAncestor(node, isOutlookHeaderBlock);
  if (!headerBlock) return null;
  // Outlook splits its bold "From:" over several nodes where the font changes.
  const label = findAncestor(node, (element) => element.localName === 'b') ?? node;
  return FROM_HEADER_PATTERN.test(label.textContent.trim()) ? headerBlock : null;
}

const isOutlookHeaderBlock = (element) =>
  element.localName === 'div' &&
  (element.id.endsWith('divRplyFwdMsg') || element.getAttribute('style')?.includes('border-top'));

function findAncestor(node, isMatch) {
  let element = node.parentElement;
  while (element && !isMatch(element)) element = element.parentElement;
  return element;
}
