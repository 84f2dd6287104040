import MailApprovalScreen from '../../../screens/mailSending/MailApprovalScreen';
import MailComposeScreen from '../../../screens/mailSending/MailComposeScreen';

export const mailSendingStack = {
  screens: { MailCompose: MailComposeScreen, MailApproval: MailApprovalScreen },
};
