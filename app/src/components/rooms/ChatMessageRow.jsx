import { format, isSameDay, isSameMinute } from 'date-fns';
import { memo } from 'react';
import { View } from 'react-native';
import { retryQueuedEntry } from '../../services/sendQueue';
import { useDirectory } from '../../store/directoryStore';
import { discardQueuedMessage } from '../../store/rooms/messageQueue';
import { useCurrentMember } from '../../store/sessionStore';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import { formatDayHeading } from '../../utils/format';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import StatePill from '../common/StatePill';
import ChatMessageContent from './ChatMessageContent';

/** A run of messages from one sender shows the name once, and the time once per minute. */
const ChatMessageRow = ({ message, previousMessage, nextMessage, isTarget }) => {
  const sender = useDirectory().getMember(message.senderId);
  const isMine = useCurrentMember().id === message.senderId;
  const startsDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
  const startsRun = startsDay || previousMessage.senderId !== message.senderId;
  const showsSender = !isMine && (startsRun || isTarget);

  return (
    <View className={startsRun ? 'pt-2' : ''}>
      {startsDay ? (
        <View className="items-center pb-3 pt-1">
          <StatePill label={formatDayHeading(message.sentAt)} />
        </View>
      ) : null}
      <View
        className={`flex-row gap-2 px-4 py-0.5 ${isTarget ? PILL_TONE_CLASSES.brand.surface : ''}`}
      >
        <View className="w-8">
          {showsSender ? <Avatar name={sender.name} size="small" /> : null}
        </View>
        <View className="flex-1 gap-1">
          {showsSender ? (
            <AppText variant="meta" tone="label" numberOfLines={1}>
              {sender.name}
            </AppText>
          ) : null}
          <View className={`items-end gap-1.5 ${isMine ? 'flex-row-reverse' : 'flex-row'}`}>
            <ChatMessageContent message={message} isMine={isMine} />
            <AppText
              variant="meta"
              tone={isTarget ? 'label' : 'secondary'}
              className={`min-w-9 shrink-0 ${isMine ? 'text-right' : ''}`}
            >
              {getStatusText(message, nextMessage)}
            </AppText>
          </View>
          {message.errorMessage ? <RefusalNotice message={message} /> : null}
        </View>
      </View>
    </View>
  );
};

const RefusalNotice = ({ message }) => (
  <View className="items-end">
    <AppText tone="danger" className="text-right">
      Not sent: {message.errorMessage}
    </AppText>
    <View className="flex-row">
      <AppButton variant="text" label="Delete" onPress={() => discardQueuedMessage(message)} />
      <AppButton
        variant="text"
        label="Retry"
        onPress={() => retryQueuedEntry(message.queueEntryId)}
      />
    </View>
  </View>
);

function getStatusText(message, nextMessage) {
  if (message.errorMessage) return '';
  if (message.queueEntryId) return 'Pending';
  const nextShowsSameTime =
    nextMessage?.senderId === message.senderId &&
    !nextMessage.queueEntryId &&
    isSameMinute(nextMessage.sentAt, message.sentAt);
  return nextShowsSameTime ? '' : format(message.sentAt, 'HH:mm');
}

export default memo(ChatMessageRow);
