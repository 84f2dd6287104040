import { View } from 'react-native';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';
import PillText from './PillText';
import Touchable from './Touchable';

/** An active filter or a chosen recipient. A tap removes it. */
const RemovablePill = ({ label, icon, tone = 'action', description, onRemove }) => (
  <Touchable
    aria-label={`Remove ${label}${description ? `, ${description}` : ''}`}
    onPress={onRemove}
    className="min-h-11 max-w-full justify-center"
  >
    <View
      className={`min-h-8 flex-row items-center gap-1 rounded-full px-3 ${PILL_TONE_CLASSES[tone].surface}`}
    >
      {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
      <PillText tone={tone} numberOfLines={1} className="shrink text-sm font-medium">
        {label}
      </PillText>
      <Icon name="close" size={14} tone={tone} />
    </View>
  </Touchable>
);

export default RemovablePill;
