import { flattenUnitTree } from '@intray/rules/org/unitTree.js';
import { useWatch } from 'react-hook-form';
import { WEEKDAY_OPTIONS } from '../../constants/weekdays';
import { useDirectory } from '../../store/directoryStore';
import { useCompany } from '../../store/sessionStore';
import { formatTimeZone } from '../../utils/format';
import Card from '../common/Card';
import ChoiceField from '../fields/ChoiceField';
import DateTimeField from '../fields/DateTimeField';
import SwitchField from '../fields/SwitchField';

/** Edits `isDuty` and `duty` of a daily form. */
const DutyFields = ({ control }) => {
  const [type, isDuty] = useWatch({ control, name: ['type', 'isDuty'] });
  const { units } = useDirectory();
  const { timeZone } = useCompany();
  if (type !== 'daily') return null;
  return (
    <Card>
      <SwitchField
        control={control}
        name="isDuty"
        icon="calendar-clock-outline"
        tone="brand"
        label="Duty"
        description="Members are reminded, and heads see who is missing"
      />
      {isDuty ? (
        <>
          <ChoiceField
            control={control}
            name="duty.unitIds"
            label="Units"
            hint={units.length > 0 ? 'Each includes its sub-units' : 'Add units in Admin first'}
            options={flattenUnitTree(units).map(({ id, path }) => ({
              value: id,
              label: path.slice(-2).join(' › '),
            }))}
            isMultiple
          />
          <ChoiceField
            control={control}
            name="duty.weekdays"
            label="Days"
            hint="Nothing is due on the company's holidays and days off"
            options={WEEKDAY_OPTIONS}
            isMultiple
          />
          <DateTimeField
            control={control}
            name="duty.dueTime"
            mode="time"
            label="Due by"
            hint={formatTimeZone(timeZone)}
          />
          <SwitchField
            control={control}
            name="duty.includesHeads"
            label="The heads of these units file too"
          />
        </>
      ) : null}
    </Card>
  );
};

export default DutyFields;
