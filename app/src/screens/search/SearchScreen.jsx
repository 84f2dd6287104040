import { MAX_SEARCH_QUERY_LENGTH } from '@intray/rules/limits.js';
import { SEARCH_MODULES } from '@intray/rules/modules.js';
import { isSearchableQuery, SEARCH_QUERY_MESSAGE } from '@intray/rules/search.js';
import { useState } from 'react';
import { View } from 'react-native';
import EmptyNotice from '../../components/common/EmptyNotice';
import ModuleFilter from '../../components/common/ModuleFilter';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import SearchField from '../../components/common/SearchField';
import SearchResults from '../../components/search/SearchResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const SearchScreen = () => {
  const [text, setText] = useState('');
  const [module, setModule] = useState();
  const query = useDebouncedValue(text.trim());

  return (
    <Screen title="Search">
      <View className="w-full max-w-3xl gap-2 self-center pb-1 pt-3">
        <View className="px-4">
          <SearchField
            label="Search all work"
            value={text}
            onChange={setText}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
          />
        </View>
        <ModuleFilter moduleNames={SEARCH_MODULES} value={module} onChange={setModule} />
      </View>
      {isSearchableQuery(query) ? (
        <SearchResults query={query} module={module} onClearModule={() => setModule(undefined)} />
      ) : (
        <ScrollBody>
          <EmptyNotice
            icon="text-search"
            title={SEARCH_QUERY_MESSAGE}
            message="Part of a word, a name or a file name is enough. You find only what is shared with you."
          />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default SearchScreen;
