import { View } from 'react-native';
import { openScreen } from '../../../services/navigation';
import { useDirectory } from '../../../store/directoryStore';
import AppButton from '../../common/AppButton';
import Card from '../../common/Card';
import ConfirmReportButton from '../ConfirmReportButton';
import ReportCardHeader from '../ReportCardHeader';
import ReportContent from '../ReportContent';
import ReportPills from '../ReportPills';
import { FILING_STATUSES } from './filingStatuses';

const TeamReportCard = ({ report, isLate }) => {
  const author = useDirectory().getMember(report.authorId);
  const openLabel = getOpenLabel(report);
  return (
    <Card className="mx-4 mb-3">
      <ReportCardHeader report={report} />
      <ReportPills report={report} leadingPills={[isLate && FILING_STATUSES.late]} />
      <ReportContent report={report} />
      <View className="flex-row gap-3">
        <AppButton
          variant="outline"
          label={openLabel}
          aria-label={`${openLabel}: report of ${author.name}`}
          onPress={() => openScreen('Report', { id: report.id })}
          className="min-w-24"
        />
        <ConfirmReportButton
          report={report}
          isConfirmed={Boolean(report.confirmedAt)}
          aria-label={`Confirm: report of ${author.name}`}
          className="flex-1"
        />
      </View>
    </Card>
  );
};

function getOpenLabel({ isShortened, needsAnswer }) {
  if (isShortened) return 'Read all';
  return needsAnswer ? 'Answer' : 'Open';
}

export default TeamReportCard;
