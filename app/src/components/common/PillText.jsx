import { Text } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/fontScales';
import { PILL_TONE_CLASSES } from '../../theme/tones';

/** Text on the surface of `PILL_TONE_CLASSES[tone]`. `className` sets its size and weight. */
const PillText = ({ tone, className, ...props }) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    className={`${PILL_TONE_CLASSES[tone].text} ${className}`}
    {...props}
  />
);

export default PillText;
