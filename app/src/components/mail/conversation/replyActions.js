import { listRecipients } from '@intray/rules/mail/recipients.js';
import { getReplyAllRecipients, getReplyRecipients } from '@intray/rules/mail/replies.js';
import { openScreen } from '../../../services/navigation';
import { mailStore, omitSecureContent } from '../../../store/mail/mailStore';

/** Returns `{label, icon, onPress}` for each way in which `member` can answer the released `mail`. */
export function listReplyActions(mail, member) {
  if (mail.access === 'revoked') return [];
  const replyAddresses = listRecipients(getReplyRecipients(mail, member));
  const hasOtherRecipients = listRecipients(getReplyAllRecipients(mail, member)).some(
    (address) => !replyAddresses.includes(address),
  );
  const createAction = (mode, label, icon) => ({
    label,
    icon,
    onPress: () => openComposer(mail, mode),
  });
  return [
    createAction('reply', 'Reply', 'reply-outline'),
    hasOtherRecipients && createAction('replyAll', 'Reply all', 'reply-all-outline'),
    !mail.secure && createAction('forward', 'Forward', 'share-outline'),
  ].filter(Boolean);
}

// The composer reads its source from mailStore, which offline has only what is put there.
function openComposer(mail, mode) {
  mailStore.setData(mail.id, omitSecureContent(mail));
  openScreen('MailCompose', { sourceId: mail.id, mode });
}
