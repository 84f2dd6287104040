import { reportFormSchema } from '@intray/rules/reports/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import FormScreen from '../../components/common/FormScreen';
import ChoiceField from '../../components/fields/ChoiceField';
import TextField from '../../components/fields/TextField';
import FormFieldsEditor from '../../components/forms/FormFieldsEditor';
import FormPreview from '../../components/forms/FormPreview';
import DutyFields from '../../components/reports/DutyFields';
import { REPORT_TYPE_OPTIONS } from '../../constants/reportTypes';
import { useAppForm } from '../../hooks/useAppForm';
import { showToast } from '../../services/toasts';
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
  const { control } = form;

  async function saveForm(values) {
    await saveReportForm(values);
    showToast('Form saved');
  }

  const deletion = {
    label: 'Retire form',
    confirmation: {
      title: 'Retire this form?',
      message: 'It is no longer offered or due. Reports written on it, and their totals, stay.',
      confirmLabel: 'Retire',
    },
    onDelete: () => retireReportForm(savedForm.id),
  };

  return (
    <FormScreen
      title={savedForm ? 'Edit form' : 'New form'}
      form={form}
      submitLabel="Save form"
      onSubmit={saveForm}
      deletion={savedForm ? deletion : null}
    >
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
    </FormScreen>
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
