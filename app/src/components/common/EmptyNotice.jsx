import { View } from 'react-native';
import AppButton from './AppButton';
import AppText from './AppText';
import IconTile from './IconTile';

/** `action` holds the props of an AppButton. */
const EmptyNotice = ({ icon, tone = 'brand', title, message, action }) => (
  <View className="items-center gap-2 px-8 py-12">
    <IconTile icon={icon} tone={tone} size="round" />
    <AppText variant="rowTitle" className="mt-2 text-center">
      {title}
    </AppText>
    {message ? (
      <AppText tone="secondary" className="max-w-sm text-center">
        {message}
      </AppText>
    ) : null}
    {action ? <AppButton className="mt-3" {...action} /> : null}
  </View>
);

export default EmptyNotice;
