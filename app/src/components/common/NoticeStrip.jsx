import { View } from 'react-native';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';
import PillText from './PillText';
import Touchable from './Touchable';

/** `actions` are `{label, onPress}`. */
const NoticeStrip = ({ title, message, icon = 'alert-circle', tone = 'warning', actions = [] }) => {
  const { surface } = PILL_TONE_CLASSES[tone];
  return (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1 ${surface}`}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 py-2">
        {title ? (
          <PillText tone={tone} className="text-sm font-bold">
            {title}
          </PillText>
        ) : null}
        {message ? (
          <PillText tone={tone} className="text-sm">
            {message}
          </PillText>
        ) : null}
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <PillText tone={tone} className="text-sm font-bold underline">
            {label}
          </PillText>
        </Touchable>
      ))}
    </View>
  );
};

export default NoticeStrip;
