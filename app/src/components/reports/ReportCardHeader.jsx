import { View } from 'react-native';
import { REPORT_TYPES } from '../../constants/reportTypes';
import { useDirectory } from '../../store/directoryStore';
import { formatListTime } from '../../utils/format';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';

/** The first row of a report's card. Dailies share one title, so their author leads. */
const ReportCardHeader = ({ report }) => {
  const { name } = useDirectory().getMember(report.authorId);
  const { icon, tone } = REPORT_TYPES[report.type];
  const isDaily = report.type === 'daily';
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {isDaily ? <Avatar name={name} /> : <IconTile icon={icon} tone={tone} isSolid />}
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {isDaily ? name : report.title}
        </AppText>
        <AppText variant="meta" numberOfLines={1}>
          {isDaily ? report.title : name}
        </AppText>
      </View>
      <AppText variant="meta">{formatListTime(report.createdAt)}</AppText>
    </View>
  );
};

export default ReportCardHeader;
