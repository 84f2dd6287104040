import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import AppButton from './AppButton';
import EmptyNotice from './EmptyNotice';
import LoadPlaceholder from './LoadPlaceholder';
import RefreshFailureStrip from './RefreshFailureStrip';

// By default FlashList holds the first visible row still, which hides new rows above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * Shows `list`, a result of `usePagedList`, with its loading, failed and empty states. `header`
 * scrolls away with the rows, and `empty` holds the props of an EmptyNotice. Rows bring their own
 * gutter. Other props go to FlashList.
 */
const PagedList = ({ list, header, empty, renderItem, ...props }) => {
  const listRef = useRef(null);
  const [refresh, isRefreshing] = useAction(list.refresh);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.key]);

  return (
    <View className="w-full max-w-3xl flex-1 self-center">
      <RefreshFailureStrip source={list} />
      <FlashList
        ref={listRef}
        data={list.items}
        keyExtractor={list.getItemKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          list.data ? (
            <EmptyNotice {...empty} />
          ) : (
            <LoadPlaceholder error={list.error} onRetry={refresh} />
          )
        }
        ListFooterComponent={<NextPageFooter list={list} />}
        onEndReached={list.nextPageStatus === 'failed' ? undefined : list.loadNextPage}
        onEndReachedThreshold={1}
        refreshing={isRefreshing}
        onRefresh={refresh}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </View>
  );
};

const NextPageFooter = ({ list }) => (
  <View className="p-2">
    {list.hasNextPage ? (
      <AppButton
        variant="text"
        label={list.nextPageStatus === 'failed' ? 'Could not load more. Retry' : 'Show more'}
        isLoading={list.nextPageStatus === 'loading'}
        onPress={list.loadNextPage}
      />
    ) : null}
  </View>
);

export default PagedList;
