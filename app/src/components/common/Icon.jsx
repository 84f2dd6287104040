import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { usePalette } from '../../theme/usePalette';

const Icon = ({ name, size = 20, tone = 'secondary' }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />
);

export default Icon;
