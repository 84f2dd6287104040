import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { addServerEventListener } from '../../services/socket';
import { loadNewerMessages, loadOlderMessages, messageStore } from '../../store/rooms/messageStore';
import { hasNewerMessages, hasOlderMessages } from '../../utils/messageHistory';
import { useAction } from '../useAction';
import { useCachedData } from '../useCachedData';

/**
 * Reads a room's newest messages, or those around `messageId`. Besides the result of
 * `useCachedData` it returns `olderPage` and `newerPage`: `{exists, isLoading, load}`.
 */
export function useMessageHistory(roomId, messageId) {
  const params = { roomId, messageId };
  const source = useCachedData(messageStore, params);
  const [loadOlder, isLoadingOlder] = useAction(() => loadOlderMessages(params));
  const [loadNewer, isLoadingNewer] = useAction(() => loadNewerMessages(params));
  useFocusEffect(useCallback(() => refreshOnGap({ roomId, messageId }), [roomId, messageId]));

  const isLoaded = source.data !== undefined;
  return {
    ...source,
    olderPage: {
      exists: isLoaded && hasOlderMessages(source.data),
      isLoading: isLoadingOlder,
      load: loadOlder,
    },
    newerPage: {
      exists: isLoaded && hasNewerMessages(source.data),
      isLoading: isLoadingNewer,
      load: loadNewer,
    },
  };
}

// A message that arrives while a refresh is in flight may be in neither the history nor the response.
const refreshOnGap = (params) =>
  addServerEventListener('message.new', (message) => {
    if (message.roomId !== params.roomId) return;
    const history = messageStore.getData(params);
    if (!history || hasNewerMessages(history)) messageStore.refresh(params);
  });
