import { useEffect } from 'react';
import { MODULES } from '../constants/modules';
import { startConnection } from '../services/connection';
import { getDevice } from '../services/device';
import { rootNavigation } from '../services/navigation';
import { showToast } from '../services/toasts';
import { directoryStore } from '../store/directoryStore';
import { homeStore } from '../store/homeStore';
import { signatureStore } from '../store/mail/mailStore';
import { notificationListStore, openNotification } from '../store/notificationStore';

const SESSION_STORES = [directoryStore, homeStore, signatureStore];

/** Runs what a session needs on every screen: the socket, shared data and notifications. */
export function useLiveSession(token) {
  useEffect(() => {
    if (!token) return undefined;
    const { pushChannel } = getDevice();
    const stopFunctions = [
      startConnection(token),
      ...SESSION_STORES.map((store) => store.watchKey(store.toKey())),
      pushChannel.onNotification(showNotification),
      pushChannel.register(),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [token]);
}

function showNotification(notification) {
  notificationListStore.refreshWatched();
  const route = rootNavigation.getCurrentRoute();
  const isSourceOpen = route.params?.id && route.params.id === notification.link.id;
  if (isSourceOpen || route.name === 'Notifications') return;
  const { icon, tone } = MODULES[notification.module];
  const action = { label: 'Open', onPress: () => openNotification(notification) };
  showToast(notification.text, { icon, tone, action, isLowPriority: true });
}
