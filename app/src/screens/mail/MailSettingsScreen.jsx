import { useState } from 'react';
import { View } from 'react-native';
import AppButton from '../../components/common/AppButton';
import Loaded from '../../components/common/Loaded';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import BlockAddressSheet from '../../components/mail/settings/BlockAddressSheet';
import BlockedSenderRow from '../../components/mail/settings/BlockedSenderRow';
import SignatureCard from '../../components/mail/settings/SignatureCard';
import { useCachedData } from '../../hooks/useCachedData';
import { usePagedList } from '../../hooks/usePagedList';
import { blockedSenderStore } from '../../store/mail/mailboxSettingsStore';
import { signatureStore } from '../../store/mail/mailStore';

const NO_BLOCKED_SENDERS = {
  icon: 'account-cancel-outline',
  title: 'Nobody is blocked',
  message: 'Outside mail from an address that you block goes straight to Junk.',
};

const MailSettingsScreen = () => {
  const signatureSource = useCachedData(signatureStore);
  const blockedSenders = usePagedList(blockedSenderStore);
  const [isBlocking, setIsBlocking] = useState(false);

  const renderHeader = (signature) => (
    <View className="gap-4 p-4">
      <Section title="Signature">
        <SignatureCard signature={signature} />
      </Section>
      <Section title="Blocked senders">
        <AppButton
          variant="outline"
          icon="plus"
          label="Block a sender"
          onPress={() => setIsBlocking(true)}
        />
      </Section>
    </View>
  );

  return (
    <Screen title="Mail settings">
      <Loaded source={signatureSource}>
        {({ signature }) => (
          <PagedList
            list={blockedSenders}
            header={renderHeader(signature)}
            renderItem={(blockedSender) => <BlockedSenderRow blockedSender={blockedSender} />}
            empty={NO_BLOCKED_SENDERS}
          />
        )}
      </Loaded>
      {isBlocking ? <BlockAddressSheet onClose={() => setIsBlocking(false)} /> : null}
    </Screen>
  );
};

export default MailSettingsScreen;
