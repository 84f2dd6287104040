import MailApprovalScreen from '../../../screens/mail/MailApprovalScreen';
import MailboxScreen from '../../../screens/mail/MailboxScreen';
import MailComposeScreen from '../../../screens/mail/MailComposeScreen';
import MailSettingsScreen from '../../../screens/mail/MailSettingsScreen';
import MailThreadScreen from '../../../screens/mail/MailThreadScreen';

export const mailStack = {
  tabScreens: { Mailbox: MailboxScreen },
  screens: {
    MailThread: MailThreadScreen,
    MailCompose: MailComposeScreen,
    MailApproval: MailApprovalScreen,
    MailSettings: MailSettingsScreen,
  },
};
