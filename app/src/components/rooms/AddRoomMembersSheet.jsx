import { addedMembersSchema } from '@intray/rules/rooms/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import { addRoomMembers } from '../../store/roomStore';
import FormSheet from '../common/FormSheet';
import RecipientField from '../fields/RecipientField';

const AddRoomMembersSheet = ({ room, onClose }) => {
  const form = useAppForm(addedMembersSchema, { memberIds: [] });
  return (
    <FormSheet
      title="Add members"
      form={form}
      submitLabel="Add to room"
      onSubmit={({ memberIds }) => addRoomMembers(room.id, memberIds)}
      onClose={onClose}
    >
      <RecipientField
        control={form.control}
        name="memberIds"
        label="People"
        hint="They can read the earlier messages too."
        isEligible={(member) => !room.memberIds.includes(member.id)}
      />
    </FormSheet>
  );
};

export default AddRoomMembersSheet;
