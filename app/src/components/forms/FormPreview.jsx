import { useForm, useWatch } from 'react-hook-form';
import Card from '../common/Card';
import Section from '../common/Section';
import FormFieldInputs from './FormFieldInputs';

/** Shows the fields that a FormFieldsEditor on `control` holds, as members will see them. */
const FormPreview = ({ control }) => {
  const fields = useWatch({ control, name: 'fields' });
  const previewForm = useForm({ defaultValues: { values: {} } });
  return fields.length > 0 ? (
    <Section title="Preview">
      <Card>
        <FormFieldInputs control={previewForm.control} fields={fields} />
      </Card>
    </Section>
  ) : null;
};

export default FormPreview;
