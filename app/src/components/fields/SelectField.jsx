import { useState } from 'react';
import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import OptionSheet from './OptionSheet';
import PickerButton from './PickerButton';

/** One of many `options`, picked in an OptionSheet. With `isClearable` the value may be null. */
const SelectField = ({
  control,
  name,
  label,
  options,
  icon,
  placeholder = 'Choose',
  isClearable,
  ...frameProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} error={fieldState.error} {...frameProps}>
      <PickerButton
        label={label}
        icon={icon}
        placeholder={placeholder}
        valueText={options.find((option) => option.value === field.value)?.label}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      {isOpen ? (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
};

export default SelectField;
