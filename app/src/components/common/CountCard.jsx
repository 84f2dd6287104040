import { View } from 'react-native';
import { SOLID_TONE_CLASSES } from '../../theme/tones';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** Fills half a row of a `flex-row flex-wrap gap-3` container. */
const CountCard = ({ label, count, icon, tone, onPress }) => (
  <Card
    isPadded={false}
    onPress={onPress}
    aria-label={onPress ? `${label}: ${count ?? 'loading'}` : undefined}
    className="grow basis-[40%]"
  >
    <View className="grow overflow-hidden rounded-2xl">
      <View className={`h-1 ${SOLID_TONE_CLASSES[tone]}`} />
      <View className="grow justify-between gap-1 p-3">
        <AppText variant="overline">{label}</AppText>
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="figure" className="shrink">
            {count ?? '–'}
          </AppText>
          <IconTile icon={icon} tone={tone} />
        </View>
      </View>
    </View>
  </Card>
);

export default CountCard;
