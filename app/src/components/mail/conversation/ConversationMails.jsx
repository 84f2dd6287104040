import { formatCount } from '@intray/rules/text.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useUnlockedMails } from '../../../hooks/mail/useUnlockedMails';
import AppButton from '../../common/AppButton';
import MailCard from './MailCard';

// More collapsed mails above the first expanded one would push it off the screen.
const MAX_LEADING_COLLAPSED_COUNT = 2;

/** Lists the mails of `conversation`, oldest first. */
const ConversationMails = ({ conversation, openedMailId, onAction }) => {
  const mails = [...conversation.items].reverse();
  const unlockedMails = useUnlockedMails();
  const startsExpanded = (mail) =>
    mail.id === openedMailId || mail === conversation.items[0] || !mail.readAt;

  const [firstShownId, setFirstShownId] = useState(
    () => mails[mails.findIndex(startsExpanded) - MAX_LEADING_COLLAPSED_COUNT]?.id,
  );
  const firstShownIndex = mails.findIndex((mail) => mail.id === firstShownId);
  const hiddenCount = Math.max(0, firstShownIndex);

  function showEarlierMails() {
    setFirstShownId(undefined);
    if (hiddenCount === 0) conversation.loadNextPage();
  }

  return (
    <View className="gap-3">
      {hiddenCount > 0 || conversation.hasNextPage ? (
        <AppButton
          variant="outline"
          icon="unfold-more-horizontal"
          label={getEarlierMailLabel(hiddenCount, conversation.nextPageStatus)}
          isLoading={conversation.nextPageStatus === 'loading'}
          onPress={showEarlierMails}
        />
      ) : null}
      {mails.slice(hiddenCount).map((mail) => (
        <MailCard
          key={mail.id}
          mail={mail}
          startsExpanded={startsExpanded(mail)}
          isCollapsible={mails.length > 1}
          unlockedMails={unlockedMails}
          onAction={onAction}
        />
      ))}
    </View>
  );
};

function getEarlierMailLabel(hiddenCount, nextPageStatus) {
  if (hiddenCount > 0) return `Show ${formatCount(hiddenCount, 'earlier mail')}`;
  return nextPageStatus === 'failed' ? 'Could not load earlier mail. Retry' : 'Show earlier mail';
}

export default ConversationMails;
