import { getPeriodPresets } from '@intray/rules/reports/periods.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useCachedData } from '../../../hooks/useCachedData';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { reportTotalsStore } from '../../../store/reports/reportTeamStore';
import Chip from '../../common/Chip';
import Loaded from '../../common/Loaded';
import ScrollBody from '../../common/ScrollBody';
import OptionSheet from '../../fields/OptionSheet';
import PickerButton from '../../fields/PickerButton';
import PeriodChips from '../PeriodChips';
import PeriodSheet from '../PeriodSheet';
import TotalsResult from './TotalsResult';

const PRESET_NAMES = ['last7Days', 'thisMonth', 'last30Days', 'lastMonth'];

/** Chooses one of `forms` and a period, and shows their totals. */
const TotalsExplorer = ({ forms }) => {
  const { today } = useCompanyDate();
  const [formId, setFormId] = useState(null);
  const [period, setPeriod] = useState({ presetName: 'last7Days' });
  const [fieldIndex, setFieldIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const form = forms.find(({ id }) => id === formId) ?? forms.find(({ duty }) => duty) ?? forms[0];
  const { from, to } = getPeriodPresets(today)[period.presetName] ?? period;
  const query = { formId: form.id, from, to };
  const source = useCachedData(reportTotalsStore, query);

  return (
    <ScrollBody onRefresh={source.refresh}>
      <PickerButton
        label="Form"
        icon="form-select"
        valueText={form.name}
        onPress={() => setOpenSheet('form')}
      />
      <View className="-mx-4 -my-2">
        <PeriodChips
          presetNames={PRESET_NAMES}
          today={today}
          value={period.presetName}
          onChange={(presetName) => setPeriod({ presetName })}
        >
          <Chip
            label="Other dates"
            icon="calendar-outline"
            isSelected={!period.presetName}
            onPress={() => setOpenSheet('period')}
          />
        </PeriodChips>
      </View>
      <Loaded source={source}>
        {(totals) => (
          <TotalsResult
            totals={totals}
            query={query}
            fieldIndex={fieldIndex < totals.fields.length ? fieldIndex : 0}
            onSelectField={setFieldIndex}
          />
        )}
      </Loaded>
      {openSheet === 'form' ? (
        <OptionSheet
          title="Form"
          options={forms.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.id}
          onSelect={setFormId}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'period' ? (
        <PeriodSheet
          title="Period"
          submitLabel="Show totals"
          initialPeriod={{ from, to }}
          onSubmit={setPeriod}
          onClose={closeSheet}
        />
      ) : null}
    </ScrollBody>
  );
};

export default TotalsExplorer;
