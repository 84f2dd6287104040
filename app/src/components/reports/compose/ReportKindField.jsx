import { getReportKindName, REPORT_TYPE_NAMES } from '@intray/rules/reports/layout.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { REPORT_TYPE_OPTIONS } from '../../../constants/reportTypes';
import { useCachedData } from '../../../hooks/useCachedData';
import { requestConfirmation } from '../../../store/confirmationStore';
import { reportFormStore } from '../../../store/reports/reportFormStore';
import { createBlankInputs, toFormSnapshot } from '../../../utils/reportComposerValues';
import FieldFrame from '../../fields/FieldFrame';
import OptionSheet from '../../fields/OptionSheet';
import PickerButton from '../../fields/PickerButton';

/** Chooses type and form together, and calls `onChange({type, form, values})`. */
const ReportKindField = ({ form: { control, getValues }, onChange }) => {
  const [type, reportForm] = useWatch({ control, name: ['type', 'form'] });
  const { data: forms = [] } = useCachedData(reportFormStore);
  const [isOpen, setIsOpen] = useState(false);
  const options = listKindOptions(forms);
  const selectedValue = reportForm?.id ?? type;

  async function selectKind(value) {
    if (value === selectedValue) return;
    const hasInputs = Object.values(getValues('values')).some((input) => (input ?? '') !== '');
    if (hasInputs && !(await confirmFormChange())) return;
    const { kind } = options.find((option) => option.value === value);
    onChange({ ...kind, values: createBlankInputs(kind.form) });
  }

  return (
    <FieldFrame label="Form">
      <PickerButton
        label="Form"
        icon="form-select"
        valueText={getReportKindName({ type, form: reportForm })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title="Form"
          options={options}
          value={selectedValue}
          onSelect={selectKind}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
};

const listKindOptions = (forms) =>
  REPORT_TYPE_OPTIONS.flatMap(({ value: type, icon, tone }) =>
    [...forms.filter((form) => form.type === type && !form.isRetired), null].map((form) => ({
      value: form?.id ?? type,
      label: getReportKindName({ type, form }),
      subtitle: form ? REPORT_TYPE_NAMES[type] : 'Free text, without a form',
      icon,
      tone,
      kind: { type, form: toFormSnapshot(form) },
    })),
  );

const confirmFormChange = () =>
  requestConfirmation({
    title: 'Change the form?',
    message: "What you typed in this form's fields is removed. The body and files stay.",
    confirmLabel: 'Change',
  });

export default ReportKindField;
