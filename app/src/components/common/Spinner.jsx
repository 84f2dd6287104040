import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme/usePalette';

const Spinner = ({ tone = 'action', ...props }) => (
  <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} {...props} />
);

export default Spinner;
