import { newMailPasswordSchema } from '@intray/rules/mail/schemas.js';
import { useAppForm } from '../../../hooks/useAppForm';
import { showToast } from '../../../services/toasts';
import { changeMailPassword } from '../../../store/mail/mailStore';
import FormSheet from '../../common/FormSheet';
import MailPasswordFields from '../options/MailPasswordFields';

const NewPasswordSheet = ({ mailId, onClose }) => {
  const form = useAppForm(newMailPasswordSchema, { password: '', hint: '' });

  async function savePassword(values) {
    await changeMailPassword(mailId, values);
    showToast('Password changed. Tell the recipients the new one.');
  }

  return (
    <FormSheet
      title="New password"
      subtitle="The old one stops working for this whole conversation"
      form={form}
      submitLabel="Set password"
      onSubmit={savePassword}
      onClose={onClose}
    >
      <MailPasswordFields form={form} />
    </FormSheet>
  );
};

export default NewPasswordSheet;
