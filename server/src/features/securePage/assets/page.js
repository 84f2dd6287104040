import { getLinkInfo, requestExtension, requestPassword, unlockMail } from './api.js';
import {
  formatInstant,
  getElement,
  RULES,
  runAction,
  setText,
  showNotice,
  showView,
} from './dom.js';
import { showMail } from './mailView.js';
import { setUpReplyForm } from './replyForm.js';

const INVALID_LINK_MESSAGE =
  'This link is not valid. Open the whole link from the notice that you received.';

addEventListener('hashchange', () => location.reload());
setUpUnlockForm();
setUpReplyForm();
setUpRequestButton('request-password', requestPassword);
setUpRequestButton('request-renewal', requestExtension);
setUpRequestButton('request-extension', requestExtension);
getLinkInfo().then(showLink, (error) =>
  setText('page-status', [400, 404].includes(error.status) ? INVALID_LINK_MESSAGE : error.message),
);

function showLink({ access, from, companyName, address, hint, lockedUntil }) {
  setText('sender', `From ${from.name} at ${companyName}\nfor ${address}`);
  if (access !== 'active') {
    setText('closed-reason', RULES.ACCESS_MESSAGES[access]);
    setText('closed-advice', `${from.name} (${from.address}) can give you access again.`);
    getElement('request-renewal').hidden = access !== 'expired';
    return showView('closed-view');
  }
  setText('hint', hint ? `Hint: ${hint}` : `${from.name} gives you the password separately.`);
  if (lockedUntil) {
    showNotice(
      getElement('unlock'),
      `Locked after too many attempts, until ${formatInstant(lockedUntil)}.`,
    );
  }
  showView('unlock-form');
  getElement('password').focus();
}

function setUpUnlockForm() {
  const input = getElement('password');
  getElement('reveal-password').onclick = () => {
    input.type = input.type === 'password' ? 'text' : 'password';
    setText('reveal-password', input.type === 'password' ? 'Show' : 'Hide');
  };
  getElement('unlock-form').onsubmit = (event) => {
    event.preventDefault();
    runAction(getElement('unlock'), async () => {
      showMail(await unlockMail(input.value));
      input.value = '';
    });
  };
}

function setUpRequestButton(id, sendRequest) {
  getElement(id).onclick = () =>
    runAction(getElement(id), async () => {
      await sendRequest();
      return 'The sender has been asked.';
    });
}
