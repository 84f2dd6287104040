import { View } from 'react-native';
import { openScreen } from '../../../services/navigation';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import IconTile from '../../common/IconTile';
import ProgressBar from '../../common/ProgressBar';
import { describeProgress } from './filingStatuses';

const TeamDayCard = ({ counts }) => {
  const { text, percent } = describeProgress(counts);
  const details = ['missing', 'away']
    .filter((status) => counts[status] > 0)
    .map((status) => `${counts[status]}\u00a0${status}`);
  const description = [text, ...details].join(' · ');
  return (
    <Card aria-label={`Team day: ${description}`} onPress={() => openScreen('TeamDay')}>
      <View className="flex-row items-center gap-3">
        <IconTile icon="account-group-outline" tone="action" size="medium" isSolid />
        <View className="flex-1">
          <AppText variant="rowTitle">Team day</AppText>
          <AppText tone="secondary">{description}</AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
      {percent === null ? null : <ProgressBar label={text} percent={percent} tone="good" />}
    </Card>
  );
};

export default TeamDayCard;
