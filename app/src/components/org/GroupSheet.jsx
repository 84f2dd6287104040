import { newGroupSchema } from '@intray/rules/org/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { showToast } from '../../services/toasts';
import { createGroup, updateGroup } from '../../store/orgStore';
import FormSheet from '../common/FormSheet';
import RecipientField from '../fields/RecipientField';
import TextField from '../fields/TextField';

/** Edits `group`, or creates one if it has no id. */
const GroupSheet = ({ group: { id, name = '', memberIds = [] } = {}, onClose }) => {
  const [newId] = useState(randomUUID);
  const form = useAppForm(newGroupSchema, { name, memberIds });

  async function saveGroup(values) {
    await (id ? updateGroup(id, values) : createGroup({ ...values, id: newId }));
    showToast(`${values.name} saved`);
  }

  return (
    <FormSheet
      title={id ? 'Edit group' : 'New group'}
      subtitle="Only you see your groups"
      form={form}
      submitLabel="Save"
      onSubmit={saveGroup}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" isRequired autoFocus={!id} />
      <RecipientField control={form.control} name="memberIds" label="People" />
    </FormSheet>
  );
};

export default GroupSheet;
