import { companyChangesSchema } from '@intray/rules/org/schemas.js';
import { useState } from 'react';
import HolidaysField from '../../components/admin/HolidaysField';
import Card from '../../components/common/Card';
import FormScreen from '../../components/common/FormScreen';
import ChoiceField from '../../components/fields/ChoiceField';
import RecipientField from '../../components/fields/RecipientField';
import SelectField from '../../components/fields/SelectField';
import SwitchField from '../../components/fields/SwitchField';
import TextField from '../../components/fields/TextField';
import { WEEKDAY_OPTIONS } from '../../constants/weekdays';
import { useAppForm } from '../../hooks/useAppForm';
import { useCachedData } from '../../hooks/useCachedData';
import { showToast } from '../../services/toasts';
import { timeZoneStore, updateCompany } from '../../store/adminStore';
import { useCompany } from '../../store/sessionStore';
import { pickChangedValues } from '../../utils/changedValues';
import { formatTimeZone } from '../../utils/format';

const CompanySettingsScreen = () => {
  const [initialSettings] = useState(useCompany());
  const timeZoneOptions = useTimeZoneOptions(initialSettings.timeZone);
  const form = useAppForm(companyChangesSchema, initialSettings);
  const { control } = form;

  async function saveSettings(values) {
    await updateCompany(pickChangedValues(values, initialSettings));
    showToast('Company settings saved');
  }

  return (
    <FormScreen title="Company settings" form={form} submitLabel="Save" onSubmit={saveSettings}>
      <Card title="Outside mail">
        <SwitchField
          control={control}
          name="externalMailAllowed"
          label="Allow outside mail"
          description={`Mail and reports to addresses outside ${initialSettings.domains.join(' and ')}`}
          icon="earth"
          tone="warning"
        />
        <RecipientField
          control={control}
          name="externalMailApproverIds"
          label="Approvers"
          placeholder="Nobody: no approval needed"
          hint="With people named here, all outside mail waits for one of them"
        />
      </Card>
      <Card title="Calendar">
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          icon="clock-outline"
          options={timeZoneOptions}
        />
        <ChoiceField
          control={control}
          name="workingDays"
          label="Working days"
          options={WEEKDAY_OPTIONS}
          isMultiple
        />
        <HolidaysField control={control} name="holidays" />
      </Card>
      <Card>
        <TextField control={control} name="name" label="Company name" icon="domain" />
      </Card>
    </FormScreen>
  );
};

// The current zone may be an alias that the server's list lacks.
function useTimeZoneOptions(currentZone) {
  const zones = useCachedData(timeZoneStore).data?.items ?? [];
  return [...new Set([currentZone, ...zones])].map((zone) => ({
    value: zone,
    label: formatTimeZone(zone),
    subtitle: zone.split('/')[0],
  }));
}

export default CompanySettingsScreen;
