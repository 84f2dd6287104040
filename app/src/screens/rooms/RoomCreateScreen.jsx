import { roomSchema } from '@intray/rules/rooms/schemas.js';
import { randomUUID } from 'expo-crypto';
import FormScreen from '../../components/common/FormScreen';
import RecipientField from '../../components/fields/RecipientField';
import TextField from '../../components/fields/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { openScreen } from '../../services/navigation';
import { createRoom } from '../../store/rooms/roomStore';
import { useCurrentMember } from '../../store/sessionStore';

const RoomCreateScreen = () => {
  const currentMember = useCurrentMember();
  const form = useAppForm(roomSchema, { id: randomUUID(), name: '', memberIds: [] });

  return (
    <FormScreen
      title="New room"
      form={form}
      submitLabel="Create room"
      onSubmit={createRoom}
      onSaved={({ id }) => openScreen('Room', { id })}
    >
      <TextField
        control={form.control}
        name="name"
        label="Room name"
        icon="forum-outline"
        placeholder="A team, a customer or a topic"
        isRequired
        autoFocus
      />
      <RecipientField
        control={form.control}
        name="memberIds"
        label="Members"
        hint="You are in the room too. Any member can add more people later."
        isEligible={(member) => member.id !== currentMember.id}
      />
    </FormScreen>
  );
};

export default RoomCreateScreen;
