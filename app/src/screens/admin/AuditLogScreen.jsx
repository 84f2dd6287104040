import { View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { usePagedList } from '../../hooks/usePagedList';
import { auditLogStore } from '../../store/adminStore';
import { useDirectory } from '../../store/directoryStore';
import { formatInstant } from '../../utils/format';

const EMPTY_NOTICE = {
  icon: 'history',
  title: 'Nothing logged yet',
  message: 'Changes to members, units, passwords and company settings appear here.',
};

const AuditLogScreen = () => (
  <Screen title="Audit log">
    <PagedList
      list={usePagedList(auditLogStore)}
      empty={EMPTY_NOTICE}
      renderItem={(entry) => <AuditEntryCard entry={entry} />}
    />
  </Screen>
);

const AuditEntryCard = ({ entry }) => {
  const actor = useDirectory().getMember(entry.actorId);
  return (
    <View className="px-4 pt-3">
      <Card className="flex-row items-center">
        <Avatar name={actor.name} size="small" />
        <View className="flex-1 gap-0.5">
          <AppText variant="label" tone="title">
            {entry.text}
          </AppText>
          <AppText variant="meta">{`${actor.name} · ${formatInstant(entry.createdAt)}`}</AppText>
        </View>
      </Card>
    </View>
  );
};

export default AuditLogScreen;
