import { screen, waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import WebSocket from 'ws';
import { http } from '../../../app/src/api/client';
import { SAMPLE_COMPANY } from '../../../dev/sampleCompany/people';
import { renderPhoneApp, submitSignIn } from './phoneApp';

const sendRequest = getAdapter('http');
let pendingRequestCount = 0;

globalThis.WebSocket = WebSocket;
http.defaults.proxy = false;
http.defaults.adapter = (config) => {
  pendingRequestCount += 1;
  return sendRequest(config).finally(() => {
    pendingRequestCount -= 1;
  });
};

/** Starts the app against the real server of globalSetup.cjs, and signs in through the form. */
export async function signInAsSampleMember(userId, password = process.env.SAMPLE_PASSWORD) {
  await renderPhoneApp();
  await submitSignIn({ companyCode: SAMPLE_COMPANY.code, userId, password });
  await waitFor(() => expect(screen.queryAllByLabelText('Company code').length).toBe(0));
  await waitUntilLoaded();
}

export const waitUntilLoaded = () =>
  waitFor(
    () => {
      expect(pendingRequestCount).toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    },
    { interval: 10 },
  );

/** Resolves to the first item that the signed-in member gets from `path` and that `isMatch` accepts. */
export async function findItem(path, isMatch = () => true) {
  const item = (await http.get(path)).items.find(isMatch);
  if (!item) throw new Error(`GET ${path} returned no matching item`);
  return item;
}
