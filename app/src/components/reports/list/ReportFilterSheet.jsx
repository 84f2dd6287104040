import { reportFilterSchema } from '@intray/rules/reports/schemas.js';
import { REPORT_TYPE_OPTIONS, REPORT_TYPES } from '../../../constants/reportTypes';
import { useAppForm, useSubmit } from '../../../hooks/useAppForm';
import { useDirectory } from '../../../store/directoryStore';
import AppButton from '../../common/AppButton';
import Sheet from '../../common/Sheet';
import ChoiceField from '../../fields/ChoiceField';
import SelectField from '../../fields/SelectField';
import SwitchField from '../../fields/SwitchField';
import PeriodFields from '../PeriodFields';

const TYPE_OPTIONS = [...REPORT_TYPE_OPTIONS, { value: null, label: 'Both' }];

const ReportFilterSheet = ({ filter, forms, onClose }) => {
  const { members, describeMember } = useDirectory();
  const { from = null, to = null } = filter.query;
  const form = useAppForm(reportFilterSchema, { ...filter.values, from, to });
  const { control } = form;

  const [applyFilters] = useSubmit(form, (values) => {
    const isSamePeriod = values.from === from && values.to === to;
    const changedPresetName = values.from || values.to ? null : 'anyDate';
    filter.changeValues({
      ...values,
      type: forms.find(({ id }) => id === values.formId)?.type ?? values.type,
      presetName: isSamePeriod ? values.presetName : changedPresetName,
    });
    onClose();
  });

  function resetFilters() {
    filter.clearFilters();
    onClose();
  }

  // Members who have left are offered too, since their reports remain.
  const authorOptions = members.map((member) => ({
    value: member.id,
    label: member.name,
    subtitle: member.active ? describeMember(member) : 'No longer a member',
    hasAvatar: true,
  }));
  const formOptions = forms.map(({ id, name, type, isRetired }) => ({
    value: id,
    label: name,
    subtitle: isRetired ? 'Retired' : REPORT_TYPES[type].label,
  }));
  const footer = (
    <>
      <AppButton variant="outline" label="Reset" onPress={resetFilters} className="flex-1" />
      <AppButton label="Apply" onPress={applyFilters} className="flex-1" />
    </>
  );

  return (
    <Sheet title="Filter reports" footer={footer} onClose={onClose}>
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SelectField
        control={control}
        name="authorId"
        label="Author"
        icon="account-outline"
        placeholder="Anyone"
        options={authorOptions}
        isClearable
      />
      <SelectField
        control={control}
        name="formId"
        label="Form"
        icon="form-select"
        placeholder="Any form"
        options={formOptions}
        isClearable
      />
      <PeriodFields control={control} isClearable />
      <SwitchField control={control} name="unread" label="Unread only" />
    </Sheet>
  );
};

export default ReportFilterSheet;
