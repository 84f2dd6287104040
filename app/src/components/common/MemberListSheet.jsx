import { useAppForm } from '../../hooks/useAppForm';
import RecipientField from '../fields/RecipientField';
import FormSheet from './FormSheet';

/**
 * Asks for one list of members, the field `field.name` of `schema`, and calls `onSubmit(memberIds)`.
 * `field` holds the props of its RecipientField. Other props go to FormSheet.
 */
const MemberListSheet = ({ schema, field, initialIds = [], onSubmit, ...sheetProps }) => {
  const form = useAppForm(schema, { [field.name]: initialIds });
  return (
    <FormSheet form={form} onSubmit={(values) => onSubmit(values[field.name])} {...sheetProps}>
      <RecipientField control={form.control} {...field} />
    </FormSheet>
  );
};

export default MemberListSheet;
