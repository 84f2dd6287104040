import { templateSchema } from '@intray/rules/approvals/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import ApprovalLineField from '../../components/approvals/ApprovalLineField';
import FormScreen from '../../components/common/FormScreen';
import NoticeStrip from '../../components/common/NoticeStrip';
import SwitchField from '../../components/fields/SwitchField';
import TextField from '../../components/fields/TextField';
import FormFieldsEditor from '../../components/forms/FormFieldsEditor';
import FormPreview from '../../components/forms/FormPreview';
import { useAppForm } from '../../hooks/useAppForm';
import { showToast } from '../../services/toasts';
import { deleteApprovalTemplate, saveApprovalTemplate } from '../../store/approvalTemplateStore';

const createEmptyTemplate = () => ({
  id: randomUUID(),
  name: '',
  fields: [],
  defaultLine: [],
  lineEditable: false,
});

const ApprovalTemplateEditorScreen = ({ route }) => {
  const isNew = !route.params?.template;
  const [template] = useState(route.params?.template ?? createEmptyTemplate);
  const form = useAppForm(templateSchema, template);
  const { control, clearErrors } = form;

  // Whether the default line may be empty depends on `lineEditable`.
  const lineEditable = useWatch({ control, name: 'lineEditable' });
  useEffect(() => clearErrors('defaultLine'), [lineEditable, clearErrors]);

  async function saveTemplate(values) {
    await saveApprovalTemplate(values, { isNew });
    showToast('Template saved');
  }

  const deletion = {
    label: 'Delete template',
    confirmation: {
      title: `Delete “${template.name}”?`,
      message: 'Documents already submitted with it are kept.',
      confirmLabel: 'Delete',
    },
    async onDelete() {
      await deleteApprovalTemplate(template.id);
      showToast('Template deleted');
    },
  };

  return (
    <FormScreen
      title={isNew ? 'New template' : 'Edit template'}
      form={form}
      submitLabel="Save template"
      onSubmit={saveTemplate}
      deletion={isNew ? null : deletion}
    >
      {isNew ? null : (
        <NoticeStrip
          tone="action"
          icon="information"
          message="Documents already submitted do not change."
        />
      )}
      <TextField control={control} name="name" label="Template name" isRequired />
      <FormFieldsEditor control={control} />
      <ApprovalLineField
        control={control}
        name="defaultLine"
        label="Default approval line"
        hint="An author who is in this line skips their own step"
      />
      <SwitchField
        control={control}
        name="lineEditable"
        label="Authors can edit the line"
        description="They may add, remove and reorder approvers"
      />
      <FormPreview control={control} />
    </FormScreen>
  );
};

export default ApprovalTemplateEditorScreen;
