import { MAX_SEARCH_QUERY_LENGTH } from '@intray/rules/limits.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useCachedData } from '../../../hooks/useCachedData';
import { useDirectory } from '../../../store/directoryStore';
import { reportFormStore } from '../../../store/reports/reportFormStore';
import { formatPeriod } from '../../../utils/reportFormat';
import RemovablePill from '../../common/RemovablePill';
import SearchField from '../../common/SearchField';
import PeriodChips from '../PeriodChips';
import ReportFilterSheet from './ReportFilterSheet';

const PRESET_NAMES = ['anyDate', 'today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth'];

const ReportFilterBar = ({ filter }) => {
  const { values, changeValues } = filter;
  const { type, authorId, formId, presetName } = values;
  const { getMember } = useDirectory();
  const { data: forms = [] } = useCachedData(reportFormStore);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formName = forms.find((form) => form.id === formId)?.name ?? 'Form';
  const pills = [
    !type && { label: 'Both types', icon: 'file-multiple-outline', reset: { type: 'daily' } },
    !presetName && {
      label: formatPeriod(values),
      icon: 'calendar-outline',
      reset: { presetName: 'anyDate' },
    },
    authorId && { label: getMember(authorId).name, icon: 'account', reset: { authorId: null } },
    formId && { label: formName, icon: 'form-select', reset: { formId: null } },
    values.unread && { label: 'Unread', icon: 'circle-medium', reset: { unread: false } },
  ].filter(Boolean);

  return (
    <View className="gap-1">
      <View className="px-4">
        <SearchField
          label="Search reports"
          value={values.text}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          onChange={(text) => changeValues({ text })}
          hasFilters={pills.length > 0}
          onOpenFilters={() => setIsSheetOpen(true)}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {pills.map(({ reset, ...pill }) => (
            <RemovablePill key={pill.icon} onRemove={() => changeValues(reset)} {...pill} />
          ))}
        </View>
      </View>
      <PeriodChips
        presetNames={PRESET_NAMES}
        today={filter.today}
        value={presetName}
        onChange={(name) => changeValues({ presetName: name })}
      />
      {isSheetOpen ? (
        <ReportFilterSheet filter={filter} forms={forms} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </View>
  );
};

export default ReportFilterBar;
