import { getDraftKind } from '../../services/drafts/draftKinds';
import { useDrafts } from '../../services/drafts/draftStore';
import { openScreen } from '../../services/navigation';
import { useIsOnline } from '../../store/connectionStore';
import NoticeStrip from '../common/NoticeStrip';

/** Lists the drafts marked "Not sent": those of `kind`, or all. Online, one tap sends each. */
const UnsentDrafts = ({ kind }) => {
  const drafts = useDrafts(
    (draft) => draft.isUnsent && (kind ? draft.kind === kind : getDraftKind(draft.kind).screen),
  );

  return drafts.map((draft) => <UnsentDraftStrip key={draft.id} draft={draft} />);
};

const UnsentDraftStrip = ({ draft: { kind, id, values, isSending } }) => {
  const isOnline = useIsOnline();
  const { screen, getTitle } = getDraftKind(kind);
  const message = getTitle(values);
  if (isSending) return <NoticeStrip icon="send" tone="action" title="Sending" message={message} />;

  const openAction = { label: 'Open', onPress: () => openScreen(screen, { id }) };
  const sendAction = {
    label: 'Send now',
    onPress: () => openScreen(screen, { id, sendNow: true }),
  };
  const actions = isOnline ? [openAction, sendAction] : [openAction];
  return <NoticeStrip icon="send-clock" title="Not sent" message={message} actions={actions} />;
};

export default UnsentDrafts;
