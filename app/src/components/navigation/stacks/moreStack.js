import PasswordScreen from '../../../screens/auth/PasswordScreen';
import MoreScreen from '../../../screens/more/MoreScreen';

export const moreStack = {
  tabScreens: { More: MoreScreen },
  screens: { Password: PasswordScreen },
};
