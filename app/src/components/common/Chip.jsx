import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill that is on or off. `role` is 'checkbox', or 'radio' for one choice among several. */
const Chip = ({ label, icon, isSelected = false, role = 'checkbox', onPress }) => {
  const tone = isSelected ? 'inverse' : 'label';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-4 py-1 ${isSelected ? 'bg-action' : 'bg-line dark:bg-inset-dark'}`}
      >
        {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
        <AppText variant="label" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Chip;
