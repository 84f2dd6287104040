import { format, parse } from 'date-fns';
import { useState } from 'react';
import { getDevice } from '../../services/device';
import { formatPlainDate } from '../../utils/format';
import PickerButton from './PickerButton';

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    formatValue: formatPlainDate,
  },
  time: {
    pattern: 'HH:mm',
    icon: 'clock-outline',
    placeholder: 'Choose a time',
    formatValue: String,
  },
};

/** Picks a YYYY-MM-DD date or an HH:mm time. Neither has a zone. */
const DateTimeInput = ({ mode, label, value, onChange, isClearable, ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = getDevice();
  const { pattern, icon, placeholder, formatValue } = MODES[mode];
  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        placeholder={placeholder}
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(!isOpen)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...buttonProps}
      />
      {isOpen ? (
        <DatePicker
          mode={mode}
          label={label}
          initialValue={value ? parse(value, pattern, new Date()) : new Date()}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(format(pickedValue, pattern));
          }}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default DateTimeInput;
