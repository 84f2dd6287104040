import { useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useMarkRoomRead } from '../../hooks/rooms/useMarkRoomRead';
import { useMessageHistory } from '../../hooks/rooms/useMessageHistory';
import { useQueuedMessages } from '../../store/rooms/messageQueue';
import { getNewestSequence } from '../../utils/messageHistory';
import EmptyNotice from '../common/EmptyNotice';
import LoadPlaceholder from '../common/LoadPlaceholder';
import NoticeStrip from '../common/NoticeStrip';
import RefreshFailureStrip from '../common/RefreshFailureStrip';
import ChatComposer from './ChatComposer';
import ChatMessageList from './ChatMessageList';

/** A room's messages and composer. With `messageId` it opens at that message. */
const RoomChat = ({ room, messageId, onShowLatest }) => {
  const listRef = useRef(null);
  const history = useMessageHistory(room.id, messageId);
  const queuedMessages = useQueuedMessages(room.id);
  const sentMessages = history.data?.messages;
  const isInPast = Boolean(messageId) && history.newerPage.exists;
  const messages = useMemo(
    () => (isInPast ? sentMessages : appendQueuedMessages(sentMessages ?? [], queuedMessages)),
    [isInPast, sentMessages, queuedMessages],
  );
  useMarkRoomRead(room.id, history.data && getNewestSequence(history.data));

  function showLatest() {
    if (isInPast) onShowLatest();
    else listRef.current?.pinToEnd();
  }

  const isLoading = !history.data && !history.error;
  const hasOnlyQueuedMessages = !isLoading && !history.data && messages.length > 0;
  return (
    <>
      <View className="w-full max-w-3xl flex-1 self-center">
        <RefreshFailureStrip source={history} />
        {hasOnlyQueuedMessages ? <MissingHistoryStrip onRetry={history.refresh} /> : null}
        {isLoading || messages.length === 0 ? (
          <ChatPlaceholder history={history} />
        ) : (
          <ChatMessageList
            key={history.data?.key}
            ref={listRef}
            messages={messages}
            history={history}
            targetId={messageId}
            isInPast={isInPast}
            onShowLatest={showLatest}
          />
        )}
      </View>
      <ChatComposer room={room} onQueued={showLatest} />
    </>
  );
};

const MissingHistoryStrip = ({ onRetry }) => (
  <View className="px-4 py-2">
    <NoticeStrip
      tone="secondary"
      icon="cloud-off-outline"
      message="Earlier messages are not saved on this device."
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  </View>
);

const ChatPlaceholder = ({ history }) => (
  <ScrollView>
    {history.data ? (
      <EmptyNotice
        icon="message-text-outline"
        title="No messages yet"
        message="Write the first one below. Type @ to bring someone in."
      />
    ) : (
      <LoadPlaceholder error={history.error} onRetry={history.refresh} />
    )}
  </ScrollView>
);

// message.new can arrive before the acknowledgement that removes a message from the queue.
function appendQueuedMessages(sentMessages, queuedMessages) {
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  return [...sentMessages, ...queuedMessages.filter(({ id }) => !sentIds.has(id))];
}

export default RoomChat;
