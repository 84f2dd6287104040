import { templateSchema } from '@intray/rules/approvals/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import ApprovalLineField from '../../components/approvals/ApprovalLineField';
import AppButton from '../../components/common/AppButton';
import FooterBar from '../../components/common/FooterBar';
import IconButton from '../../components/common/IconButton';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import SwitchField from '../../components/fields/SwitchField';
import TextField from '../../components/fields/TextField';
import FormFieldsEditor from '../../components/forms/FormFieldsEditor';
import FormPreview from '../../components/forms/FormPreview';
import { useAction } from '../../hooks/useAction';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../services/toasts';
import { deleteApprovalTemplate, saveApprovalTemplate } from '../../store/approvalTemplateStore';
import { requestConfirmation } from '../../store/confirmationStore';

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
  const closeScreen = useDiscardGuard(form);

  // Whether the default line may be empty depends on `lineEditable`.
  const lineEditable = useWatch({ control, name: 'lineEditable' });
  useEffect(() => clearErrors('defaultLine'), [lineEditable, clearErrors]);

  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    await saveApprovalTemplate(values, { isNew });
    closeScreen();
    showToast('Template saved');
  });

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${template.name}”?`,
      message: 'Documents already submitted with it are kept.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteApprovalTemplate(template.id);
    closeScreen();
    showToast('Template deleted');
  });

  return (
    <Screen
      title={isNew ? 'New template' : 'Edit template'}
      actions={
        isNew ? null : (
          <IconButton icon="delete-outline" label="Delete template" onPress={confirmDeletion} />
        )
      }
    >
      <ScrollBody>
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
      </ScrollBody>
      <FooterBar>
        <AppButton
          label="Save template"
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </FooterBar>
    </Screen>
  );
};

export default ApprovalTemplateEditorScreen;
