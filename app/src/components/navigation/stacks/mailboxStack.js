import MailboxScreen from '../../../screens/mailbox/MailboxScreen';
import MailSettingsScreen from '../../../screens/mailbox/MailSettingsScreen';
import MailThreadScreen from '../../../screens/mailbox/MailThreadScreen';

export const mailboxStack = {
  tabScreens: { Mailbox: MailboxScreen },
  screens: { MailThread: MailThreadScreen, MailSettings: MailSettingsScreen },
};
