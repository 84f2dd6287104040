import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import ModuleMenu from './ModuleMenu';
import { ScreenPlacementContext } from './screenPlacement';
import { TAB_SCREENS } from './stacks';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TabNavigator = () => {
  const isRail = useIsWideLayout();

  function renderTabBar({ state, insets }) {
    const activeScreen = state.routes[state.index].name;
    return (
      <>
        <TabBar activeScreen={activeScreen} isRail={isRail} insets={insets} />
        <ModuleMenu activeScreen={activeScreen} />
      </>
    );
  }

  return (
    <ScreenPlacementContext value="tab">
      <Tab.Navigator
        initialRouteName="Home"
        backBehavior="history"
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      >
        {Object.entries(TAB_SCREENS).map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </ScreenPlacementContext>
  );
};

export default TabNavigator;
