import { MAX_MAIL_PASSWORD_LENGTH, MIN_MAIL_PASSWORD_LENGTH } from '@intray/rules/mail/limits.js';
import { generatePassword, PASSWORD_RANDOM_BYTE_COUNT } from '@intray/rules/mail/passwords.js';
import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import AppButton from '../../common/AppButton';
import PasswordField from '../../fields/PasswordField';
import TextField from '../../fields/TextField';

const NEW_PASSWORD_HINT = `${MIN_MAIL_PASSWORD_LENGTH} to ${MAX_MAIL_PASSWORD_LENGTH} characters. Tell it to the recipients another way, such as by phone. It is not shown again.`;

/** A secure mail's password, with a generator, and its hint. */
const MailPasswordFields = ({ form, isOptional }) => {
  const [generatedCount, setGeneratedCount] = useState(0);

  function fillGeneratedPassword() {
    const password = generatePassword(getRandomValues(new Uint8Array(PASSWORD_RANDOM_BYTE_COUNT)));
    form.setValue('password', password, { shouldValidate: true, shouldDirty: true });
    setGeneratedCount(generatedCount + 1);
  }

  return (
    <>
      <PasswordField
        // Remounts, so that each generated password is revealed for the sender to pass on.
        key={generatedCount}
        isInitiallyRevealed={generatedCount > 0}
        control={form.control}
        name="password"
        label="Mail password"
        hint={isOptional ? 'Leave it empty to keep the current password.' : NEW_PASSWORD_HINT}
        isRequired={!isOptional}
        autoComplete="off"
      />
      <AppButton
        variant="outline"
        icon="auto-fix"
        label="Generate a password"
        onPress={fillGeneratedPassword}
      />
      <TextField
        control={form.control}
        name="hint"
        label="Hint"
        icon="lightbulb-outline"
        placeholder="Optional"
      />
    </>
  );
};

export default MailPasswordFields;
