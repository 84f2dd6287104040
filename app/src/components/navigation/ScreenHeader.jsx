import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openSideMenu } from '../../store/sideMenuStore';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import MenuTile from './MenuTile';
import { ScreenPlacementContext } from './screenPlacement';

/** `leading` defaults to the menu tile or the back button. `actions` are IconButtons. */
const ScreenHeader = ({ title, subtitle, leading = <DefaultLeading />, actions }) => (
  <View
    className="border-b border-line bg-card dark:border-line-dark dark:bg-card-dark"
    style={{ paddingTop: useSafeAreaInsets().top }}
  >
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-11 flex-row">{leading}</View>
      <View className="flex-1">
        <AppText variant="heading" role="heading" numberOfLines={1} className="text-center">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="meta" numberOfLines={1} className="text-center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  </View>
);

const DefaultLeading = () => {
  const placement = useContext(ScreenPlacementContext);
  const navigation = useNavigation();
  if (placement === 'tab') return <MenuTile label="Open menu" onPress={openSideMenu} />;
  if (placement === 'pane') return null;
  return <IconButton variant="plain" icon="arrow-left" label="Back" onPress={navigation.goBack} />;
};

export default ScreenHeader;
