import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import DatePicker from '../../../app/src/device/DatePicker';

const initialValue = new Date(2027, 0, 7);

function renderPicker() {
  const onConfirm = jest.fn();
  render(<DatePicker mode="date" initialValue={initialValue} onConfirm={onConfirm} />);
  return onConfirm;
}

test('Set confirms the initial value if the wheel was not moved', () => {
  const onConfirm = renderPicker();
  fireEvent.press(screen.getByRole('button', { name: 'Set' }));
  expect(onConfirm).toHaveBeenCalledWith(initialValue);
});

test('Set confirms the value that the wheel was moved to', () => {
  const onConfirm = renderPicker();
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 0, 9));
  fireEvent.press(screen.getByRole('button', { name: 'Set' }));
  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 9));
});
