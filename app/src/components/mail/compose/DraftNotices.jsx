import NoticeStrip from '../../common/NoticeStrip';
import ReturnNotice from '../status/ReturnNotice';

const DraftNotices = ({ serverCopy, isUnsent, conflictMessage, keepAsNewDraft }) => (
  <>
    {conflictMessage ? (
      <NoticeStrip
        title={conflictMessage}
        message="What you see here is safe on this device."
        actions={[{ label: 'Keep as new', onPress: keepAsNewDraft }]}
      />
    ) : null}
    {isUnsent ? (
      <NoticeStrip
        icon="send-clock"
        title="Not sent"
        message="Tap Send when you have a connection."
      />
    ) : null}
    {serverCopy ? <ReturnNotice mail={serverCopy} /> : null}
  </>
);

export default DraftNotices;
