import PasswordScreen from '../../../screens/auth/PasswordScreen';
import RedeemCodeScreen from '../../../screens/auth/RedeemCodeScreen';
import RequestCodeScreen from '../../../screens/auth/RequestCodeScreen';
import SignInScreen from '../../../screens/auth/SignInScreen';

export const signedOutScreens = {
  SignIn: SignInScreen,
  RequestCode: RequestCodeScreen,
  RedeemCode: RedeemCodeScreen,
};

export const firstPasswordScreens = { FirstPassword: PasswordScreen };
