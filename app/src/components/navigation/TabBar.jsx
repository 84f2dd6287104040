import { View } from 'react-native';
import { MODULE_SHORTCUTS, TABS } from '../../constants/modules';
import { openTabScreen } from '../../services/navigation';
import { useHomeValue } from '../../store/homeStore';
import { MAX_LABEL_FONT_SCALE } from '../../theme/fontScales';
import AppText from '../common/AppText';
import CountBadge from '../common/CountBadge';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** The five tabs: a bar at the bottom, or with `isRail` a rail at the left. */
const TabBar = ({ activeScreen, isRail, insets }) => {
  const isModuleOpen = MODULE_SHORTCUTS.some(({ screen }) => screen === activeScreen);
  const activeTab = isModuleOpen ? 'Home' : activeScreen;
  return (
    <View
      role="tablist"
      className={`border-line bg-card dark:border-line-dark dark:bg-card-dark ${isRail ? 'gap-2 border-r' : 'flex-row border-t'}`}
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        ...(isRail ? { paddingTop: insets.top } : { paddingRight: insets.right }),
      }}
    >
      {TABS.map((tab) => (
        <TabButton key={tab.screen} tab={tab} isActive={tab.screen === activeTab} isRail={isRail} />
      ))}
    </View>
  );
};

const TabButton = ({ tab, isActive, isRail }) => {
  const count = useHomeValue(tab.countKey);
  const tone = isActive ? 'action' : 'secondary';
  // The column is reversed so that name and count come in the order of the accessible name.
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? `${tab.screen}, ${count} unread` : tab.screen}
      onPress={() => openTabScreen(tab.screen)}
      className={`flex-col-reverse items-center justify-center ${isRail ? 'min-h-16 w-24' : 'min-h-14 min-w-12 grow'}`}
    >
      <AppText
        variant="meta"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {tab.screen}
      </AppText>
      <View className="w-12 items-center">
        <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} tone={tone} />
        <View className="absolute -top-1 left-7 w-12 flex-row">
          <CountBadge count={count} />
        </View>
      </View>
    </Touchable>
  );
};

export default TabBar;
