import { Text, View } from 'react-native';
import { useIsOnline } from '../../store/connectionStore';
import { MAX_FONT_SCALE } from '../../theme/fontScales';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';

const { surface, text } = PILL_TONE_CLASSES.warning;

const OfflineBanner = () =>
  useIsOnline() ? null : (
    <View
      role="alert"
      className={`flex-row items-center justify-center gap-2 px-4 py-1.5 ${surface}`}
    >
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className={`text-sm font-bold ${text}`}>
        Offline
      </Text>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className={`shrink text-sm ${text}`}>
        Showing saved data
      </Text>
    </View>
  );

export default OfflineBanner;
