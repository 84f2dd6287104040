import { signatureSchema } from '@intray/rules/mail/schemas.js';
import { useState } from 'react';
import { useAppForm } from '../../../hooks/useAppForm';
import { showToast } from '../../../services/toasts';
import { saveSignature } from '../../../store/mail/mailboxSettingsStore';
import AppButton from '../../common/AppButton';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import FormSheet from '../../common/FormSheet';
import TextField from '../../fields/TextField';

const SignatureCard = ({ signature }) => {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      {signature ? (
        <AppText variant="reading">{signature}</AppText>
      ) : (
        <AppText tone="secondary">A signature ends each mail that you write.</AppText>
      )}
      <AppButton
        variant="outline"
        icon="pencil-outline"
        label={signature ? 'Edit signature' : 'Add a signature'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <SignatureSheet signature={signature} onClose={() => setIsEditing(false)} />
      ) : null}
    </Card>
  );
};

const SignatureSheet = ({ signature, onClose }) => {
  const form = useAppForm(signatureSchema, { signature });

  async function submitSignature(values) {
    await saveSignature(values);
    showToast('Signature saved');
  }

  return (
    <FormSheet
      title="Your signature"
      form={form}
      submitLabel="Save signature"
      onSubmit={submitSignature}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="signature"
        label="Signature"
        hint="Leave it empty for no signature"
        size="paragraph"
        autoFocus
      />
    </FormSheet>
  );
};

export default SignatureCard;
