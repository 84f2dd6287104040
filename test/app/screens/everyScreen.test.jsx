// One app stays mounted for all the tests of a session.
import '@testing-library/react-native/dont-cleanup-after-each';
import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { http } from '../../../app/src/api/client';
import {
  firstPasswordScreens,
  signedOutScreens,
} from '../../../app/src/components/navigation/stacks/accountStack';
import { FULL_SCREENS, TAB_SCREENS } from '../../../app/src/components/navigation/stacks/index';
import { rootNavigation, TABS_SCREEN } from '../../../app/src/services/navigation';
import { usePreferenceStore } from '../../../app/src/store/preferenceStore';
import { closeSideMenu } from '../../../app/src/store/sideMenuStore';
import { SAMPLE_COMPANY } from '../../../dev/sampleCompany/people';
import { pressButton, renderPhoneApp } from '../support/phoneApp';
import { listRenderFaults } from '../support/renderFaults';
import { signInAsSampleMember, waitUntilLoaded } from '../support/sampleServer';
import {
  ADMINISTRATOR_CASES,
  NEW_MEMBER_CASES,
  SIGNED_OUT_CASES,
  UNIT_HEAD_CASES,
} from '../support/screenCases';

const SESSIONS = [
  { title: 'signed out', startSession: renderPhoneApp, cases: SIGNED_OUT_CASES },
  {
    title: 'a unit head',
    startSession: () => signInAsSampleMember('daniel.cho'),
    cases: UNIT_HEAD_CASES,
  },
  {
    title: 'an administrator',
    startSession: () => signInAsSampleMember(SAMPLE_COMPANY.admin.userId),
    cases: ADMINISTRATOR_CASES,
  },
  { title: 'a new member', startSession: signInAsNewMember, cases: NEW_MEMBER_CASES },
];

test('every registered screen has a case in screenCases.js', () => {
  const screens = { ...signedOutScreens, ...firstPasswordScreens, ...TAB_SCREENS, ...FULL_SCREENS };
  const caseNames = SESSIONS.flatMap(({ cases }) => Object.keys(cases));
  expect(caseNames.sort()).toEqual(Object.keys(screens).sort());
});

describe.each(SESSIONS)('$title', ({ startSession, cases }) => {
  beforeAll(startSession);

  for (const [name, { getParams = () => ({}), sheets = [], states = {} }] of Object.entries(
    cases,
  )) {
    test(`${name} renders in light and dark`, async () => {
      await showOnlyScreen(name, await getParams());
      expect(rootNavigation.getCurrentRoute().name).toBe(name);
      expectNoRenderFaults();
    });

    for (const [stateName, enterState] of Object.entries(states)) {
      test(`${name} renders ${stateName}`, async () => {
        await showOnlyScreen(name, await getParams());
        await enterState();
        await waitUntilLoaded();
        expectNoRenderFaults();
      });
    }

    for (const buttonNames of sheets) {
      test(`${name} opens a sheet with ${buttonNames.join(', ')}`, async () => {
        await showOnlyScreen(name, await getParams());
        for (const buttonName of buttonNames) await pressButton(buttonName);
        await waitFor(() => screen.UNSAFE_getAllByType(Modal));
        await waitUntilLoaded();
        expectNoRenderFaults();
      });
    }
  }
});

async function signInAsNewMember() {
  const userId = `user${randomUUID().slice(0, 8)}`;
  const password = randomUUID();
  await signInAsSampleMember(SAMPLE_COMPANY.admin.userId);
  const email = `${userId}@${SAMPLE_COMPANY.domain}`;
  await http.post('/org/members', { userId, name: 'New Member', email, password });
  await signInAsSampleMember(userId, password);
}

async function showOnlyScreen(name, params) {
  const route = TAB_SCREENS[name]
    ? { name: TABS_SCREEN, params: { screen: name, params } }
    : { name, params };
  act(() => {
    closeSideMenu();
    usePreferenceStore.setState({ appearance: 'light' });
    rootNavigation.resetRoot({ routes: [route] });
  });
  await waitUntilLoaded();
}

function expectNoRenderFaults() {
  expect(listRenderFaults()).toEqual([]);
  act(() => {
    usePreferenceStore.setState({ appearance: 'dark' });
  });
  expect(listRenderFaults()).toEqual([]);
}
