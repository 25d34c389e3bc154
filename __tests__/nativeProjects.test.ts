// The native projects repeat these values, and no compiler compares them.
import { readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { DROPBOX_REDIRECT_URI } from '../src/services/dropbox/config';

const readText = path => readFileSync(path, 'utf8');
const infoPlist = readText('ios/Kifulight/Info.plist');
const fontNames = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.otf'),
);

test('both projects start the component that index.js registers', () => {
  expect(readText('ios/Kifulight/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
  expect(
    readText('android/app/src/main/java/com/kifulight/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('both projects register the Dropbox redirect', () => {
  const [scheme, host, path] = DROPBOX_REDIRECT_URI.split(/:\/\/|\//);

  expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:scheme="${scheme}" android:host="${host}" android:path="/${path}"`,
  );
  expect(infoPlist.replace(/\s/g, '')).toContain(
    `<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`,
  );
});

test.each(fontNames)('the iOS project links %s', fontName => {
  expect(infoPlist).toContain(`<string>${fontName}</string>`);
  expect(readText('ios/Kifulight.xcodeproj/project.pbxproj')).toContain(
    `${fontName} in Resources`,
  );
});
