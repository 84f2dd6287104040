import { View } from 'react-native';
import AppText from './AppText';
import IconTile from './IconTile';

const UnlockHeading = ({ title, subtitle }) => (
  <View className="flex-row items-center gap-3">
    <IconTile icon="lock-outline" tone="brand" />
    <View className="flex-1">
      <AppText variant="rowTitle" role="heading">
        {title}
      </AppText>
      <AppText variant="meta">{subtitle}</AppText>
    </View>
  </View>
);

export default UnlockHeading;
