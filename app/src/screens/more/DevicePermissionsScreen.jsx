import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import StatePill from '../../components/common/StatePill';
import PermissionRow, { PERMISSION_STATUS_PILLS } from '../../components/more/PermissionRow';
import { getDevice } from '../../services/device';

const DevicePermissionsScreen = () => (
  <Screen title="Permissions">
    <ScrollBody>
      <AppText>All of these are optional. Intray works without them.</AppText>
      <RowGroup>
        <PermissionRow
          name="camera"
          icon="camera-outline"
          title="Camera"
          subtitle="Without it, photos come from your album"
        />
        <PermissionRow
          name="microphone"
          icon="microphone-outline"
          tone="brand"
          title="Microphone"
          subtitle="Without it, you join meetings muted"
        />
        <PermissionRow
          name="contacts"
          icon="contacts-outline"
          tone="warning"
          title="Contacts"
          subtitle="Only to save a colleague when you ask"
        />
        <PermissionRow
          name="phone"
          icon="phone-outline"
          tone="good"
          title="Phone"
          subtitle="Without it, Call opens the dialer"
        />
        <ListRow
          icon="message-text-outline"
          title="SMS"
          subtitle="Opens your messaging app"
          trailing={<StatePill {...PERMISSION_STATUS_PILLS.unavailable} />}
        />
      </RowGroup>
      <AppButton
        variant="outline"
        icon="cog-outline"
        label="Open system settings"
        onPress={getDevice().permissions.openSystemSettings}
      />
    </ScrollBody>
  </Screen>
);

export default DevicePermissionsScreen;
