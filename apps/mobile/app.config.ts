import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';
import english from './permissions/en.json';

const APPLICATION_ID = 'app.kesedar';

/** Not text/plain, under which Android hands over a message or a link in place of a file. */
const SHARED_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'text/csv',
  'text/comma-separated-values',
  'image/*',
];

const config: ExpoConfig = {
  name: 'Kesedar',
  slug: 'kesedar',
  scheme: 'kesedar',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './permissions/en.json', tr: './permissions/tr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F4F9E8' },
    // Without it Android 12 and later may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: { supportsFileWithMaxCount: 1, supportsImageWithMaxCount: 10 },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_TYPES,
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    'expo-background-task',
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#8FC31D' }],
    ['expo-local-authentication', { faceIDPermission: english.ios.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 150,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/mark.png', backgroundColor: '#141516' },
      },
    ],
  ],
};

// Reminders and alerts are local, so the push entitlement that expo-notifications adds is not needed.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

// Android draws its date dialog and text cursor in the theme's accent, which is teal until set.
const withAndroidAccent: ConfigPlugin = (app) => {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const colour =
    (value: string): Parameters<typeof withAndroidColors>[1] =>
    (file) => ({
      ...file,
      modResults: Colors.assignColorValue(file.modResults, { name, value }),
    });
  const coloured = withAndroidColorsNight(
    withAndroidColors(app, colour('#4A6B0B')),
    colour('#A5CF4A')
  );
  const accent = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(coloured, (file) => ({
    ...file,
    modResults: Styles.assignStylesValue(file.modResults, accent),
  }));
};

export default withAndroidAccent(withoutPush(config));
