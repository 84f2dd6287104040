import { isLoopbackHost } from '@intray/rules/hosts.js';

/** Returns why this build must not use `serverUrl`, or null. */
export function getServerUrlError({ serverUrl = '', allowsPlainHttp }) {
  const match = /^(https?):\/\/(\[[^\]]+\]|[^/:@]+)(:\d+)?(\/|$)/.exec(serverUrl);
  if (!match) return `EXPO_PUBLIC_SERVER_URL must be an https:// URL, got "${serverUrl}".`;
  const [, scheme, host] = match;
  if (scheme === 'https' || allowsPlainHttp || isLoopbackHost(host)) return null;
  return `EXPO_PUBLIC_SERVER_URL must use https:// in a release build, got "${serverUrl}".`;
}
