import { useState } from 'react';
import { usePreferenceStore } from '../../store/preferenceStore';
import ListRow from '../common/ListRow';
import OptionSheet from '../fields/OptionSheet';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Same as device', icon: 'theme-light-dark', tone: 'good' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny', tone: 'warning' },
  { value: 'dark', label: 'Dark', icon: 'weather-night', tone: 'brand' },
];

const AppearanceRow = () => {
  const appearance = usePreferenceStore((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        subtitle={APPEARANCE_OPTIONS.find(({ value }) => value === appearance).label}
        icon="theme-light-dark"
        tone="good"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onSelect={(value) => usePreferenceStore.setState({ appearance: value })}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default AppearanceRow;
