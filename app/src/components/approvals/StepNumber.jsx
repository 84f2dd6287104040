import { View } from 'react-native';
import { SOLID_TONE_CLASSES } from '../../theme/tones';
import AppText from '../common/AppText';

const StepNumber = ({ order, tone }) => (
  <View className={`h-8 w-8 items-center justify-center rounded-full ${SOLID_TONE_CLASSES[tone]}`}>
    <AppText variant="strong" tone="inverse" allowFontScaling={false}>
      {order}
    </AppText>
  </View>
);

export default StepNumber;
