import { View } from 'react-native';
import { SOLID_TONE_CLASSES, TILE_TONE_CLASSES } from '../../theme/tones';
import Icon from './Icon';

const SIZES = {
  small: { classes: 'h-10 w-10 rounded-xl', iconSize: 20 },
  medium: { classes: 'h-12 w-12 rounded-2xl', iconSize: 24 },
  round: { classes: 'h-16 w-16 rounded-full', iconSize: 30 },
};

const IconTile = ({ icon, tone = 'action', size = 'small', isSolid = false }) => {
  const toneClasses = (isSolid ? SOLID_TONE_CLASSES : TILE_TONE_CLASSES)[tone];
  return (
    <View className={`items-center justify-center ${SIZES[size].classes} ${toneClasses}`}>
      <Icon name={icon} size={SIZES[size].iconSize} tone={isSolid ? 'inverse' : tone} />
    </View>
  );
};

export default IconTile;
