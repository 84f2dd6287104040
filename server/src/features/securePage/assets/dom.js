const KILOBYTE = 1024;

export const RULES = JSON.parse(document.body.dataset.rules);

export const getElement = (id) => document.getElementById(id);

export function setText(id, text) {
  getElement(id).textContent = text;
}

/** Strings among `children` become text nodes, never markup. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows one of the page's three views. */
export function showView(visibleId) {
  for (const id of ['unlock-form', 'closed-view', 'mail-view'])
    getElement(id).hidden = id !== visibleId;
}

/** Shows `text` in the card that holds `element`. */
export function showNotice(element, text, isSuccess = false) {
  const notice = element.closest('.card').querySelector('.notice');
  notice.textContent = text;
  notice.classList.toggle('success', isSuccess);
}

/** Runs `action` with `button` disabled, and shows the text that it returns or the error. */
export async function runAction(button, action) {
  button.disabled = true;
  showNotice(button, '');
  try {
    showNotice(button, await action(), true);
  } catch (error) {
    // The mail view is only hidden, so a reply that was being typed is there after the next unlock.
    const isLocked = error.code === 'unlock_required';
    if (isLocked) showView('unlock-form');
    showNotice(isLocked ? getElement('unlock') : button, error.message);
  }
  button.disabled = false;
}

export function createFileItem({ name, sizeBytes }, buttonLabel, onClick) {
  const size = createElement('span', { className: 'secondary' }, formatByteCount(sizeBytes));
  const button = createElement(
    'button',
    {
      type: 'button',
      className: 'text',
      ariaLabel: `${buttonLabel} ${name}`,
      onclick: () => onClick(button),
    },
    buttonLabel,
  );
  return createElement('li', {}, createElement('span', {}, name), size, button);
}

export const formatInstant = (instant) =>
  new Date(instant).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' });

function formatByteCount(byteCount) {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < KILOBYTE ? `${kilobytes} KB` : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}
