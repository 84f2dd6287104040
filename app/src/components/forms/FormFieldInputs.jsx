import { Platform } from 'react-native';
import ChoiceField from '../fields/ChoiceField';
import DateTimeField from '../fields/DateTimeField';
import SelectField from '../fields/SelectField';
import TextField from '../fields/TextField';

const MAX_INLINE_OPTION_COUNT = 6;
// The iOS decimal pad has no minus sign.
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Renders the `fields` of a report form or approval template into the form's `values` object. */
const FormFieldInputs = ({ control, fields }) =>
  fields.map((field) => <FormFieldInput key={field.key} control={control} field={field} />);

const FormFieldInput = ({ control, field }) => {
  const props = {
    control,
    name: `values.${field.key}`,
    label: field.label,
    isRequired: field.required,
  };
  const isClearable = !field.required;
  switch (field.type) {
    case 'longText':
      return <TextField {...props} size="paragraph" />;
    case 'number': {
      const label = field.unit ? `${field.label} (${field.unit})` : field.label;
      return <TextField {...props} label={label} icon="pound" keyboardType={NUMBER_KEYBOARD} />;
    }
    case 'date':
      return <DateTimeField {...props} isClearable={isClearable} />;
    case 'yesNo':
      return <ChoiceField {...props} options={YES_NO_OPTIONS} isClearable={isClearable} />;
    case 'choice': {
      const options = (field.options ?? []).map((option) => ({ value: option, label: option }));
      const Field = options.length > MAX_INLINE_OPTION_COUNT ? SelectField : ChoiceField;
      return <Field {...props} options={options} isClearable={isClearable} />;
    }
    default:
      return <TextField {...props} />;
  }
};

export default FormFieldInputs;
