import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import colors from '../../theme/colors.json';

cssInterop(LinearGradient, { className: 'style' });

const END_POINTS = { hero: { x: 1, y: 0 }, sheet: { x: 0, y: 1 } };

const Gradient = ({ variant = 'hero', ...props }) => (
  <LinearGradient
    colors={colors.gradients[variant]}
    start={{ x: 0, y: 0 }}
    end={END_POINTS[variant]}
    {...props}
  />
);

export default Gradient;
