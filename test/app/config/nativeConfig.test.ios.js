import { introspectNativeConfig } from '../support/nativeConfig';

const { infoPlist, entitlements } = introspectNativeConfig().ios;

test('iOS asks only for permissions that the app uses, each with a reason of our own', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ownReason = expect.stringMatching(/^Intray .+\.$/);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: ownReason,
    NSContactsUsageDescription: ownReason,
    NSFaceIDUsageDescription: ownReason,
    NSLocalNetworkUsageDescription: ownReason,
    NSMicrophoneUsageDescription: ownReason,
    NSPhotoLibraryUsageDescription: ownReason,
  });
});

test('App Transport Security allows no plain HTTP', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('the app has no background mode, audio included', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('the app has no entitlement, iCloud included', () => {
  expect(entitlements).toEqual({});
});

test('the cache and drafts are excluded from backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("the Files app cannot browse the app's documents", () => {
  expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
});
