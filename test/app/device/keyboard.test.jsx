import { act, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import ToastHost from '../../../app/src/components/common/ToastHost';
import { keyboard } from '../../../app/src/device/keyboard';
import { setDevice } from '../../../app/src/services/device';

const KEYBOARD_HEIGHT = 300;
const { AwareScrollView } = keyboard;

setDevice({ keyboard });
useKeyboardState.mockImplementation((select) =>
  select({ isVisible: true, height: KEYBOARD_HEIGHT }),
);

function emitKeyboardEvent(eventName) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
    ([name]) => name === eventName,
  );
  act(() => listener());
}

test('the focused field is scrolled into view once the keyboard has opened', () => {
  const ref = { current: null };
  render(<AwareScrollView ref={ref} />);
  // The library's mock is a plain ScrollView, without this method.
  ref.current.assureFocusedInputVisible = jest.fn();
  emitKeyboardEvent('keyboardDidShow');
  expect(ref.current.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
});

test('a scroll view does not make room for the keyboard a second time', () => {
  render(<AwareScrollView />);
  expect(screen.UNSAFE_getByType(ScrollView).props.extraKeyboardSpace).toBe(-KEYBOARD_HEIGHT);
});

test('a toast appears above the keyboard', () => {
  render(<ToastHost />);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
});
