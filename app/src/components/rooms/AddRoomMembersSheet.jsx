import { addedMembersSchema } from '@intray/rules/rooms/schemas.js';
import { addRoomMembers } from '../../store/rooms/roomStore';
import MemberListSheet from '../common/MemberListSheet';

const AddRoomMembersSheet = ({ room, onClose }) => (
  <MemberListSheet
    title="Add members"
    submitLabel="Add to room"
    schema={addedMembersSchema}
    field={{
      name: 'memberIds',
      label: 'People',
      hint: 'They can read the earlier messages too.',
      isEligible: (member) => !room.memberIds.includes(member.id),
    }}
    onSubmit={(memberIds) => addRoomMembers(room.id, memberIds)}
    onClose={onClose}
  />
);

export default AddRoomMembersSheet;
