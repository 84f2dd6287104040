import HomeScreen from '../../../screens/home/HomeScreen';
import NotificationsScreen from '../../../screens/notifications/NotificationsScreen';
import SearchScreen from '../../../screens/search/SearchScreen';

export const homeStack = {
  tabScreens: { Home: HomeScreen, Notifications: NotificationsScreen, Search: SearchScreen },
};
