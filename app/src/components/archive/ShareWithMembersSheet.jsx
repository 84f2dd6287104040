import { archiveItemChangesSchema } from '@intray/rules/archive/schemas.js';
import { updateArchiveItem } from '../../store/archiveStore';
import MemberListSheet from '../common/MemberListSheet';

const ShareWithMembersSheet = ({ item, onClose }) => (
  <MemberListSheet
    title="Share with members"
    schema={archiveItemChangesSchema}
    field={{
      name: 'sharedWith',
      label: 'Shared with',
      hint: 'They can read and download it. Tap a name to stop sharing.',
      isEligible: (member) => member.id !== item.ownerId,
    }}
    initialIds={item.sharedWith}
    submitLabel="Save"
    onSubmit={(sharedWith) => updateArchiveItem(item.id, { sharedWith })}
    onClose={onClose}
  />
);

export default ShareWithMembersSheet;
