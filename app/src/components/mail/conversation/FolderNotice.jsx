import { canBlockSender } from '../../../hooks/mail/useBlockSender';
import { useAction } from '../../../hooks/useAction';
import { usePagedList } from '../../../hooks/usePagedList';
import {
  blockedSenderStore,
  blockSender,
  unblockSender,
} from '../../../store/mail/mailboxSettingsStore';
import NoticeStrip from '../../common/NoticeStrip';
import { NOT_JUNK, RESTORE } from '../mailActions';

/** Offers the ways out of Trash and Junk. */
const FolderNotice = ({ mail, onAction }) => {
  const toStripAction = (action) => ({ label: action.label, onPress: () => onAction(action) });
  if (mail.folder === 'trash') {
    return (
      <NoticeStrip
        icon="delete-outline"
        tone="secondary"
        message="This mail is in Trash"
        actions={[toStripAction(RESTORE)]}
      />
    );
  }
  if (mail.folder !== 'junk') return null;
  return (
    <>
      <NoticeStrip
        icon="alert-octagon"
        message="This mail is in Junk. Be careful with its links and files."
        actions={[toStripAction(NOT_JUNK)]}
      />
      {canBlockSender(mail) ? <SenderBlockNotice address={mail.from.address} /> : null}
    </>
  );
};

const SenderBlockNotice = ({ address }) => {
  const block = usePagedList(blockedSenderStore).items.find((item) => item.address === address);
  const [toggleBlock] = useAction(() => (block ? unblockSender(block.id) : blockSender(address)));
  return (
    <NoticeStrip
      icon="account-cancel-outline"
      tone="secondary"
      message={`New mail from this sender goes to ${block ? 'Junk' : 'your Inbox'}`}
      actions={[{ label: block ? 'Unblock' : 'Block sender', onPress: toggleBlock }]}
    />
  );
};

export default FolderNotice;
