import { firstPasswordSchema } from '@intray/rules/accounts/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import { showToast } from '../../services/toasts';
import { updateMember } from '../../store/adminStore';
import FormSheet from '../common/FormSheet';
import NoticeStrip from '../common/NoticeStrip';
import FirstPasswordField from './FirstPasswordField';

const FirstPasswordSheet = ({ member, onClose }) => {
  const form = useAppForm(firstPasswordSchema, { password: '' });

  async function issuePassword(values) {
    await updateMember(member.id, values);
    showToast(`First password issued to ${member.name}`);
  }

  return (
    <FormSheet
      title="Issue a first password"
      subtitle={member.name}
      form={form}
      submitLabel="Issue password"
      onSubmit={issuePassword}
      onClose={onClose}
    >
      <FirstPasswordField
        control={form.control}
        hint="Pass it on yourself. They must change it when they sign in."
        autoFocus
      />
      <NoticeStrip
        icon="shield-alert-outline"
        message="This signs them out everywhere. It is logged, and they see that you did it."
      />
    </FormSheet>
  );
};

export default FirstPasswordSheet;
