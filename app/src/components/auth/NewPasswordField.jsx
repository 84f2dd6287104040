import { MIN_ACCOUNT_PASSWORD_LENGTH } from '@intray/rules/limits.js';
import PasswordField from '../fields/PasswordField';

const NewPasswordField = (props) => (
  <PasswordField
    name="newPassword"
    label="New password"
    hint={`At least ${MIN_ACCOUNT_PASSWORD_LENGTH} characters`}
    autoComplete="new-password"
    {...props}
  />
);

export default NewPasswordField;
