import { Keyboard, View } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import InputBox from './InputBox';

/** Looks like an input, shows `valueText`, and opens a picker. `onClear` adds a clear button. */
const PickerButton = ({
  label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
  accessory,
}) => (
  <View className="flex-row items-center gap-2">
    <InputBox
      icon={icon}
      hasError={hasError}
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className="flex-1"
    >
      <AppText variant="reading" tone={valueText ? 'title' : 'secondary'} className="flex-1 py-2">
        {valueText ?? placeholder}
      </AppText>
      <View className="px-2">
        <Icon name="chevron-down" />
      </View>
    </InputBox>
    {onClear && valueText ? (
      <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
    ) : null}
    {accessory}
  </View>
);

export default PickerButton;
