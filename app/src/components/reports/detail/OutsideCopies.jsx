import { isEditable } from '@intray/rules/mail/states.js';
import NoticeStrip from '../../common/NoticeStrip';
import MailStatusCard from '../../mailStatus/MailStatusCard';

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
      <MailStatusCard key={mail.id} mail={mail} title={title} />
    );
  });

export default OutsideCopies;
