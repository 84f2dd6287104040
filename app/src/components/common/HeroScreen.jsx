import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../store/connectionStore';
import AppText from '../common/AppText';
import FormScrollView from '../common/FormScrollView';
import Gradient from '../common/Gradient';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';

/** A screen with a gradient header, which its first child overlaps. */
const HeroScreen = ({ children, ...headerProps }) => {
  const isOnline = useIsOnline();
  return (
    <Screen header={<HeroHeader {...headerProps} />}>
      <FormScrollView className="flex-1" bounces={false}>
        {/* Offline, the banner ends the header, so nothing overlaps it. */}
        {isOnline ? <Gradient className="h-10" /> : <View className="h-14" />}
        <View className="-mt-10 w-full max-w-3xl gap-4 self-center px-4 pb-6">{children}</View>
      </FormScrollView>
    </Screen>
  );
};

const HeroHeader = ({ title, subtitle, onBack }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Gradient style={{ paddingTop: insets.top }}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View className="w-full max-w-3xl flex-row items-center gap-3 self-center p-4">
        {onBack ? (
          <IconButton variant="onGradient" icon="arrow-left" label="Back" onPress={onBack} />
        ) : null}
        <View className="flex-1">
          <AppText variant="figure" tone="inverse" role="heading">
            {title}
          </AppText>
          <AppText tone="inverse">{subtitle}</AppText>
        </View>
      </View>
    </Gradient>
  );
};

export default HeroScreen;
