import { View } from 'react-native';
import AppText from './AppText';

const Section = ({ title, children }) => (
  <View className="gap-2">
    {title ? (
      <AppText variant="overline" role="heading" className="pt-2">
        {title}
      </AppText>
    ) : null}
    {children}
  </View>
);

export default Section;
