import { getPeriodPresets } from '@intray/rules/reports/periods.js';
import ChipRow from '../common/ChipRow';

/** Chooses one of `presetNames`. A name, unlike its dates, stays right after midnight. */
const PeriodChips = ({ presetNames, today, ...rowProps }) => {
  const presets = getPeriodPresets(today);
  const options = presetNames.map((name) => ({ value: name, label: presets[name].label }));
  return <ChipRow label="Period" options={options} {...rowProps} />;
};

export default PeriodChips;
