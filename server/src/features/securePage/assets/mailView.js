import { downloadFile } from './api.js';
import {
  createElement,
  createFileItem,
  formatInstant,
  getElement,
  runAction,
  setText,
  showView,
} from './dom.js';

// The capture group makes `split` return the addresses, at the odd indexes.
const WEB_ADDRESS_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

export function showMail(mail) {
  const formatNames = (addresses) =>
    addresses.map((address) => mail.names[address] ?? address).join(', ');
  const headerLines = [
    formatInstant(mail.sentAt),
    mail.to.length > 0 && `To: ${formatNames(mail.to)}`,
    mail.cc.length > 0 && `Cc: ${formatNames(mail.cc)}`,
  ];

  showView('mail-view');
  setText('subject', mail.subject || '(no subject)');
  setText('recipients', headerLines.filter(Boolean).join('\n'));
  setText(
    'expiry',
    mail.expiresAt ? `This link works until ${formatInstant(mail.expiresAt)}.` : '',
  );
  if (mail.html) showFormattedBody(mail.html);
  else getElement('body').replaceChildren(...createLinkedText(mail.body));
  getElement('files').replaceChildren(...mail.attachments.map(createDownloadItem));
  getElement('replies').replaceChildren();
  mail.replies.forEach(appendReply);
}

export function appendReply({ body, attachments, sentAt }) {
  const card = createElement(
    'article',
    { className: 'card' },
    createElement('p', { className: 'secondary' }, `You replied on ${formatInstant(sentAt)}`),
    createElement('p', { className: 'message', textContent: body }),
    ...attachments.map(({ name }) =>
      createElement('p', { className: 'secondary' }, `Attached: ${name}`),
    ),
  );
  getElement('replies').append(card);
}

const createLinkedText = (text) =>
  text
    .split(WEB_ADDRESS_PATTERN)
    .map((part, index) =>
      index % 2 === 1
        ? createElement('a', { href: part, target: '_blank', rel: 'noreferrer' }, part)
        : part,
    );

function showFormattedBody(html) {
  const frame = getElement('formatted-body');
  frame.onload = () => {
    const content = frame.contentDocument.documentElement;
    // The content's height changes with the window's width, as when a phone is rotated.
    new ResizeObserver(() => {
      frame.style.height = `${Math.ceil(content.getBoundingClientRect().height)}px`;
    }).observe(content);
  };
  Object.assign(frame, { hidden: false, srcdoc: html });
}

const createDownloadItem = (file) =>
  createFileItem(file, 'Download', (button) => runAction(button, () => saveFile(file)));

async function saveFile({ id, name }) {
  // A neutral type, so that no browser renders the file under this page's origin.
  const blob = new Blob([await downloadFile(id)], { type: 'application/octet-stream' });
  createElement('a', { href: URL.createObjectURL(blob), download: name }).click();
}
