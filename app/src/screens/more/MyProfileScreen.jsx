import { useState } from 'react';
import AppText from '../../components/common/AppText';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AccountDetails from '../../components/more/AccountDetails';
import { describeCredentialReset } from '../../components/more/CredentialResetNotice';
import PhoneSheet from '../../components/more/PhoneSheet';
import RecoveryEmailSheet from '../../components/more/RecoveryEmailSheet';
import { useCurrentMember } from '../../store/sessionStore';
import { formatInstant } from '../../utils/format';

const MyProfileScreen = () => {
  const member = useCurrentMember();
  const { phone, recoveryEmail, credentialResets = [] } = member;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title="Your profile">
      <ScrollBody>
        <AccountDetails member={member}>
          <AppText variant="meta">An administrator changes these for you.</AppText>
        </AccountDetails>
        <RowGroup title="Yours to change">
          <ListRow
            icon="phone-outline"
            tone="good"
            title="Phone"
            subtitle={phone || 'Add a number so that colleagues can call you'}
            onPress={() => setOpenSheet('phone')}
          />
          <ListRow
            icon="email-lock-outline"
            title="Recovery address"
            subtitle={recoveryEmail ?? 'Add one in case you forget your password'}
            onPress={() => setOpenSheet('recoveryEmail')}
          />
        </RowGroup>
        {credentialResets.length > 0 ? (
          <RowGroup title="Changes by administrators">
            {credentialResets.map((reset) => (
              <ListRow
                key={reset.id}
                icon="shield-alert-outline"
                tone="warning"
                title={describeCredentialReset(reset)}
                subtitle={formatInstant(reset.createdAt)}
              />
            ))}
          </RowGroup>
        ) : null}
      </ScrollBody>
      {openSheet === 'phone' ? <PhoneSheet phone={phone} onClose={closeSheet} /> : null}
      {openSheet === 'recoveryEmail' ? (
        <RecoveryEmailSheet recoveryEmail={recoveryEmail} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
};

export default MyProfileScreen;
