import { archiveItemChangesSchema } from '@intray/rules/archive/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import { updateArchiveItem } from '../../store/archiveStore';
import FormSheet from '../common/FormSheet';
import RecipientField from '../fields/RecipientField';

const ShareWithMembersSheet = ({ item, onClose }) => {
  const form = useAppForm(archiveItemChangesSchema, { sharedWith: item.sharedWith });
  return (
    <FormSheet
      title="Share with members"
      form={form}
      submitLabel="Save"
      onSubmit={(changes) => updateArchiveItem(item.id, changes)}
      onClose={onClose}
    >
      <RecipientField
        control={form.control}
        name="sharedWith"
        label="Shared with"
        hint="They can read and download it. Tap a name to stop sharing."
        isEligible={(member) => member.id !== item.ownerId}
      />
    </FormSheet>
  );
};

export default ShareWithMembersSheet;
