import { reportFormSchema } from '@intray/rules/reports/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import AppButton from '../../components/common/AppButton';
import FooterBar from '../../components/common/FooterBar';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import ChoiceField from '../../components/fields/ChoiceField';
import TextField from '../../components/fields/TextField';
import FormFieldsEditor from '../../components/forms/FormFieldsEditor';
import FormPreview from '../../components/forms/FormPreview';
import DutyFields from '../../components/reports/DutyFields';
import { REPORT_TYPE_OPTIONS } from '../../constants/reportTypes';
import { useAction } from '../../hooks/useAction';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../services/toasts';
import { requestConfirmation } from '../../store/confirmationStore';
import { getDirectory } from '../../store/directoryStore';
import { retireReportForm, saveReportForm } from '../../store/reports/reportFormStore';
import { getAccount } from '../../store/sessionStore';

const DEFAULT_DUE_TIME = '18:00';

// The editor keeps the duty's fields while its switch is off.
const editorSchema = reportFormSchema.transform(({ isDuty, ...values }) =>
  isDuty === false || values.type !== 'daily' ? { ...values, duty: null } : values,
);

const ReportFormEditorScreen = ({ route }) => {
  const savedForm = route.params?.reportForm;
  const [initialValues] = useState(() => createInitialValues(savedForm));
  const form = useAppForm(editorSchema, initialValues);
  const closeScreen = useDiscardGuard(form);
  const { control } = form;

  const [saveForm, isSaving] = useSubmit(form, async (values) => {
    await saveReportForm(values);
    showToast('Form saved');
    closeScreen();
  });

  const [retireForm] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Retire this form?',
      message: 'It is no longer offered or due. Reports written on it, and their totals, stay.',
      confirmLabel: 'Retire',
    });
    if (!isConfirmed) return;
    await retireReportForm(savedForm.id);
    closeScreen();
  });

  return (
    <Screen
      title={savedForm ? 'Edit form' : 'New form'}
      actions={
        savedForm ? (
          <IconButton icon="delete-outline" label="Retire form" onPress={retireForm} />
        ) : null
      }
    >
      <ScrollBody>
        <TextField
          control={control}
          name="name"
          label="Form name"
          hint={savedForm && 'Changes never affect reports that are already written.'}
          isRequired
        />
        {savedForm ? null : (
          <ChoiceField control={control} name="type" label="Type" options={REPORT_TYPE_OPTIONS} />
        )}
        <DutyFields control={control} />
        <FormFieldsEditor control={control} />
        <FormPreview control={control} />
      </ScrollBody>
      <FooterBar>
        <AppButton label="Save form" isLoading={isSaving} onPress={saveForm} className="flex-1" />
      </FooterBar>
    </Screen>
  );
};

function createInitialValues(savedForm) {
  const { workingDays } = getAccount().company;
  const duty = savedForm?.duty ?? { unitIds: [], weekdays: workingDays, dueTime: DEFAULT_DUE_TIME };
  return {
    ...(savedForm ?? { id: randomUUID(), name: '', type: 'daily', fields: [] }),
    isDuty: Boolean(savedForm?.duty),
    duty: { includesHeads: false, ...duty, unitIds: duty.unitIds.filter(getDirectory().findUnit) },
  };
}

export default ReportFormEditorScreen;
