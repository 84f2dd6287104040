import { View } from 'react-native';
import AppText from './AppText';

const DetailRow = ({ label, value }) => (
  <View className="flex-row justify-between gap-4">
    <AppText tone="secondary" className="max-w-[50%]">
      {label}
    </AppText>
    <AppText variant="strong" selectable className="min-w-0 flex-1 text-right">
      {value}
    </AppText>
  </View>
);

export default DetailRow;
