import { useSubmit } from '../../hooks/useAppForm';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import AppButton from './AppButton';
import FooterBar from './FooterBar';
import IconButton from './IconButton';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

/**
 * The full-screen counterpart of FormSheet. `onSaved` gets the result of `onSubmit(values)` once the
 * screen has closed. `deletion`, `{label, confirmation, onDelete}`, adds a delete button.
 */
const FormScreen = ({ title, form, submitLabel, onSubmit, onSaved, deletion, children }) => {
  const closeScreen = useDiscardGuard(form);
  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    const result = await onSubmit(values);
    closeScreen();
    onSaved?.(result);
  });

  return (
    <Screen
      title={title}
      actions={deletion ? <DeleteButton {...deletion} onDeleted={closeScreen} /> : null}
    >
      <ScrollBody>{children}</ScrollBody>
      <FooterBar>
        <AppButton
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </FooterBar>
    </Screen>
  );
};

const DeleteButton = ({ label, confirmation, onDelete, onDeleted }) => {
  const [confirmDeletion] = useConfirmedAction(confirmation, async () => {
    await onDelete();
    onDeleted();
  });
  return <IconButton icon="delete-outline" label={label} onPress={confirmDeletion} />;
};

export default FormScreen;
