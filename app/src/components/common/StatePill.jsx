import { Text, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/fontScales';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';

const StatePill = ({ label, tone = 'secondary', icon }) => (
  <View
    className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${PILL_TONE_CLASSES[tone].surface}`}
  >
    {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`shrink text-xs font-semibold ${PILL_TONE_CLASSES[tone].text}`}
    >
      {label}
    </Text>
  </View>
);

export default StatePill;
