import { useEffect } from 'react';
import { View } from 'react-native';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { isUnreadNote, markNoteRead } from '../../store/noteStore';
import { useCurrentMember } from '../../store/sessionStore';
import { formatInstant } from '../../utils/format';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import FooterBar from '../common/FooterBar';
import LinkedText from '../common/LinkedText';
import ScrollBody from '../common/ScrollBody';
import AttachmentList from '../files/AttachmentList';
import NoteScheduleNotice from './NoteScheduleNotice';
import SecureNoteContent from './SecureNoteContent';

const NoteDetail = ({ note }) => {
  const { id: memberId } = useCurrentMember();
  const { getMember } = useDirectory();
  const sender = getMember(note.senderId);
  const isSender = sender.id === memberId;
  const joinNames = (memberIds) => memberIds.map((id) => getMember(id).name).join(', ');

  // The server marks a secure note as read when it is unlocked.
  const shouldMarkRead = !note.secure && isUnreadNote(note, memberId);
  useEffect(() => {
    if (shouldMarkRead) markNoteRead(note.id, memberId);
  }, [shouldMarkRead, note.id, memberId]);

  return (
    <>
      <ScrollBody>
        <View className="flex-row items-center gap-3">
          <Avatar name={sender.name} />
          <View className="flex-1">
            <AppText variant="heading">{sender.name}</AppText>
            <AppText variant="meta">{formatInstant(note.sentAt ?? note.createdAt)}</AppText>
          </View>
        </View>
        <NoteScheduleNotice note={note} />
        {note.secure ? (
          <SecureNoteContent noteId={note.id} />
        ) : (
          <>
            <Card>
              <LinkedText text={note.body} />
            </Card>
            <AttachmentList files={note.attachments} />
          </>
        )}
        <Card>
          <DetailRow label="To" value={joinNames(note.recipientIds)} />
          {isSender && note.state === 'sent' ? (
            <DetailRow label="Read by" value={joinNames(note.readBy) || 'Nobody yet'} />
          ) : null}
        </Card>
      </ScrollBody>
      <NoteActions note={note} canReply={!isSender && sender.active} />
    </>
  );
};

const NoteActions = ({ note: { senderId, body, attachments, secure }, canReply }) => {
  if (secure && !canReply) return null;
  return (
    <FooterBar>
      {secure ? null : (
        <AppButton
          variant="outline"
          icon="share-outline"
          label="Forward"
          onPress={() => openScreen('NoteCompose', { body, attachments })}
          className="flex-1"
        />
      )}
      {canReply ? (
        <AppButton
          icon="reply-outline"
          label="Reply"
          onPress={() => openScreen('NoteCompose', { recipientIds: [senderId], secure })}
          className="flex-1"
        />
      ) : null}
    </FooterBar>
  );
};

export default NoteDetail;
