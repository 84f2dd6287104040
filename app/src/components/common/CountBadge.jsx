import { Text, View } from 'react-native';
import { SOLID_TONE_CLASSES } from '../../theme/tones';

const MAX_SHOWN_COUNT = 99;

const CountBadge = ({ count, tone = 'danger', className = '' }) =>
  count > 0 ? (
    <View
      className={`h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${SOLID_TONE_CLASSES[tone]} ${className}`}
    >
      <Text allowFontScaling={false} numberOfLines={1} className="text-xs font-bold text-inverse">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  ) : null;

export default CountBadge;
