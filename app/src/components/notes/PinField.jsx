import { NOTE_PIN_LENGTH } from '@intray/rules/notes/limits.js';
import PasswordField from '../fields/PasswordField';

const PinField = (props) => (
  <PasswordField
    name="pin"
    icon="dialpad"
    placeholder={`${NOTE_PIN_LENGTH} digits`}
    inputMode="numeric"
    maxLength={NOTE_PIN_LENGTH}
    autoComplete="off"
    {...props}
  />
);

export default PinField;
