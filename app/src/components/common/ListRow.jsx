import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row led by an `icon` tile or any `leading` element. `trailing` replaces the chevron inside the
 * pressable area; `accessory` sits outside it, for a control of its own.
 */
const ListRow = ({ title, subtitle, icon, tone, leading, trailing, accessory, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined && !accessory;
  return (
    <View className="flex-row items-center">
      <Container className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5" {...props}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View className="flex-1">
          <AppText variant="reading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="meta">{subtitle}</AppText> : null}
        </View>
        {hasChevron ? <Icon name="chevron-right" /> : trailing}
      </Container>
      {accessory ? <View className="flex-row items-center pr-2">{accessory}</View> : null}
    </View>
  );
};

export default ListRow;
