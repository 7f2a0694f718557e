/** What can be read from android/ and ios/ without building them. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';

const read = file => readFileSync(file, 'utf8');

const filesUnder = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));

const allIn = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const libraries = Object.values(
  JSON.parse(
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'config',
    ]),
  ).dependencies,
);
const linkedOn = platform =>
  libraries.filter(({ platforms }) => platforms[platform]);

const appCode = filesUnder('app', /^(?!.*(testing|\.test\.|\.web\.)).*\.tsx?$/)
  .map(read)
  .join('\n');

/** What in the app's code needs each permission. */
const ANDROID_PERMISSIONS = {
  CAMERA: /useCameraPermission\(|launchCamera\b/,
  INTERNET: /\bfetch\(/,
  POST_NOTIFICATIONS: /notifee\.requestPermission\(/,
  RECEIVE_BOOT_COMPLETED: /createTriggerNotification\(/,
  SCHEDULE_EXACT_ALARM: /openAlarmPermissionSettings\(/,
};
const IOS_PERMISSIONS = {
  NSCameraUsageDescription: ANDROID_PERMISSIONS.CAMERA,
  NSLocalNetworkUsageDescription: ANDROID_PERMISSIONS.INTERNET,
  NSPhotoLibraryAddUsageDescription: /'image\/png'/,
  NSPhotoLibraryUsageDescription: /launchImageLibrary\b/,
};

const neededOf = permissions =>
  Object.keys(permissions).filter(name => permissions[name].test(appCode));

describe('ios/', () => {
  const info = plist.parse(read('ios/LifeOrganizer/Info.plist'));
  const project = read('ios/LifeOrganizer.xcodeproj/project.pbxproj');
  const podfile = read('ios/Podfile');
  const [oldest] = allIn(podfile, /^oldest_ios = '(.+)'/gm);

  it('names a scene delegate that is compiled, and makes its window from the scene', () => {
    const [{ UISceneDelegateClassName: name }] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const swift = [...new Set(allIn(project, /(\w+\.swift) in Sources/g))]
      .map(file => read(`ios/LifeOrganizer/${file}`))
      .join('\n');
    const [delegate] = allIn(
      swift,
      /class (\w+): UIResponder, UIWindowSceneDelegate/g,
    );
    expect(name).toBe(`$(PRODUCT_MODULE_NAME).${delegate}`);
    expect(allIn(swift, /UIWindow\((\w+):/g)).toEqual(['windowScene']);
  });

  it('has one deployment target, for the app and for every pod', () => {
    const targets = allIn(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g);
    expect([...new Set(targets)]).toEqual([oldest]);
    expect(podfile).toMatch(/^platform :ios, oldest_ios$/m);
    expect(podfile).toMatch(
      /pods_project\.targets[^]+'IPHONEOS_DEPLOYMENT_TARGET'\] = oldest_ios/,
    );
  });

  it('links no library that needs a newer iOS, or ML Kit', () => {
    const unfit = linkedOn('ios').filter(({ platforms }) => {
      const podspec = read(platforms.ios.podspecPath);
      const needs = allIn(
        podspec,
        /(?::ios(?: =>|,)|ios\.deployment_target =) *['"]([\d.]+)/g,
      );
      return (
        /MLKit/.test(podspec) ||
        needs.some(version => parseFloat(version) > Number(oldest))
      );
    });
    expect(unfit.map(({ name }) => name)).toEqual([]);
  });

  it('explains the permissions that the code asks for, and no others, in each language', () => {
    const needed = neededOf(IOS_PERMISSIONS);
    expect(
      Object.keys(info)
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(needed);
    for (const language of info.CFBundleLocalizations) {
      const texts = read(
        `ios/LifeOrganizer/${language}.lproj/InfoPlist.strings`,
      );
      expect(allIn(texts, /^"(\w+)" = ".+";$/gm).sort()).toEqual(needed);
    }
  });
});

describe('android/', () => {
  it('declares the permissions that the code asks for, and no others', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(allIn(manifest, /"android\.permission\.(\w+)" \/>/g).sort()).toEqual(
      neededOf(ANDROID_PERMISSIONS),
    );
  });

  it('has R8 rules only for packages that exist', () => {
    const packages = [
      'android/app',
      ...linkedOn('android').map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ]
      .flatMap(folder => filesUnder(path.join(folder, 'src'), /\.(java|kt)$/))
      .flatMap(file => allIn(read(file), /^package ([\w.]+)/gm));
    const kept = allIn(
      read('android/app/proguard-rules.pro'),
      /^-keep class ([\w.]+)\.[\w*]+ /gm,
    );
    expect(kept).not.toEqual([]);
    expect(
      kept.filter(
        name => !packages.some(real => `${real}.`.startsWith(`${name}.`)),
      ),
    ).toEqual([]);
  });
});
