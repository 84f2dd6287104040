import { useMailActions } from '../../../hooks/mail/useMailActions';
import { useMarkAsRead } from '../../../hooks/mail/useMarkAsRead';
import { usePagedList } from '../../../hooks/usePagedList';
import { createConversationRow } from '../../../store/mail/mailboxRows';
import { conversationStore } from '../../../store/mail/mailboxStore';
import LoadPlaceholder from '../../common/LoadPlaceholder';
import RefreshFailureStrip from '../../common/RefreshFailureStrip';
import Screen from '../../common/Screen';
import ScrollBody from '../../common/ScrollBody';
import ConversationHeading from './ConversationHeading';
import ConversationMails from './ConversationMails';
import ConversationToolbar from './ConversationToolbar';
import FolderNotice from './FolderNotice';
import ReplyBar from './ReplyBar';

// The conversation is empty for someone who may read a mail but has no copy, such as its approver.
const NOT_IN_MAILBOX_ERROR = { status: 404 };

/** The conversation of the mail `mailId`, as a full screen or as the pane of a SplitView. */
const ConversationView = ({ mailId, onClose }) => {
  const conversation = usePagedList(conversationStore, { id: mailId });
  const openedMail = conversation.items.find((mail) => mail.id === mailId);
  if (openedMail) {
    return (
      <LoadedConversation conversation={conversation} openedMail={openedMail} onClose={onClose} />
    );
  }
  return (
    <Screen title="Mail">
      <LoadPlaceholder
        error={conversation.data ? NOT_IN_MAILBOX_ERROR : conversation.error}
        onRetry={conversation.refresh}
      />
    </Screen>
  );
};

const LoadedConversation = ({ conversation, openedMail, onClose }) => {
  const row = createConversationRow(conversation.items, openedMail.folder);
  const [runAction, moveSheet] = useMailActions((action) => {
    if (!action.keepsConversationOpen) onClose();
  });
  const runConversationAction = (action) => runAction(action, [row]);
  useMarkAsRead(conversation.items);

  return (
    <Screen
      title="Mail"
      actions={<ConversationToolbar row={row} onAction={runConversationAction} />}
    >
      <RefreshFailureStrip source={conversation} />
      <ScrollBody onRefresh={conversation.refresh}>
        <ConversationHeading mail={openedMail} row={row} />
        <FolderNotice mail={openedMail} onAction={runConversationAction} />
        <ConversationMails
          conversation={conversation}
          openedMailId={openedMail.id}
          onAction={runConversationAction}
        />
      </ScrollBody>
      <ReplyBar mails={conversation.items} />
      {moveSheet}
    </Screen>
  );
};

export default ConversationView;
