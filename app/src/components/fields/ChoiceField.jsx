import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../common/Chip';
import FieldFrame from './FieldFrame';

/**
 * A few `options` (`{value, label, icon}`), all in view. With `isMultiple` the value is a list.
 * With `isClearable`, a tap on the chosen option sets the value to null.
 */
const ChoiceField = ({ control, name, options, isMultiple, isClearable, ...frameProps }) => {
  const { field, fieldState } = useController({ control, name });
  const isSelected = (value) => (isMultiple ? field.value.includes(value) : field.value === value);

  function getNextValue(value) {
    if (!isMultiple) return isClearable && isSelected(value) ? null : value;
    return isSelected(value)
      ? field.value.filter((item) => item !== value)
      : [...field.value, value];
  }

  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={frameProps.label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            isSelected={isSelected(value)}
            onPress={() => field.onChange(getNextValue(value))}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default ChoiceField;
