import { HTML_ATTRIBUTES } from '@intray/rules/incomingMail/htmlAttributes.js';

// Gmail, Apple Mail, Thunderbird, Yahoo and Proton wrap the history and its "X wrote:" line.
const QUOTE_SELECTOR = `blockquote[type="cite"], blockquote.gmail_quote, .gmail_attr,
  .moz-cite-prefix, .yahoo_quoted, .protonmail_quote`;
const SIGNATURE_SELECTOR = '.gmail_signature, .gmail_signature_prefix, .moz-signature';
// Outlook, Naver and Daum start the history with a separator, and it runs to the end.
const SEPARATOR_PATTERN = /^-{2,} ?(original message|원본 ?(메일|메시지)|元のメッセージ) ?-{2,}/i;
const FROM_LABEL_PATTERN = /^(from|보낸 ?사람|差出人|发件人|von|de) ?[:：]/i;
const OUTLOOK_HEADER_SELECTOR = '#divRplyFwdMsg, div[style*="border-top"]';
const FORWARD_SUBJECT_PATTERN = /^\[?(fwd?|전달|転送|转发|wg|tr) ?[:：\]]/i;

/**
 * Marks the history at the end of a reply. A forwarded message, a quote that is answered below
 * and a mail with nothing but a quote stay unmarked.
 */
export function markQuotedHistory(body, subject) {
  if (FORWARD_SUBJECT_PATTERN.test(subject)) return;
  const quotes = new Set(body.querySelectorAll(QUOTE_SELECTOR));
  const signatures = new Set(body.querySelectorAll(SIGNATURE_SELECTOR));

  // Returns the outermost quotes, and the text nodes and images outside them, in document order.
  function listContentNodes(node) {
    if (signatures.has(node) || node.localName === 'style') return [];
    if (quotes.has(node) || node.localName === 'img' || node.nodeValue?.trim()) return [node];
    return [...node.childNodes].flatMap(listContentNodes);
  }

  const nodes = listContentNodes(body);
  const newNodes = nodes.filter((node) => !quotes.has(node));
  const separator = newNodes.map(findSeparator).find(Boolean);
  if (separator && !separator.contains(newNodes[0])) {
    listNodesFrom(separator, body).forEach(markNode);
  } else if (newNodes.length > 0) {
    nodes.slice(nodes.indexOf(newNodes.at(-1)) + 1).forEach(markNode);
  }
}

function findSeparator(node) {
  const text = node.textContent.trim();
  if (SEPARATOR_PATTERN.test(text)) return node;
  // Outlook splits "From:" over several nodes where the font changes.
  const label = node.parentElement.closest('b')?.textContent.trim() ?? text;
  return FROM_LABEL_PATTERN.test(label) && node.parentElement.closest(OUTLOOK_HEADER_SELECTOR);
}

function listNodesFrom(firstNode, body) {
  const nodes = [firstNode];
  for (let ancestor = firstNode; ancestor !== body; ancestor = ancestor.parentNode) {
    for (let node = ancestor.nextSibling; node; node = node.nextSibling) nodes.push(node);
  }
  return nodes;
}

function markNode(node) {
  const element = node.nodeType === node.ELEMENT_NODE ? node : wrapInSpan(node);
  element.setAttribute(HTML_ATTRIBUTES.quoted, '');
}

function wrapInSpan(node) {
  const span = node.ownerDocument.createElement('span');
  node.replaceWith(span);
  span.append(node);
  return span;
}
