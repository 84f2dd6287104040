import { View } from 'react-native';

/** A row of controls pinned under a screen's or a sheet's content. */
const FooterBar = ({ children }) => (
  <View className="border-t border-line bg-card dark:border-line-dark dark:bg-card-dark">
    <View className="w-full max-w-3xl flex-row items-center gap-3 self-center px-4 py-3">
      {children}
    </View>
  </View>
);

export default FooterBar;
