import { useController } from 'react-hook-form';
import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';

/** `mode` is 'date' for a YYYY-MM-DD value, or 'time' for HH:mm. */
const DateTimeField = ({ control, name, label, mode = 'date', isClearable, ...frameProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error} {...frameProps}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
        isClearable={isClearable}
      />
    </FieldFrame>
  );
};

export default DateTimeField;
