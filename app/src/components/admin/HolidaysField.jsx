import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatPlainDate } from '../../utils/format';
import RemovablePill from '../common/RemovablePill';
import DateTimeInput from '../fields/DateTimeInput';
import FieldFrame from '../fields/FieldFrame';

const HolidaysField = ({ control, name }) => {
  const { field, fieldState } = useController({ control, name });
  const { value: dates, onChange } = field;
  const addDate = (date) => onChange([...new Set([...dates, date])].sort());
  return (
    <FieldFrame
      label="Holidays"
      hint="No report is due and no reminder is sent on these days"
      error={fieldState.error}
    >
      <DateTimeInput mode="date" label="Holiday" placeholder="Add a holiday" onChange={addDate} />
      <View className="flex-row flex-wrap gap-x-2">
        {dates.map((date) => (
          <RemovablePill
            key={date}
            label={formatPlainDate(date)}
            onRemove={() => onChange(dates.filter((other) => other !== date))}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default HolidaysField;
