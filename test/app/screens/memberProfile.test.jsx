import { screen } from '@testing-library/react-native';
import * as Contacts from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { installFakeServer } from '../support/fakeSession';
import { pressButton, renderPhoneApp, submitSignIn } from '../support/phoneApp';

const COLLEAGUE = {
  id: 'tom',
  name: 'Tom Reyes',
  title: 'Buyer',
  phone: '+82 10-0000-1120',
  email: 'tom@acme.test',
  active: true,
};

const setPhonePermission = (result) =>
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

async function openProfile() {
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  startActivityAsync.mockClear();
  const server = installFakeServer({ 'GET /org': { units: [], members: [COLLEAGUE] } });
  await renderPhoneApp();
  await submitSignIn(server.login);
  await pressButton('Org chart');
  await pressButton(/Tom Reyes/);
}

test('without the phone permission, Call opens the dialer', async () => {
  setPhonePermission('denied');
  await openProfile();
  await pressButton('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+821000001120');
  expect(startActivityAsync).not.toHaveBeenCalled();
});

test('with the phone permission, only Android dials directly', async () => {
  setPhonePermission('granted');
  await openProfile();
  await pressButton('Call');
  const directCall = ['android.intent.action.CALL', { data: 'tel:+821000001120' }];
  expect(startActivityAsync.mock.calls).toEqual(
    Platform.select({ android: [directCall], ios: [] }),
  );
});

test('a device without a dialer says that it cannot call', async () => {
  setPhonePermission('denied');
  await openProfile();
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));
  await pressButton('Call');
  expect(await screen.findByText('This device cannot make calls')).toBeOnTheScreen();
});

test('SMS opens the messaging app', async () => {
  await openProfile();
  await pressButton('SMS');
  expect(Linking.openURL).toHaveBeenCalledWith('sms:+821000001120');
});

test('Save contact writes the number and address to the address book', async () => {
  Contacts.requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  await openProfile();
  await pressButton('Save contact');
  await screen.findByText('Tom Reyes is saved to your contacts');
  expect(Contacts.Contact.create).toHaveBeenCalledWith({
    givenName: 'Tom Reyes',
    company: 'Acme',
    jobTitle: 'Buyer',
    phones: [{ label: 'work', number: COLLEAGUE.phone }],
    emails: [{ label: 'work', address: COLLEAGUE.email }],
  });
});
