import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { markRoomRead } from '../../store/rooms/roomStore';

/** Marks `roomId` as read up to `sequence` while its screen is focused and in the foreground. */
export function useMarkRoomRead(roomId, sequence) {
  useFocusEffect(
    useCallback(() => {
      if (sequence === undefined) return undefined;
      function markReadIfActive(appState) {
        if (appState === 'active') markRoomRead(roomId, sequence);
      }
      markReadIfActive(AppState.currentState);
      const subscription = AppState.addEventListener('change', markReadIfActive);
      return () => subscription.remove();
    }, [roomId, sequence]),
  );
}
