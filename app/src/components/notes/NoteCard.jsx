import { View } from 'react-native';
import { useDirectory } from '../../store/directoryStore';
import { getNoteExcerpt } from '../../store/noteOutboxStore';
import { isUnreadNote } from '../../store/noteStore';
import { useCompany, useCurrentMember } from '../../store/sessionStore';
import { formatListTime, formatZonedInstant } from '../../utils/format';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import StatePill from '../common/StatePill';

const OUTGOING_STATES = {
  draft: { label: 'Draft', tone: 'secondary', icon: 'pencil-outline' },
  queued: { label: 'Waiting to send', tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { label: 'Not sent', tone: 'danger', icon: 'alert-circle-outline' },
  scheduled: { tone: 'action', icon: 'clock-outline' },
  cancelled: { label: 'Cancelled', tone: 'secondary', icon: 'cancel' },
  sent: { tone: 'good', icon: 'send-outline' },
};

/** `note` is a note from the server, or one from `useUnsentNotes`. */
const NoteCard = ({ note, isIncoming = false, onPress }) => {
  const { getMember } = useDirectory();
  const member = useCurrentMember();
  const isUnread = isIncoming && isUnreadNote(note, member.id);
  const { icon, tone } = OUTGOING_STATES[note.state];
  const title = isIncoming
    ? getMember(note.senderId).name
    : describeRecipients(note.recipientIds.map(getMember));

  return (
    <Card onPress={onPress} className="mx-4 mb-3 flex-row">
      {isIncoming ? <Avatar name={title} /> : <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {isUnread ? <StatePill label="New" tone="action" /> : null}
          <AppText variant="meta">{formatListTime(note.sentAt ?? note.createdAt)}</AppText>
        </View>
        <View className="flex-row items-center gap-1">
          {note.secure ? <Icon name="lock" size={14} tone="brand" /> : null}
          <AppText variant={isUnread ? 'strong' : 'body'} numberOfLines={2} className="flex-1">
            {getNoteExcerpt(note) || 'No text yet'}
          </AppText>
        </View>
        {isIncoming ? null : <OutgoingStatus note={note} />}
      </View>
    </Card>
  );
};

function describeRecipients([first, ...others]) {
  if (!first) return 'No recipients yet';
  return others.length > 0 ? `To ${first.name} +${others.length}` : `To ${first.name}`;
}

const OutgoingStatus = ({ note }) => {
  const { timeZone } = useCompany();
  return (
    <View className="mt-1 items-start gap-1">
      <StatePill label={describeState(note, timeZone)} tone={OUTGOING_STATES[note.state].tone} />
      {note.errorMessage ? (
        <AppText variant="meta" tone="danger">
          {note.errorMessage}
        </AppText>
      ) : null}
    </View>
  );
};

function describeState({ state, scheduledAt, readBy, recipientIds }, timeZone) {
  if (state === 'scheduled') return formatZonedInstant(scheduledAt, timeZone);
  if (state === 'sent') return `Read by ${readBy.length} of ${recipientIds.length}`;
  return OUTGOING_STATES[state].label;
}

export default NoteCard;
