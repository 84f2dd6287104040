import TextField from './TextField';

/** One mail address. */
const AddressField = (props) => (
  <TextField
    icon="email-outline"
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default AddressField;
