import { Text, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/fontScales';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';
import Touchable from './Touchable';

/** `actions` are `{label, onPress}`. */
const NoticeStrip = ({ title, message, icon = 'alert-circle', tone = 'warning', actions = [] }) => {
  const { surface, text } = PILL_TONE_CLASSES[tone];
  return (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1 ${surface}`}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 py-2">
        {title ? (
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className={`text-sm font-bold ${text}`}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className={`text-sm ${text}`}>
            {message}
          </Text>
        ) : null}
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={`text-sm font-bold underline ${text}`}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

export default NoticeStrip;
