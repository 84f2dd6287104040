import TextField from '../fields/TextField';

// Shown in clear: the administrator passes it on, and a password manager must not save it as theirs.
const FirstPasswordField = (props) => (
  <TextField
    name="password"
    label="First password"
    icon="key-outline"
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);

export default FirstPasswordField;
