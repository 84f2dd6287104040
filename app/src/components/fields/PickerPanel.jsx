import { View } from 'react-native';
import AppButton from '../common/AppButton';

/** Frames a date picker that is drawn inline, under its field. */
const PickerPanel = ({ onConfirm, onCancel, children }) => (
  <View className="gap-2 overflow-hidden rounded-xl bg-inset p-2 dark:bg-inset-dark">
    <View className="items-center">{children}</View>
    <View className="flex-row gap-2">
      <AppButton label="Cancel" variant="outline" onPress={onCancel} className="flex-1" />
      <AppButton label="Set" onPress={onConfirm} className="flex-1" />
    </View>
  </View>
);

export default PickerPanel;
