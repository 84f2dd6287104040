import { newUnitSchema } from '@intray/rules/org/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { createUnit, updateUnit } from '../../store/adminStore';
import { useDirectory } from '../../store/directoryStore';
import { pickChangedValues } from '../../utils/changedValues';
import FormSheet from '../common/FormSheet';
import MemberSelectField from '../fields/MemberSelectField';
import SelectField from '../fields/SelectField';
import TextField from '../fields/TextField';

/** Edits `unit`, or adds one if it has no id. */
const UnitSheet = ({ unit, onClose }) => {
  const { id, name = '', parentId = null, headId = null } = unit;
  const { isWithinUnit } = useDirectory();
  const parentOptions = useUnitOptions().filter(({ value }) => !isWithinUnit(value, id));
  const [newId] = useState(randomUUID);
  const form = useAppForm(newUnitSchema, { name, parentId, headId });

  const saveUnit = (values) =>
    id ? updateUnit(id, pickChangedValues(values, unit)) : createUnit({ ...values, id: newId });

  return (
    <FormSheet
      title={id ? 'Edit unit' : 'New unit'}
      form={form}
      submitLabel="Save"
      onSubmit={saveUnit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="account-group-outline"
        autoFocus={!id}
        isRequired
      />
      <SelectField
        control={form.control}
        name="parentId"
        label="Part of"
        icon="sitemap-outline"
        placeholder="Top level"
        options={parentOptions}
        isClearable
      />
      <MemberSelectField
        control={form.control}
        name="headId"
        label="Head"
        placeholder="No head"
        isClearable
      />
    </FormSheet>
  );
};

export default UnitSheet;
