import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { SCREENS_BY_LINK_TYPE } from '../constants/links';
import { isSameJson } from '../utils/objects';

export const TABS_SCREEN = 'Tabs';
export const rootNavigation = createNavigationContainerRef();

/** Opens a full screen, from a feature's `screens`, on top of the current one. */
export function openScreen(screen, params = {}) {
  const route = rootNavigation.getCurrentRoute();
  const isAlreadyOpen = route.name === screen && isSameJson(route.params, params);
  if (!isAlreadyOpen) rootNavigation.dispatch(StackActions.push(screen, params));
}

/** Opens a screen that has the tab bar, from a feature's `tabScreens`. */
export const openTabScreen = (screen, params) =>
  rootNavigation.navigate(TABS_SCREEN, { screen, params }, { pop: true });

/** For use after a request: if the member has left meanwhile, `goBack` would close another screen. */
export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}

/** Opens the `link` of a notification or search result. */
export const openLink = ({ type, ...params }) => openScreen(SCREENS_BY_LINK_TYPE[type], params);
