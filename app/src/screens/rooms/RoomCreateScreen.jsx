import { roomSchema } from '@intray/rules/rooms/schemas.js';
import { randomUUID } from 'expo-crypto';
import AppButton from '../../components/common/AppButton';
import FooterBar from '../../components/common/FooterBar';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import RecipientField from '../../components/fields/RecipientField';
import TextField from '../../components/fields/TextField';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { openScreen } from '../../services/navigation';
import { createRoom } from '../../store/rooms/roomStore';
import { useCurrentMember } from '../../store/sessionStore';

const RoomCreateScreen = () => {
  const currentMember = useCurrentMember();
  const form = useAppForm(roomSchema, { id: randomUUID(), name: '', memberIds: [] });
  const closeScreen = useDiscardGuard(form);
  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    const { id } = await createRoom(values);
    closeScreen();
    openScreen('Room', { id });
  });

  return (
    <Screen title="New room">
      <ScrollBody>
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
      </ScrollBody>
      <FooterBar>
        <AppButton
          label="Create room"
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </FooterBar>
    </Screen>
  );
};

export default RoomCreateScreen;
