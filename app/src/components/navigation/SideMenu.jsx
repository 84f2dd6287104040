import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentMember } from '../../store/sessionStore';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Gradient from '../common/Gradient';
import IconButton from '../common/IconButton';
import Overlay from '../common/Overlay';

/** A panel at the left edge, headed by the signed-in member. Its children are SideMenuItems. */
const SideMenu = ({ label, onClose, children }) => {
  const member = useCurrentMember();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View
        className="w-[85%] max-w-sm flex-1 bg-card dark:bg-card-dark"
        style={{ paddingBottom: insets.bottom, paddingLeft: insets.left }}
      >
        <Gradient style={{ paddingTop: insets.top }}>
          <View className="flex-row items-center gap-3 px-4 py-6">
            <View className="rounded-full border-2 border-inverse">
              <Avatar name={member.name} />
            </View>
            <View className="flex-1">
              <AppText variant="rowTitle" tone="inverse" numberOfLines={1}>
                {member.name}
              </AppText>
              <AppText variant="meta" tone="inverse" numberOfLines={1}>
                {member.email}
              </AppText>
            </View>
            <IconButton variant="onGradient" icon="close" label="Close menu" onPress={onClose} />
          </View>
        </Gradient>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-2">
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
};

export default SideMenu;
