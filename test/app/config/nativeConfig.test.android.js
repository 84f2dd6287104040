import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { introspectNativeConfig, ROOT_DIRECTORY } from '../support/nativeConfig';

const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

const { manifest } = introspectNativeConfig().android.manifest;
const [application] = manifest.application;

const readProjectFile = (path) => readFileSync(join(ROOT_DIRECTORY, path), 'utf8');

test('the app and its libraries ask only for the permissions that docs/phone.md explains', () => {
  const permissionsSection = readProjectFile('docs/phone.md').match(/## Permissions[^#]+/)[0];
  const documentedNames = permissionsSection.match(/(?<=`)[A-Z_]+(?=`)/g);
  expect(listMergedPermissions()).toEqual(
    new Set(documentedNames.map((name) => `android.permission.${name}`)),
  );
});

// Android's default is to refuse it. Expo allows it in the debug manifest only.
test('nothing turns plain HTTP on', () => {
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  expect(application.$['android:networkSecurityConfig']).toBeUndefined();
  expect(readLibraryManifests()).not.toMatch(/usesCleartextTraffic|networkSecurityConfig/);
});

test('backups are off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('the app declares no service, background audio included', () => {
  expect(application.service ?? []).toEqual([]);
});

// As Gradle's manifest merger does: the union of all manifests, without what ours removes.
function listMergedPermissions() {
  const libraryMatches = [...readLibraryManifests().matchAll(PERMISSION_PATTERN)];
  const names = new Set(libraryMatches.map(([, name]) => name));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return names;
}

const readLibraryManifests = () =>
  Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(join(ROOT_DIRECTORY, path)))
    .map(readProjectFile)
    .join('\n');
