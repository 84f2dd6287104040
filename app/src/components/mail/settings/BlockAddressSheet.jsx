import { blockedSenderSchema } from '@intray/rules/mail/schemas.js';
import { useAppForm } from '../../../hooks/useAppForm';
import { blockSender } from '../../../store/mail/mailboxSettingsStore';
import FormSheet from '../../common/FormSheet';
import AddressField from '../../fields/AddressField';

const BlockAddressSheet = ({ onClose }) => {
  const form = useAppForm(blockedSenderSchema, { address: '' });
  return (
    <FormSheet
      title="Block a sender"
      form={form}
      submitLabel="Block"
      onSubmit={({ address }) => blockSender(address)}
      onClose={onClose}
    >
      <AddressField
        control={form.control}
        name="address"
        label="Mail address"
        hint="Mail from colleagues is never blocked"
        autoFocus
      />
    </FormSheet>
  );
};

export default BlockAddressSheet;
