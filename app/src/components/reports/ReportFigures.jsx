import { View } from 'react-native';
import AppText from '../common/AppText';

/** Number fields side by side. `figures` are `{key, label, text}`. */
const ReportFigures = ({ figures }) =>
  figures.length > 0 ? (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-xl bg-page px-3 py-2 dark:bg-page-dark">
      {figures.map(({ key, label, text }) => (
        <View key={key} className="max-w-full grow">
          <AppText variant="meta">{label}</AppText>
          <AppText variant="rowTitle">{text}</AppText>
        </View>
      ))}
    </View>
  ) : null;

export default ReportFigures;
