import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import PickerPanel from '../components/fields/PickerPanel';
import { useMountEffect } from '../hooks/useMountEffect';

// Opens once: the declarative component would reopen the dialog on every render.
const AndroidDatePicker = ({ mode, initialValue, onConfirm, onCancel }) => {
  useMountEffect(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (event, value) => onConfirm(value),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  return null;
};

const IosDatePicker = ({ mode, initialValue, onConfirm, onCancel }) => {
  const [value, setValue] = useState(initialValue);
  return (
    <PickerPanel onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        value={value}
        display="spinner"
        onValueChange={(event, selectedValue) => setValue(selectedValue)}
      />
    </PickerPanel>
  );
};

/** `mode` is 'date' or 'time'; values are Dates in the device's zone. */
const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

export default DatePicker;
