import { Pressable } from 'react-native';

/** A Pressable that shows its pressed and disabled states. `onPress` gets no event argument. */
const Touchable = ({ role = 'button', className = '', onPress, disabled, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress?.()}
    className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
    {...props}
  />
);

export default Touchable;
