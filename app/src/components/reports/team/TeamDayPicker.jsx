import { addDaysToDate } from '@intray/rules/dates.js';
import { flattenUnitTree } from '@intray/rules/org/unitTree.js';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { useCurrentMember } from '../../../store/sessionStore';
import ChipRow from '../../common/ChipRow';
import IconButton from '../../common/IconButton';
import DateTimeInput from '../../fields/DateTimeInput';

/** Chooses `query`: the `date`, and optionally the `unitId` of one of the head's units. */
const TeamDayPicker = ({ query, today, onChange }) => {
  const unitOptions = useTeamUnitOptions();
  const changeDate = (date) => onChange({ ...query, date });
  return (
    <>
      <View className="gap-2 px-4">
        <DateTimeInput
          mode="date"
          label="Day"
          value={query.date}
          onChange={changeDate}
          accessory={
            <>
              <IconButton
                icon="chevron-left"
                label="Previous day"
                onPress={() => changeDate(addDaysToDate(query.date, -1))}
              />
              <IconButton
                icon="chevron-right"
                label="Next day"
                disabled={query.date >= today}
                onPress={() => changeDate(addDaysToDate(query.date, 1))}
              />
            </>
          }
        />
      </View>
      {unitOptions.length > 0 ? (
        <ChipRow
          label="Unit"
          options={[{ value: undefined, label: 'Whole team' }, ...unitOptions]}
          value={query.unitId}
          onChange={(unitId) => onChange({ ...query, unitId })}
        />
      ) : null}
    </>
  );
};

function useTeamUnitOptions() {
  const head = useCurrentMember();
  const { units, isWithinUnit } = useDirectory();
  const headedUnits = units.filter((unit) => unit.headId === head.id);
  const isInTeam = (unit) => headedUnits.some(({ id }) => isWithinUnit(unit.id, id));
  const isWholeTeam = (unit) => headedUnits.every(({ id }) => isWithinUnit(id, unit.id));
  return flattenUnitTree(units)
    .filter((unit) => isInTeam(unit) && !isWholeTeam(unit))
    .map((unit) => ({ value: unit.id, label: unit.name }));
}

export default TeamDayPicker;
