import { getDevice } from '../../services/device';

/** A ScrollView that may hold fields or sheets. With the keyboard open, one tap presses a button. */
const FormScrollView = (props) => {
  const { AwareScrollView } = getDevice().keyboard;
  return <AwareScrollView keyboardShouldPersistTaps="handled" {...props} />;
};

export default FormScrollView;
