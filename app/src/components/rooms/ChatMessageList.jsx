import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../store/connectionStore';
import AppButton from '../common/AppButton';
import IconButton from '../common/IconButton';
import ChatMessageRow from './ChatMessageRow';

// Within this fraction of the list's height from the end, new messages scroll into view.
const FOLLOW_THRESHOLD = 0.3;

/** Shows `messages`, oldest first, starting at `targetId` or else at the end. */
const ChatMessageList = ({ ref, messages, history, targetId, onShowLatest }) => {
  const { olderPage, newerPage } = history;
  const isOnline = useIsOnline();
  const [initialIndex] = useState(() => findInitialIndex(messages, targetId));
  const [isNearEnd, setIsNearEnd] = useState(true);
  // Set only by scrolling, so that a page of newer messages does not pull the list to its end.
  const [isFollowing, setIsFollowing] = useState(!newerPage.exists);

  function trackScrollPosition({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNear = distanceFromEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
    setIsNearEnd(isNear);
    if (isNear && !newerPage.exists) setIsFollowing(true);
  }

  const getPageLoader = (page) => (page.exists && isOnline ? page.load : undefined);

  return (
    <View className="flex-1">
      <FlashList
        ref={ref}
        aria-label="Messages"
        tabIndex={0}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <ChatMessageRow
            message={item}
            previousMessage={messages[index - 1]}
            nextMessage={messages[index + 1]}
            isTarget={item.id === targetId}
          />
        )}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: isFollowing ? FOLLOW_THRESHOLD : undefined,
          animateAutoScrollToBottom: false,
        }}
        ListHeaderComponent={<PageButton label="Earlier messages" page={olderPage} />}
        ListFooterComponent={<PageButton label="Later messages" page={newerPage} />}
        onStartReached={getPageLoader(olderPage)}
        onStartReachedThreshold={1}
        onEndReached={getPageLoader(newerPage)}
        onScroll={trackScrollPosition}
        keyboardShouldPersistTaps="handled"
      />
      {newerPage.exists || !isNearEnd ? (
        <View className="absolute bottom-3 right-3">
          <IconButton
            variant="primary"
            icon="chevron-double-down"
            label="Go to the latest message"
            onPress={onShowLatest}
          />
        </View>
      ) : null}
    </View>
  );
};

const PageButton = ({ label, page }) => (
  <View className="p-1.5">
    {page.exists ? (
      <AppButton variant="text" label={label} isLoading={page.isLoading} onPress={page.load} />
    ) : null}
  </View>
);

// The list starts one message before the target, to show what it replies to.
function findInitialIndex(messages, targetId) {
  const targetIndex = messages.findIndex(({ id }) => id === targetId);
  return targetIndex < 0 ? undefined : Math.max(0, targetIndex - 1);
}

export default ChatMessageList;
