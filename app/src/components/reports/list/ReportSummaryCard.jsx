import { useCurrentMember } from '../../../store/sessionStore';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import ReportCardHeader from '../ReportCardHeader';
import ReportFigures from '../ReportFigures';
import ReportPills from '../ReportPills';

const CONFIRMED_PILL = { label: 'Confirmed', icon: 'check', tone: 'good' };

const ReportSummaryCard = ({ report, isOpen, onPress }) => {
  const isAuthor = useCurrentMember().id === report.authorId;
  const receiptPill = isAuthor ? getAuthorPill(report.receipts) : getReaderPill(report);
  return (
    <Card
      onPress={onPress}
      className={`border-2 ${isOpen ? 'border-action dark:border-action-dark' : 'border-card dark:border-card-dark'}`}
    >
      <ReportCardHeader report={report} />
      <ReportFigures figures={report.figures} />
      {report.excerpt ? <AppText numberOfLines={2}>{report.excerpt}</AppText> : null}
      <ReportPills report={report} leadingPills={[receiptPill]} />
    </Card>
  );
};

function getReaderPill({ readAt, confirmedAt }) {
  if (confirmedAt) return CONFIRMED_PILL;
  return readAt ? null : { label: 'Unread', icon: 'circle', tone: 'action' };
}

function getAuthorPill({ readerCount, readCount, confirmedCount }) {
  const describeShare = (state, count) =>
    count === readerCount ? state : `${state} by ${count} of ${readerCount}`;
  if (readerCount === 0) return null;
  if (confirmedCount > 0) {
    return { ...CONFIRMED_PILL, label: describeShare('Confirmed', confirmedCount) };
  }
  return readCount > 0
    ? { label: describeShare('Read', readCount), icon: 'eye-outline' }
    : { label: 'Not read yet', icon: 'eye-off-outline' };
}

export default ReportSummaryCard;
