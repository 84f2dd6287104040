import { EMOTICONS } from '@intray/rules/rooms/emoticons.js';
import { Text, View } from 'react-native';
import { useDirectory } from '../../store/directoryStore';
import LinkedText from '../common/LinkedText';
import ChatAttachment from './ChatAttachment';

const OWN_BUBBLE_CLASSES = 'rounded-tr-md border-action bg-action';
const OTHER_BUBBLE_CLASSES =
  'rounded-tl-md border-line bg-card dark:border-line-dark dark:bg-card-dark';

const ChatMessageContent = ({ message, isMine }) => {
  const { getMember } = useDirectory();
  const { id, text, mentionIds, attachment } = message;
  const emoticon = EMOTICONS[message.emoticonId];
  return (
    <View className={`max-w-lg shrink gap-1 ${isMine ? 'items-end' : 'items-start'}`}>
      {emoticon ? (
        <Text
          role="img"
          aria-label={emoticon.label}
          allowFontScaling={false}
          className="text-[48px] leading-[64px] text-title"
        >
          {emoticon.glyph}
        </Text>
      ) : null}
      {/* The key resets the attachment's state when FlashList recycles the row. */}
      {attachment ? <ChatAttachment key={id} file={attachment} /> : null}
      {text ? (
        <View
          className={`max-w-full rounded-2xl border px-3 py-2 ${isMine ? OWN_BUBBLE_CLASSES : OTHER_BUBBLE_CLASSES}`}
        >
          <LinkedText
            text={text}
            tone={isMine ? 'inverse' : 'title'}
            mentionedMembers={mentionIds.map(getMember)}
          />
        </View>
      ) : null}
    </View>
  );
};

export default ChatMessageContent;
