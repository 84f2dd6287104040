import PasswordScreen from '../../../screens/auth/PasswordScreen';
import SignInScreen from '../../../screens/auth/SignInScreen';

export const signedOutScreens = { SignIn: SignInScreen };

export const firstPasswordScreens = { FirstPassword: PasswordScreen };
