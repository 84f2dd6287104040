import { View } from 'react-native';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';
import PillText from './PillText';

const StatePill = ({ label, tone = 'secondary', icon }) => (
  <View
    className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${PILL_TONE_CLASSES[tone].surface}`}
  >
    {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
    <PillText tone={tone} className="shrink text-xs font-semibold">
      {label}
    </PillText>
  </View>
);

export default StatePill;
