import { useCachedData } from '../../hooks/useCachedData';
import { useSecureContent } from '../../hooks/useSecureContent';
import { openScreen } from '../../services/navigation';
import { notePinStore } from '../../store/notePinStore';
import AppText from '../common/AppText';
import Card from '../common/Card';
import EmptyNotice from '../common/EmptyNotice';
import Loaded from '../common/Loaded';
import NoticeStrip from '../common/NoticeStrip';
import AttachmentList from '../files/AttachmentList';
import NoteUnlockForm from './NoteUnlockForm';

const SecureNoteContent = ({ noteId }) => {
  const pinStatus = useCachedData(notePinStore);
  const [unlockedNote, setUnlockedNote] = useSecureContent();

  if (unlockedNote) return <UnlockedContent note={unlockedNote} />;
  return (
    <Loaded source={pinStatus}>
      {({ isSet }) =>
        isSet ? <NoteUnlockForm noteId={noteId} onUnlock={setUnlockedNote} /> : <PinSetupPrompt />
      }
    </Loaded>
  );
};

const UnlockedContent = ({ note: { body, attachments, unlockToken } }) => (
  <>
    <NoticeStrip
      tone="brand"
      icon="lock-open-variant-outline"
      title="Secure note"
      message="It cannot be copied or forwarded, and it locks again when you leave."
    />
    <Card>
      <AppText variant="reading" selectable={false}>
        {body}
      </AppText>
    </Card>
    <AttachmentList files={attachments} isSecure unlockToken={unlockToken} />
  </>
);

const PinSetupPrompt = () => (
  <Card isPadded={false}>
    <EmptyNotice
      icon="lock-outline"
      title="Secure note"
      message="Secure notes open with a PIN that only you know. Set yours to read this one."
      action={{ label: 'Set a PIN', onPress: () => openScreen('NotePin') }}
    />
  </Card>
);

export default SecureNoteContent;
