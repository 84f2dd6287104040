import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useScrollPinning } from '../../hooks/rooms/useScrollPinning';
import { useIsOnline } from '../../store/connectionStore';
import AppButton from '../common/AppButton';
import IconButton from '../common/IconButton';
import ChatMessageRow from './ChatMessageRow';

const START_AT_BOTTOM = { startRenderingFromBottom: true };

/** Shows `messages`, oldest first, starting at `targetId` or else at the end. */
const ChatMessageList = ({ ref, messages, history, targetId, isInPast, onShowLatest }) => {
  const { olderPage, newerPage } = history;
  const listRef = useRef(null);
  const isOnline = useIsOnline();
  const [initialIndex] = useState(() => findInitialIndex(messages, targetId));
  const { isPinned, pinToEnd, scrollProps } = useScrollPinning(listRef, {
    startsPinned: !targetId || targetId === messages[messages.length - 1].id,
    canPin: !isInPast,
  });
  useImperativeHandle(ref, () => ({ pinToEnd }));

  const getPageLoader = (page) => (page.exists && isOnline ? page.load : undefined);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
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
        maintainVisibleContentPosition={START_AT_BOTTOM}
        ListHeaderComponent={<PageButton label="Earlier messages" page={olderPage} />}
        ListFooterComponent={<PageButton label="Later messages" page={newerPage} />}
        onStartReached={getPageLoader(olderPage)}
        onStartReachedThreshold={1}
        onEndReached={getPageLoader(newerPage)}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      />
      {isPinned ? null : (
        <View className="absolute bottom-3 right-3 rounded-full border border-line bg-card shadow-soft dark:border-secondary dark:bg-card-dark">
          <IconButton
            variant="plain"
            tone="action"
            icon="chevron-double-down"
            label="Go to the latest message"
            onPress={onShowLatest}
          />
        </View>
      )}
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
