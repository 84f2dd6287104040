import { formFieldSchema } from '@intray/rules/formFields.js';
import { useWatch } from 'react-hook-form';
import { FORM_FIELD_TYPE_OPTIONS } from '../../constants/formFieldTypes';
import { useAppForm } from '../../hooks/useAppForm';
import FormSheet from '../common/FormSheet';
import ChoiceField from '../fields/ChoiceField';
import SwitchField from '../fields/SwitchField';
import TextField from '../fields/TextField';

// The sheet edits the options as lines of text.
const editedFieldSchema = formFieldSchema.transform((field) => ({
  ...field,
  unit: field.type === 'number' ? field.unit : undefined,
  options:
    field.type === 'choice' ? field.options.split('\n').filter((line) => line.trim()) : undefined,
}));

const FormFieldSheet = ({ field, onSave, onClose }) => {
  const form = useAppForm(editedFieldSchema, {
    ...field,
    unit: field.unit ?? '',
    options: (field.options ?? []).join('\n'),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormSheet
      title={field.label ? 'Edit field' : 'New field'}
      form={form}
      submitLabel="Done"
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField control={control} name="label" label="Field name" isRequired />
      <ChoiceField control={control} name="type" label="Type" options={FORM_FIELD_TYPE_OPTIONS} />
      {type === 'number' ? (
        <TextField control={control} name="unit" label="Unit" hint="For example kg, hours or KRW" />
      ) : null}
      {type === 'choice' ? (
        <TextField
          control={control}
          name="options"
          label="Options"
          hint="One per line"
          size="paragraph"
          isRequired
        />
      ) : null}
      <SwitchField control={control} name="required" label="Required" />
    </FormSheet>
  );
};

export default FormFieldSheet;
