import { profileChangesSchema } from '@intray/rules/org/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import { updateProfile } from '../../store/profileStore';
import FormSheet from '../common/FormSheet';
import TextField from '../fields/TextField';

const PhoneSheet = ({ phone, onClose }) => {
  const form = useAppForm(profileChangesSchema, { phone });
  return (
    <FormSheet
      title="Your phone number"
      subtitle="Colleagues see it in the organization chart"
      form={form}
      submitLabel="Save"
      onSubmit={updateProfile}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        icon="phone-outline"
        inputMode="tel"
        autoFocus
      />
    </FormSheet>
  );
};

export default PhoneSheet;
