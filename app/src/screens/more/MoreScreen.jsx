import AppButton from '../../components/common/AppButton';
import HeroScreen from '../../components/common/HeroScreen';
import IdentityCard from '../../components/common/IdentityCard';
import RowGroup from '../../components/common/RowGroup';
import ScreenLinkRow from '../../components/common/ScreenLinkRow';
import AppearanceRow from '../../components/more/AppearanceRow';
import { signOut, useCompany, useCurrentMember } from '../../store/sessionStore';

const MoreScreen = () => {
  const member = useCurrentMember();
  const company = useCompany();
  return (
    <HeroScreen title="More" subtitle="Your account and preferences">
      <IdentityCard name={member.name} details={[member.email, company.name]} />
      {member.role === 'admin' ? (
        <RowGroup title="Company">
          <ScreenLinkRow
            screen="Admin"
            title="Admin"
            subtitle="Members, units, forms and company settings"
            icon="shield-account-outline"
            tone="brand"
          />
        </RowGroup>
      ) : null}
      <RowGroup title="Account">
        <ScreenLinkRow
          screen="MyProfile"
          title="Profile"
          subtitle="Phone number and recovery address"
          icon="account-circle-outline"
        />
        <ScreenLinkRow
          screen="Password"
          title="Change password"
          subtitle="Signs out your other devices"
          icon="lock-outline"
          tone="brand"
        />
        <ScreenLinkRow
          screen="NotePin"
          title="PIN for secure notes"
          subtitle="Set or change your PIN"
          icon="dialpad"
          tone="good"
        />
      </RowGroup>
      <RowGroup title="Work">
        <ScreenLinkRow
          screen="MailSettings"
          title="Mail settings"
          subtitle="Signature and blocked senders"
          icon="email-edit-outline"
        />
        <ScreenLinkRow
          screen="AwayDates"
          title="Away dates"
          subtitle="Days on which no report is due from you"
          icon="beach"
          tone="warning"
        />
      </RowGroup>
      <RowGroup title="Preferences">
        <ScreenLinkRow
          screen="NotificationPreferences"
          title="Notification preferences"
          subtitle="Choose which modules notify you"
          icon="bell-outline"
          tone="warning"
        />
        <AppearanceRow />
        <ScreenLinkRow
          screen="DevicePermissions"
          title="Permissions"
          subtitle="Camera, microphone, contacts and phone"
          icon="cellphone-key"
        />
      </RowGroup>
      <AppButton
        variant="dangerOutline"
        icon="logout"
        label="Sign out"
        onPress={signOut}
        className="mt-2"
      />
    </HeroScreen>
  );
};

export default MoreScreen;
