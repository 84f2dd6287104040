import { formatFormValue } from '@intray/rules/formFields.js';
import { View } from 'react-native';
import AppText from '../common/AppText';
import DetailRow from '../common/DetailRow';
import LinkedText from '../common/LinkedText';

/** Shows stored `values` by their `fields`, as rows for a Card. */
const FormValues = ({ fields, values }) =>
  fields.map((field) => {
    const text = formatFormValue(field, values[field.key]);
    return field.type === 'longText' && text ? (
      <View key={field.key} className="gap-1">
        <AppText tone="secondary">{field.label}</AppText>
        <LinkedText text={text} />
      </View>
    ) : (
      <DetailRow key={field.key} label={field.label} value={text || '–'} />
    );
  });

export default FormValues;
