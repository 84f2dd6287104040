import { yup } from '@intray/rules/schemas.js';
import { createSendTimeSchema } from '@intray/rules/sendTime.js';
import { useAppForm } from '../../../hooks/useAppForm';
import { rescheduleMail } from '../../../store/mail/mailStore';
import FormSheet from '../../common/FormSheet';
import SendTimeField from '../../fields/SendTimeField';

const sendTimeSchema = yup.object({ scheduledAt: createSendTimeSchema(() => new Date()) });

const RescheduleSheet = ({ mail, onClose }) => {
  const form = useAppForm(sendTimeSchema, { scheduledAt: mail.scheduledAt });
  return (
    <FormSheet
      title="Change time"
      subtitle={mail.approverId ? 'A new time goes to your approver again' : undefined}
      form={form}
      submitLabel="Save time"
      onSubmit={({ scheduledAt }) => rescheduleMail(mail, scheduledAt)}
      onClose={onClose}
    >
      <SendTimeField control={form.control} name="scheduledAt" isOptional={false} />
    </FormSheet>
  );
};

export default RescheduleSheet;
