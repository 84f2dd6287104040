import { View } from 'react-native';
import { SOLID_TONE_CLASSES } from '../../theme/tones';

const ProgressBar = ({ label, percent, tone = 'action' }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
    className="h-2 overflow-hidden rounded-full bg-line dark:bg-inset-dark"
  >
    <View
      className={`h-2 rounded-full ${SOLID_TONE_CLASSES[tone]}`}
      style={{ width: `${percent}%` }}
    />
  </View>
);

export default ProgressBar;
