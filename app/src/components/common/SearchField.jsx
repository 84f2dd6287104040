import { View } from 'react-native';
import InputBox from '../fields/InputBox';
import PlainInput from '../fields/PlainInput';
import IconButton from './IconButton';

/** With `onOpenFilters` it has a filter button, which shows a dot while `hasFilters`. */
const SearchField = ({ label, value, onChange, onOpenFilters, hasFilters, ...inputProps }) => (
  <InputBox icon="magnify">
    <PlainInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
    />
    {value ? (
      <IconButton variant="plain" icon="close" label="Clear search" onPress={() => onChange('')} />
    ) : null}
    {onOpenFilters ? (
      <View>
        <IconButton variant="plain" icon="tune-variant" label="Filters" onPress={onOpenFilters} />
        {hasFilters ? (
          <View className="absolute right-2 top-2 h-2 w-2 rounded-full bg-action" />
        ) : null}
      </View>
    ) : null}
  </InputBox>
);

export default SearchField;
