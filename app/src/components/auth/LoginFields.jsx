import TextField from '../fields/TextField';

export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};

/** Company code and user ID. `onDone` runs on Enter in the second. */
const LoginFields = ({ form, onDone }) => (
  <>
    <TextField
      control={form.control}
      name="companyCode"
      label="Company code"
      icon="domain"
      onSubmitEditing={() => form.setFocus('userId')}
      {...IDENTIFIER_INPUT_PROPS}
    />
    <TextField
      control={form.control}
      name="userId"
      label="User ID"
      icon="account-outline"
      autoComplete="username"
      onSubmitEditing={onDone}
      {...IDENTIFIER_INPUT_PROPS}
    />
  </>
);

export default LoginFields;
