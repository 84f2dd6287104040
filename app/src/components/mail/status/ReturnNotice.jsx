import { useDirectory } from '../../../store/directoryStore';
import NoticeStrip from '../../common/NoticeStrip';

/** Says why `mail` came back to Drafts, if it was rejected or the server returned it. */
const ReturnNotice = ({ mail }) => {
  const { getMember } = useDirectory();
  if (mail.state === 'rejected') {
    const rejection = mail.timeline.findLast((event) => event.type === 'rejected');
    return (
      <NoticeStrip
        icon="account-cancel"
        title={`Rejected by ${getMember(rejection.actorId).name}`}
        message={mail.rejectionComment}
      />
    );
  }
  return mail.returnReason ? (
    <NoticeStrip icon="undo" title="Returned to Drafts" message={mail.returnReason} />
  ) : null;
};

export default ReturnNotice;
