import { EMOTICONS } from '@intray/rules/rooms/emoticons.js';
import { createExcerpt } from '@intray/rules/text.js';
import { View } from 'react-native';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { useQueuedMessages } from '../../store/rooms/messageQueue';
import { useCurrentMember } from '../../store/sessionStore';
import { formatListTime } from '../../utils/format';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import StatePill from '../common/StatePill';

const RoomCard = ({ room }) => {
  const { id, name, lastMessage, unreadCount } = room;
  const preview = useMessagePreview(lastMessage);
  const pill = getStatePill(room, useQueuedMessages(id));
  const time = lastMessage ? formatListTime(lastMessage.sentAt) : null;

  return (
    <Card onPress={() => openScreen('Room', { id })} className="mx-4 mb-2 flex-row items-center">
      <Avatar name={name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="meta">{time}</AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <AppText
            tone={unreadCount > 0 ? 'title' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </AppText>
          {pill ? <StatePill {...pill} /> : null}
          {unreadCount > 0 ? (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          ) : null}
        </View>
      </View>
    </Card>
  );
};

function useMessagePreview(message) {
  const { getMember } = useDirectory();
  const currentMember = useCurrentMember();
  if (!message) return 'No messages yet';
  const { senderId, emoticonId, text, attachment } = message;
  const senderName = senderId === currentMember.id ? 'You' : getMember(senderId).name;
  return createExcerpt(
    [`${senderName}:`, EMOTICONS[emoticonId]?.glyph, text, attachment?.name].join(' '),
  );
}

function getStatePill(room, queuedMessages) {
  if (queuedMessages.some((message) => message.errorMessage))
    return { label: 'Not sent', tone: 'danger' };
  if (queuedMessages.length > 0) return { label: 'Pending', icon: 'clock-outline' };
  return room.meeting && { label: 'Live', tone: 'good', icon: 'video' };
}

export default RoomCard;
