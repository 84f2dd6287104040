import { Fragment } from 'react';
import { ScrollView } from 'react-native';

// A browser makes room for its own keyboard.
export const keyboard = {
  KeyboardProvider: Fragment,
  AvoidingView: Fragment,
  AwareScrollView: ScrollView,
  useKeyboardHeight: () => 0,
};
