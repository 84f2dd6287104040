import { useFormState } from 'react-hook-form';
import { useSubmit } from '../../hooks/useAppForm';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import AppButton from './AppButton';
import Sheet from './Sheet';

/**
 * A sheet around the fields of `form`. It closes after `onSubmit(values)` succeeds, and asks
 * before it drops what was typed.
 */
const FormSheet = ({ form, submitLabel, submitVariant, onSubmit, onClose, ...sheetProps }) => {
  const { isDirty } = useFormState({ control: form.control });
  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      onClose={closeSheet}
      footer={
        <AppButton
          label={submitLabel}
          variant={submitVariant}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      }
      {...sheetProps}
    />
  );
};

export default FormSheet;
