import { SECOND_MS } from '@intray/rules/limits.js';
import { SESSION_ENDED_CLOSE_CODE } from '@intray/rules/socketProtocol.js';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { accountApi } from '../api/account';
import { http, httpEvents } from '../api/client';
import { connectionEvents, useConnectionStore } from '../store/connectionStore';
import { closeSocket, hasSocket, openSocket } from './socket';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Keeps the socket open and `isOnline` current for a session. Returns a function that stops it. */
export function startConnection(token) {
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  // A failed WebSocket handshake hides its status, so REST finds out whether the session is valid.
  async function connectSocket() {
    clearTimeout(retryTimer);
    if (isStopped || hasSocket() || AppState.currentState === 'background') return;
    try {
      connectionEvents.emitEvent('account', await accountApi.getAccount());
    } catch {
      return scheduleRetry();
    }
    if (!isStopped && !hasSocket()) openSocket(token, { onOpen: handleOpen, onClose: handleClose });
  }

  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (isStopped) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    // Jitter keeps every phone from reconnecting at the same moment after a server restart.
    retryTimer = setTimeout(connectSocket, delayMs * (0.5 + Math.random() / 2));
  }

  function handleOpen() {
    failureCount = 0;
    connectionEvents.emitEvent('resync');
  }

  function handleClose(closeCode) {
    connectionEvents.emitEvent('socketClosed');
    if (closeCode === SESSION_ENDED_CLOSE_CODE) connectSocket();
    else scheduleRetry();
  }

  function markOffline() {
    useConnectionStore.setState({ isOnline: false });
    closeSocket();
  }

  // An answer from our server overrules the system's "offline".
  function markOnline() {
    if (useConnectionStore.getState().isOnline) return;
    useConnectionStore.setState({ isOnline: true });
    connectionEvents.emitEvent('resync');
  }

  function handleAppStateChange(appState) {
    if (appState !== 'active') return;
    if (hasSocket()) connectionEvents.emitEvent('resync');
    else connectSocket();
  }

  configureNetInfo();
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const cleanups = [
    () => appStateSubscription.remove(),
    httpEvents.addListener('reachable', markOnline),
    httpEvents.addListener('unreachable', markOffline),
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? markOffline() : connectSocket(),
    ),
  ];
  connectSocket();

  return function stopConnection() {
    isStopped = true;
    clearTimeout(retryTimer);
    cleanups.forEach((remove) => remove());
    closeSocket();
    useConnectionStore.setState({ isOnline: true });
  };
}

// By default NetInfo probes a Google address. The socket already tells whether our server answers.
const configureNetInfo = () =>
  NetInfo.configure({
    reachabilityUrl: http.getUri({ url: '/health' }),
    reachabilityShouldRun: () => false,
  });
