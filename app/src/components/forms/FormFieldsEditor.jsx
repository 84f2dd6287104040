import { MAX_FORM_FIELD_COUNT } from '@intray/rules/limits.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FORM_FIELD_TYPE_OPTIONS } from '../../constants/formFieldTypes';
import AppButton from '../common/AppButton';
import ListRow from '../common/ListRow';
import ReorderMenu from '../common/ReorderMenu';
import RowGroup from '../common/RowGroup';
import FieldFrame from '../fields/FieldFrame';
import FormFieldSheet from './FormFieldSheet';

const createEmptyField = () => ({
  key: `field_${randomUUID().slice(0, 8)}`,
  label: '',
  type: 'text',
  required: false,
});

/** Edits the ordered field list of a report form or approval template. */
const FormFieldsEditor = ({ control }) => {
  const { field: controller, fieldState } = useController({ control, name: 'fields' });
  const { value: fields, onChange } = controller;
  const [editedField, setEditedField] = useState(null);

  function saveField(savedField) {
    const isNew = !fields.some(({ key }) => key === savedField.key);
    const replaced = fields.map((field) => (field.key === savedField.key ? savedField : field));
    onChange(isNew ? [...fields, savedField] : replaced);
  }

  return (
    <FieldFrame label="Fields" error={fieldState.error}>
      {fields.length > 0 ? (
        <RowGroup>
          {fields.map((field, index) => {
            const type = FORM_FIELD_TYPE_OPTIONS.find(({ value }) => value === field.type);
            return (
              <ListRow
                key={field.key}
                icon={type.icon}
                title={field.label}
                subtitle={[type.label, field.unit, field.required && 'Required']
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => setEditedField(field)}
                accessory={
                  <ReorderMenu
                    title={field.label}
                    items={fields}
                    index={index}
                    onChange={onChange}
                  />
                }
              />
            );
          })}
        </RowGroup>
      ) : null}
      <AppButton
        variant="outline"
        icon="plus"
        label="Add field"
        disabled={fields.length >= MAX_FORM_FIELD_COUNT}
        onPress={() => setEditedField(createEmptyField())}
      />
      {editedField ? (
        <FormFieldSheet
          field={editedField}
          onSave={saveField}
          onClose={() => setEditedField(null)}
        />
      ) : null}
    </FieldFrame>
  );
};

export default FormFieldsEditor;
