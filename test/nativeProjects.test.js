// The native projects cannot be compiled in CI, so these tests guard settings whose absence would
// crash the app or leak data on a phone.
import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../app.json';

const INFO_PLIST_PATH = 'ios/FlipSleeve/Info.plist';
const XCODE_PROJECT_PATH = 'ios/FlipSleeve.xcodeproj/project.pbxproj';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const FONT_NAMES = readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

const readText = (path) => readFileSync(path, 'utf8');

test.each([
  ['ios/Podfile', "setup_permissions(['Camera'])"],
  [INFO_PLIST_PATH, 'NSCameraUsageDescription'],
  [INFO_PLIST_PATH, 'NSPhotoLibraryUsageDescription'],
  [MANIFEST_PATH, 'android.permission.CAMERA'],
  [MANIFEST_PATH, 'android:allowBackup="false"'],
  [XCODE_PROJECT_PATH, `MARKETING_VERSION = ${version};`],
  ['android/app/build.gradle', `versionName "${version}"`],
])('%s contains %s', (path, expectedText) => {
  expect(readText(path)).toContain(expectedText);
});

test.each(FONT_NAMES)('iOS bundles and registers %s', (fontName) => {
  expect(readText(XCODE_PROJECT_PATH)).toContain(`${fontName} in Resources`);
  expect(readText(INFO_PLIST_PATH)).toContain(fontName);
});

test('the installed image resizer is patched', () => {
  const podspec = readText(
    'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
  );

  expect(podspec).not.toMatch(/RCT-Folly|AssetsLibrary/);
});
