import { Text, View } from 'react-native';
import { SOLID_TONE_CLASSES } from '../../theme/tones';

// Amber is left out, because it marks what is outside the company.
const TONES = ['brand', 'action', 'good', 'secondary', 'danger'];
const SIZES = {
  small: { circle: 'h-8 w-8', text: 'text-sm' },
  medium: { circle: 'h-10 w-10', text: 'text-base' },
  large: { circle: 'h-16 w-16', text: 'text-2xl' },
};

const Avatar = ({ name, size = 'medium', tone = getNameTone(name) }) => (
  <View
    aria-hidden
    className={`items-center justify-center rounded-full ${SIZES[size].circle} ${SOLID_TONE_CLASSES[tone]}`}
  >
    <Text allowFontScaling={false} className={`font-bold text-inverse ${SIZES[size].text}`}>
      {[...name.trim()][0]?.toUpperCase()}
    </Text>
  </View>
);

function getNameTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

export default Avatar;
