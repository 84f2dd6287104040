import { View } from 'react-native';
import { openScreen } from '../../../services/navigation';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import IconTile from '../../common/IconTile';
import UnsentDrafts from '../../common/UnsentDrafts';
import { describeProgress } from '../team/filingStatuses';

const ReportShortcuts = ({ teamCounts }) => (
  <View className="gap-3 px-4">
    <UnsentDrafts kind="report" />
    <View className="flex-row gap-3">
      {teamCounts ? (
        <Shortcut
          screen="TeamDay"
          title="Team day"
          description={describeProgress(teamCounts).text}
          icon="account-group-outline"
          tone="action"
        />
      ) : null}
      <Shortcut
        screen="ReportTotals"
        title="Totals"
        description="With charts"
        icon="chart-bar"
        tone="brand"
      />
    </View>
  </View>
);

const Shortcut = ({ screen, title, description, icon, tone }) => (
  <Card
    isPadded={false}
    onPress={() => openScreen(screen)}
    className="flex-1 flex-row items-center gap-2 p-2.5"
  >
    <IconTile icon={icon} tone={tone} />
    <View className="flex-1">
      <AppText variant="strong">{title}</AppText>
      <AppText variant="meta">{description}</AppText>
    </View>
  </Card>
);

export default ReportShortcuts;
