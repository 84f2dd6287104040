import { cssInterop } from 'nativewind';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardEvents,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';

// Room under the caret for a footer, and for an error or the first suggestion.
const MAX_CARET_OFFSET = 150;
const FILL_STYLE = { flex: 1 };

const useKeyboardHeight = () => useKeyboardState((state) => (state.isVisible ? state.height : 0));

/** Fills its parent, and ends above the keyboard. */
const AvoidingView = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
    {children}
  </KeyboardAvoidingView>
);

/** A ScrollView inside an AvoidingView, which keeps the caret of its focused field in view. */
const AwareScrollView = ({ ref, ...props }) => {
  const scrollRef = useRef(null);
  const keyboardHeight = useKeyboardHeight();
  const visibleHeight = useWindowDimensions().height - keyboardHeight;
  // A sheet rises with the keyboard, so the position of its field is known only afterwards.
  const hasKeyboardOpened = useHasKeyboardOpened();

  useImperativeHandle(ref, () => scrollRef.current);
  useEffect(() => {
    if (hasKeyboardOpened) scrollRef.current.assureFocusedInputVisible();
  }, [hasKeyboardOpened]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      enabled={hasKeyboardOpened}
      bottomOffset={Math.min(MAX_CARET_OFFSET, visibleHeight / 2)}
      // The AvoidingView has already made room for the keyboard.
      extraKeyboardSpace={-keyboardHeight}
      // The default mode adds a wrapper with `flexGrow: 1`, which makes every sheet full height.
      mode="layout"
      disableScrollOnKeyboardHide
      {...props}
    />
  );
};

cssInterop(AwareScrollView, {
  className: 'style',
  contentContainerClassName: 'contentContainerStyle',
});

function useHasKeyboardOpened() {
  const [hasOpened, setHasOpened] = useState(KeyboardController.isVisible);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', () => setHasOpened(true)),
      KeyboardEvents.addListener('keyboardDidHide', () => setHasOpened(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return hasOpened;
}

export const keyboard = { KeyboardProvider, AvoidingView, AwareScrollView, useKeyboardHeight };
