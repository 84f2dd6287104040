import { ScrollView, View } from 'react-native';
import Chip from './Chip';

/**
 * A scrolling row with its own gutter: one choice among `options` (`{value, label, icon}`),
 * followed by any `children`.
 */
const ChipRow = ({ label, options = [], value, onChange, children }) => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {options.length > 0 ? (
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      ) : null}
      {children}
    </ScrollView>
  </View>
);

export default ChipRow;
