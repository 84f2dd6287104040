import { findListedRoom, roomStore } from '../../store/rooms/roomStore';
import { useCachedData } from '../useCachedData';

/** Like `useCachedData` for one room. Until that loads, as when offline, the list's copy is used. */
export function useRoom(roomId) {
  const source = useCachedData(roomStore, { id: roomId });
  const isNotFound = source.error?.status === 404;
  return { ...source, data: isNotFound ? undefined : (source.data ?? findListedRoom(roomId)) };
}
