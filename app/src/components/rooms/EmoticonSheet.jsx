import { EMOTICONS } from '@intray/rules/rooms/emoticons.js';
import { Text, View } from 'react-native';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

const EmoticonSheet = ({ onPick, onClose }) => (
  <Sheet title="Emoticons" subtitle="Tap one to send it" onClose={onClose}>
    <View className="flex-row flex-wrap justify-center">
      {Object.entries(EMOTICONS).map(([emoticonId, { glyph, label }]) => (
        <Touchable
          key={emoticonId}
          aria-label={label}
          onPress={() => {
            onClose();
            onPick(emoticonId);
          }}
          className="h-14 w-[16%] items-center justify-center"
        >
          <Text allowFontScaling={false} className="text-[32px] leading-[44px] text-title">
            {glyph}
          </Text>
        </Touchable>
      ))}
    </View>
  </Sheet>
);

export default EmoticonSheet;
