import { useState } from 'react';
import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import PlainInput from './PlainInput';

const HEIGHT_CLASSES = { line: 'min-h-11', paragraph: 'min-h-24', page: 'min-h-48' };

/** `size` is 'line', or 'paragraph' or 'page' for multi-line text. Other props go to TextInput. */
const TextField = ({
  control,
  name,
  label,
  icon,
  hint,
  isRequired,
  size = 'line',
  accessory,
  ...inputProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} isRequired={isRequired} error={fieldState.error}>
      <InputBox icon={icon} hasError={fieldState.invalid} isFocused={isFocused}>
        <PlainInput
          ref={ref}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          multiline={size !== 'line'}
          className={HEIGHT_CLASSES[size]}
          {...inputProps}
        />
        {accessory}
      </InputBox>
    </FieldFrame>
  );
};

export default TextField;
