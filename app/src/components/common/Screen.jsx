import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { getDevice } from '../../services/device';
import ScreenHeader from '../navigation/ScreenHeader';
import { ScreenPlacementContext } from '../navigation/screenPlacement';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every screen: header, Offline banner, safe areas and room for the keyboard.
 * `header` replaces the standard header; otherwise the other props go to ScreenHeader.
 */
const Screen = ({ header, children, ...headerProps }) => {
  const { AvoidingView } = getDevice().keyboard;
  const placement = useContext(ScreenPlacementContext);
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isAboveTabBar = placement !== 'stack' && !isWideLayout;
  const isBesideRail = placement !== 'stack' && isWideLayout;

  return (
    <View className="flex-1 bg-card dark:bg-card-dark">
      <AvoidingView>
        <View
          className="flex-1 bg-page dark:bg-page-dark"
          style={{
            marginBottom: isAboveTabBar || isKeyboardVisible ? 0 : insets.bottom,
            marginLeft: isBesideRail ? 0 : insets.left,
            marginRight: insets.right,
          }}
        >
          {header === undefined ? <ScreenHeader {...headerProps} /> : header}
          {placement === 'pane' ? null : <OfflineBanner />}
          {children}
        </View>
      </AvoidingView>
    </View>
  );
};

export default Screen;
