import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

/** Lists the people of an import, which can be thousands, below `children`. */
const ImportRowList = ({ rows, renderRow, children }) => (
  <View className="w-full max-w-3xl flex-1 self-center">
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.userId}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={<View className="gap-3 p-4">{children}</View>}
    />
  </View>
);

export default ImportRowList;
