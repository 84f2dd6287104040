import { getReportKindName } from '@intray/rules/reports/layout.js';
import { View } from 'react-native';
import { REPORT_TYPES } from '../../../constants/reportTypes';
import { openScreen } from '../../../services/navigation';
import { useDirectory } from '../../../store/directoryStore';
import { formatPlainDate } from '../../../utils/format';
import AppText from '../../common/AppText';
import IconTile from '../../common/IconTile';
import NoticeStrip from '../../common/NoticeStrip';
import ReportPills from '../ReportPills';

const ReportHeading = ({ report }) => {
  const author = useDirectory().getMember(report.authorId);
  const { icon, tone } = REPORT_TYPES[report.type];
  const reuseText = () =>
    openScreen('ReportCompose', { copiedReportId: report.id, reportDate: report.reportDate });
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} size="medium" isSolid />
        <View className="flex-1">
          <AppText variant="heading" role="heading" selectable>
            {report.title}
          </AppText>
          <AppText>
            {author.name} · {formatPlainDate(report.reportDate)}
          </AppText>
        </View>
      </View>
      <ReportPills report={report} leadingPills={[{ label: getReportKindName(report), tone }]} />
      {report.withdrawnAt ? (
        <NoticeStrip
          icon="undo"
          message="Only you can see this report now."
          actions={[{ label: 'Write it again', onPress: reuseText }]}
        />
      ) : null}
    </View>
  );
};

export default ReportHeading;
