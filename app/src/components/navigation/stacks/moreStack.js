import PasswordScreen from '../../../screens/auth/PasswordScreen';
import DevicePermissionsScreen from '../../../screens/more/DevicePermissionsScreen';
import MoreScreen from '../../../screens/more/MoreScreen';
import MyProfileScreen from '../../../screens/more/MyProfileScreen';
import NotificationPreferencesScreen from '../../../screens/more/NotificationPreferencesScreen';

export const moreStack = {
  tabScreens: { More: MoreScreen },
  screens: {
    MyProfile: MyProfileScreen,
    Password: PasswordScreen,
    NotificationPreferences: NotificationPreferencesScreen,
    DevicePermissions: DevicePermissionsScreen,
  },
};
