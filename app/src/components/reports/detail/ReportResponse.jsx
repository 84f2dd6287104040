import { useDirectory } from '../../../store/directoryStore';
import { useCurrentMember } from '../../../store/sessionStore';
import NoticeStrip from '../../common/NoticeStrip';
import ConfirmReportButton from '../ConfirmReportButton';

/** What a reader is asked to do. The author sees nothing here. */
const ReportResponse = ({ report }) => {
  const member = useCurrentMember();
  const author = useDirectory().getMember(report.authorId);
  const receipt = report.readers.find((reader) => reader.memberId === member.id);
  if (!receipt) return null;
  return (
    <>
      {report.needsAnswer ? (
        <NoticeStrip
          icon="comment-question-outline"
          tone="danger"
          title={`${author.name} needs an answer`}
          message="It stays on top of your list until a reader comments."
        />
      ) : null}
      <ConfirmReportButton report={report} isConfirmed={Boolean(receipt.confirmedAt)} />
    </>
  );
};

export default ReportResponse;
