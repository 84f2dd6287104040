import { isEditable } from '@intray/rules/mail/states.js';
import { openScreen } from '../../../services/navigation';
import NoticeStrip from '../../common/NoticeStrip';
import MailStatusCard from '../../mail/status/MailStatusCard';

/** The state of each outside copy. The server sends them to the author only. */
const OutsideCopies = ({ report }) =>
  report.outsideCopies.map(({ reportVersion, mail }) => {
    const title = report.version > 1 ? `Outside copy of version ${reportVersion}` : 'Outside copy';
    const isEdited = reportVersion < report.version;
    const isCancelled = isEditable(mail) && (isEdited || report.withdrawnAt);
    return isCancelled ? (
      <NoticeStrip
        key={mail.id}
        icon="earth-off"
        tone="secondary"
        title={title}
        message={`Cancelled before it left, when you ${isEdited ? 'edited' : 'withdrew'} the report.`}
      />
    ) : (
      <MailStatusCard key={mail.id} mail={mail} title={title}>
        {isEditable(mail) ? <EditReportNotice reportId={report.id} /> : null}
      </MailStatusCard>
    );
  });

const EditReportNotice = ({ reportId }) => {
  const editReport = () => openScreen('ReportCompose', { editedReportId: reportId });
  return (
    <NoticeStrip
      icon="information"
      tone="action"
      message="Text changed in the draft leaves as plain mail, and the report stays as it is."
      actions={[{ label: 'Edit report', onPress: editReport }]}
    />
  );
};

export default OutsideCopies;
