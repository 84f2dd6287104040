import { sharedAddressSchema } from '@intray/rules/incomingMail/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAppForm, usePendingInput } from '../../hooks/useAppForm';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { showToast } from '../../services/toasts';
import { useCompany } from '../../store/sessionStore';
import {
  createSharedAddress,
  deleteSharedAddress,
  updateSharedAddress,
} from '../../store/sharedAddressStore';
import AppButton from '../common/AppButton';
import FormSheet from '../common/FormSheet';
import AddressField from '../fields/AddressField';
import RecipientField from '../fields/RecipientField';

/** Edits `sharedAddress`, or creates an address if there is none. */
const SharedAddressSheet = ({ sharedAddress, onClose }) => {
  const [domain] = useCompany().domains;
  const [newId] = useState(randomUUID);
  const form = useAppForm(
    sharedAddressSchema,
    sharedAddress ?? { id: newId, address: '', memberIds: [] },
  );

  usePendingInput(form.control, function appendDomain() {
    const text = form.getValues('address').trim();
    if (/^[^@]+@?$/.test(text)) form.setValue('address', text.replace(/@?$/, `@${domain}`));
  });

  async function saveAddress(fields) {
    if (sharedAddress) await updateSharedAddress(sharedAddress.id, fields);
    else await createSharedAddress(fields);
    showToast(`${fields.address} saved`);
  }

  const [confirmDeletion, isDeleting] = useConfirmedAction(
    {
      title: 'Delete this address?',
      message: 'New mail to it will be refused. Mail already received stays.',
      confirmLabel: 'Delete',
    },
    async () => {
      await deleteSharedAddress(sharedAddress.id);
      showToast(`${sharedAddress.address} deleted`);
      onClose();
    },
  );

  return (
    <FormSheet
      title={sharedAddress ? 'Edit shared address' : 'New shared address'}
      form={form}
      submitLabel="Save"
      onSubmit={saveAddress}
      onClose={onClose}
    >
      <AddressField
        control={form.control}
        name="address"
        label="Address"
        icon="at"
        placeholder={`sales@${domain}`}
        autoFocus={!sharedAddress}
      />
      <RecipientField
        control={form.control}
        name="memberIds"
        label="Members"
        hint="Each gets their own copy of new mail"
      />
      {sharedAddress ? (
        <AppButton
          variant="dangerOutline"
          icon="trash-can-outline"
          label="Delete address"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      ) : null}
    </FormSheet>
  );
};

export default SharedAddressSheet;
