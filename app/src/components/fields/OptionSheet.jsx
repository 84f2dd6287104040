import { matchesSearchQuery } from '@intray/rules/search.js';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_SHOWN_OPTION_COUNT = 40;

/** Picks one of `options`: `{value, label, subtitle, icon, tone, hasAvatar}`. Long lists get a search. */
const OptionSheet = ({ title, options, value, onSelect, onClose, footer }) => {
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, subtitle = '' }) =>
    matchesSearchQuery(`${label} ${subtitle}`, query),
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer} isPadded={false}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
        <View className="px-4 py-2">
          <SearchField label="Search" value={query} onChange={setQuery} />
        </View>
      ) : null}
      {matches.slice(0, MAX_SHOWN_OPTION_COUNT).map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.subtitle}
          icon={option.icon}
          tone={option.tone}
          leading={option.hasAvatar ? <Avatar name={option.label} /> : null}
          trailing={option.value === value ? <Icon name="check" tone="action" /> : null}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
      {matches.length === 0 || matches.length > MAX_SHOWN_OPTION_COUNT ? (
        <AppText tone="secondary" className="p-4 text-center">
          {matches.length === 0 ? 'Nothing to choose from' : 'Search to see the rest'}
        </AppText>
      ) : null}
    </Sheet>
  );
};

export default OptionSheet;
