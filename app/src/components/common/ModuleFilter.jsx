import { MODULES } from '../../constants/modules';
import ChipRow from './ChipRow';

/** Chooses one of `moduleNames`, or undefined for all of them. */
const ModuleFilter = ({ moduleNames, value, onChange }) => (
  <ChipRow
    label="Module"
    options={[
      { value: undefined, label: 'All' },
      ...moduleNames.map((name) => ({ value: name, label: MODULES[name].label })),
    ]}
    value={value}
    onChange={onChange}
  />
);

export default ModuleFilter;
