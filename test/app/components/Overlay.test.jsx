import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import ActionSheet from '../../../app/src/components/common/ActionSheet';
import Sheet from '../../../app/src/components/common/Sheet';
import { keyboard } from '../../../app/src/device/keyboard';
import { setDevice } from '../../../app/src/services/device';
import { requestConfirmation } from '../../../app/src/store/confirmationStore';

const IS_IOS = Platform.OS === 'ios';

function finishDismissal() {
  act(() => {
    jest.advanceTimersByTime(1000);
  });
}

const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

setDevice({ keyboard });
jest.useFakeTimers();
afterEach(async () => {
  await cleanupAsync();
  finishDismissal();
});

test('a sheet that replaces another waits, on iOS only, until that one has faded out', () => {
  render(<Sheet key="first" title="First" />, { wrapper: View });
  screen.rerender(<Sheet key="second" title="Second" />);
  expect(screen.queryAllByText('Second')).toHaveLength(IS_IOS ? 0 : 1);
  finishDismissal();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a menu action waits, on iOS only, until the menu has faded out', () => {
  const onPress = jest.fn();
  render(<ActionSheet title="Attach" actions={[{ label: 'Album', onPress }]} onClose={() => {}} />);
  fireEvent.press(screen.getByText('Album'));
  expect(onPress).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  finishDismissal();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the back button closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Options" onClose={onClose} />);
  pressBackButton();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the back button cancels a dialog, and leaves the sheet under it open', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Options" onClose={onClose} />);
  let answer;
  act(() => {
    answer = requestConfirmation({ title: 'Discard changes?', confirmLabel: 'Discard' });
  });
  pressBackButton();
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
});
