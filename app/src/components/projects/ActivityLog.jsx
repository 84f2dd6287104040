import { View } from 'react-native';
import { usePagedList } from '../../hooks/usePagedList';
import { useDirectory } from '../../store/directoryStore';
import { projectActivityStore } from '../../store/projectStore';
import { formatInstant } from '../../utils/format';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import PagedList from '../common/PagedList';

const ActivityLog = ({ projectId }) => (
  <PagedList
    list={usePagedList(projectActivityStore, { projectId })}
    renderItem={(activity) => <ActivityRow activity={activity} />}
    empty={{ icon: 'history', title: 'No activity yet' }}
  />
);

const ActivityRow = ({ activity: { actorId, text, createdAt } }) => {
  const { name } = useDirectory().getMember(actorId);
  return (
    <Card className="mx-4 mt-2 flex-row">
      <Avatar name={name} size="small" />
      <View className="flex-1 gap-0.5">
        <AppText>
          <AppText variant="strong">{name}</AppText> {text}
        </AppText>
        <AppText variant="meta">{formatInstant(createdAt)}</AppText>
      </View>
    </Card>
  );
};

export default ActivityLog;
