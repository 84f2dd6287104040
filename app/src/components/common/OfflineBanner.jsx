import { View } from 'react-native';
import { useIsOnline } from '../../store/connectionStore';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';
import PillText from './PillText';

const { surface } = PILL_TONE_CLASSES.warning;

const OfflineBanner = () =>
  useIsOnline() ? null : (
    <View
      role="alert"
      className={`flex-row items-center justify-center gap-2 px-4 py-1.5 ${surface}`}
    >
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <PillText tone="warning" className="text-sm font-bold">
        Offline
      </PillText>
      <PillText tone="warning" className="shrink text-sm">
        Showing saved data
      </PillText>
    </View>
  );

export default OfflineBanner;
