import { getDraftKind } from '../../services/drafts/draftKinds';
import { useDrafts } from '../../services/drafts/draftStore';
import { openScreen } from '../../services/navigation';
import { useIsOnline } from '../../store/connectionStore';
import NoticeStrip from '../common/NoticeStrip';

/** Lists the drafts marked "Not sent": those of `kind`, or all. Online, one tap sends each. */
const UnsentDrafts = ({ kind }) => {
  const isOnline = useIsOnline();
  const drafts = useDrafts(
    (draft) => draft.isUnsent && (kind ? draft.kind === kind : getDraftKind(draft.kind).screen),
  );

  return drafts.map((draft) => {
    const { screen, getTitle } = getDraftKind(draft.kind);
    const openDraft = () => openScreen(screen, { id: draft.id, sendNow: isOnline });
    return (
      <NoticeStrip
        key={draft.id}
        icon="send-clock"
        title="Not sent"
        message={getTitle(draft.values)}
        actions={[{ label: isOnline ? 'Send now' : 'Open', onPress: openDraft }]}
      />
    );
  });
};

export default UnsentDrafts;
