// The native projects repeat these values, and no compiler compares them.
import { readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { DROPBOX_REDIRECT_URI } from '../src/services/dropbox/config';
import { PHOTO_DIRECTORY } from '../src/storage/photoRepository';

const readText = path => readFileSync(path, 'utf8');
const infoPlist = readText('ios/Kifulight/Info.plist');
const fontNames = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.otf'),
);
const swiftFileNames = readdirSync('ios/Kifulight').filter(name =>
  name.endsWith('.swift'),
);

test('both projects start the component that index.js registers', () => {
  expect(readText('ios/Kifulight/SceneDelegate.swift')).toContain(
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

test.each(swiftFileNames)('the iOS project compiles %s', fileName => {
  expect(readText('ios/Kifulight.xcodeproj/project.pbxproj')).toContain(
    `${fileName} in Sources */,`,
  );
});

test.each(['backup_rules', 'data_extraction_rules'])(
  'Android %s keeps the photo directory out of cloud backups',
  ruleFileName => {
    expect(
      readText(`android/app/src/main/res/xml/${ruleFileName}.xml`),
    ).toContain(`<exclude domain="file" path="${PHOTO_DIRECTORY}" />`);
  },
);
