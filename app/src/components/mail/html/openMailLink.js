import { parseRecipientList } from '@intray/rules/recipientList.js';
import { Linking } from 'react-native';
import { openScreen } from '../../../services/navigation';

const SYSTEM_LINK_PATTERN = /^(https?|tel):/;
const MAILTO_PATTERN = /^mailto:([^?]*)/;

/** Opens a web or phone link with the system, and a mail address in the composer. */
export async function openMailLink(url) {
  const mailtoMatch = MAILTO_PATTERN.exec(url);
  if (mailtoMatch) {
    const { addresses } = parseRecipientList(decodeURIComponent(mailtoMatch[1]));
    openScreen('MailCompose', { to: addresses });
  } else if (SYSTEM_LINK_PATTERN.test(url)) {
    await Linking.openURL(url);
  }
}
