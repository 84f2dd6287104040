import { useSubmit } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import AppButton from '../common/AppButton';
import FooterBar from '../common/FooterBar';
import Screen from '../common/Screen';
import ScrollBody from '../common/ScrollBody';

/** The full-screen counterpart of FormSheet. */
const FormScreen = ({ title, form, submitLabel, onSubmit, children }) => {
  const closeScreen = useDiscardGuard(form);
  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    await onSubmit(values);
    closeScreen();
  });

  return (
    <Screen title={title}>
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

export default FormScreen;
