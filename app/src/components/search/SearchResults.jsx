import { View } from 'react-native';
import { MODULES } from '../../constants/modules';
import { usePagedList } from '../../hooks/usePagedList';
import { openLink } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { searchResultStore } from '../../store/searchStore';
import { formatListTime } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import HighlightedText from '../common/HighlightedText';
import IconTile from '../common/IconTile';
import PagedList from '../common/PagedList';

const SearchResults = ({ query, module, onClearModule }) => {
  const list = usePagedList(searchResultStore, { q: query, modules: module });
  const results = groupByModule(list.items);
  return (
    <PagedList
      list={{ ...list, items: results }}
      // A new page lands inside the groups above, so with several modules it loads only on a tap.
      onEndReached={module ? list.loadNextPage : undefined}
      renderItem={(result, index) => (
        <View className="px-4 pb-2">
          {result.module === results[index - 1]?.module ? null : (
            <AppText variant="overline" role="heading" className="py-2">
              {MODULES[result.module].label}
            </AppText>
          )}
          <ResultCard result={result} query={query} />
        </View>
      )}
      empty={{
        icon: 'magnify-close',
        title: 'No results',
        message: `Nothing that you can see contains “${query}”.`,
        action: module && {
          label: 'Search everywhere',
          variant: 'outline',
          onPress: onClearModule,
        },
      }}
    />
  );
};

const ResultCard = ({ result, query }) => {
  const { getMember } = useDirectory();
  const { icon, tone } = MODULES[result.module];
  return (
    <Card onPress={() => openLink(result.link)} className="flex-row">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <HighlightedText variant="rowTitle" text={result.title} query={query} numberOfLines={2} />
        <AppText variant="meta">
          {result.authorId ? `${getMember(result.authorId).name} · ` : ''}
          {formatListTime(result.createdAt)}
        </AppText>
        <HighlightedText text={result.excerpt} query={query} numberOfLines={2} />
      </View>
    </Card>
  );
};

/** Orders the groups by their newest result. */
function groupByModule(results) {
  const moduleNames = [...new Set(results.map((result) => result.module))];
  return moduleNames.flatMap((name) => results.filter((result) => result.module === name));
}

export default SearchResults;
