import { getZonedDateTime, toInstant } from '@intray/rules/dates.js';
import { listSendTimePresets } from '@intray/rules/sendTime.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useCompany } from '../../store/sessionStore';
import { formatTimeZone } from '../../utils/format';
import Chip from '../common/Chip';
import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';

/**
 * An instant picked in the company's zone, from presets or freely. With `isOptional` it has a
 * "Scheduled" switch, and the value is null while that is off.
 */
const SendTimeField = ({ control, name, isOptional = true }) => {
  const { field, fieldState } = useController({ control, name });
  const company = useCompany();
  const { timeZone } = company;
  const [presets] = useState(() => listSendTimePresets(company, new Date()));
  const local = field.value ? getZonedDateTime(field.value, timeZone) : null;

  function changeLocalTime(changes) {
    const { date, time } = { ...local, ...changes };
    field.onChange(toInstant(date, time, timeZone).toISOString());
  }

  return (
    <FieldFrame error={fieldState.error} hint={local && `Times are in ${formatTimeZone(timeZone)}`}>
      {isOptional ? (
        <SwitchRow
          icon="clock-outline"
          label="Scheduled"
          description="Sent later, even if your phone is off"
          value={local !== null}
          onChange={(isOn) => field.onChange(isOn ? presets[0].scheduledAt : null)}
        />
      ) : null}
      {local ? (
        <>
          <View
            role="radiogroup"
            aria-label="Suggested times"
            className="flex-row flex-wrap gap-x-2"
          >
            {presets.map(({ label, scheduledAt }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={scheduledAt === field.value}
                onPress={() => field.onChange(scheduledAt)}
              />
            ))}
          </View>
          {['date', 'time'].map((mode) => (
            <DateTimeInput
              key={mode}
              mode={mode}
              label={`Send ${mode}`}
              value={local[mode]}
              hasError={fieldState.invalid}
              onChange={(value) => changeLocalTime({ [mode]: value })}
            />
          ))}
        </>
      ) : null}
    </FieldFrame>
  );
};

export default SendTimeField;
