import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import DatePicker from '../../../app/src/device/DatePicker';

const openDialog = DateTimePickerAndroid.open;
beforeEach(() => openDialog.mockClear());

const createPicker = (onConfirm) => (
  <DatePicker mode="date" initialValue={new Date()} onConfirm={onConfirm} />
);

test('the dialog does not reopen on a render', () => {
  render(createPicker(jest.fn())).rerender(createPicker(jest.fn()));
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test("the dialog's value is confirmed", () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 7));
  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 7));
});
