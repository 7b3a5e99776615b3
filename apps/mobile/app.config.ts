import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

import { version } from '../../package.json';

// Expo reads this file without the app's modules, so these repeat the theme's colours.
const PAGE = '#191919';
const ACCENT = '#EB5F1C';

const appId = process.env.APP_ID ?? 'com.example.officecollab';
const server = process.env.EXPO_PUBLIC_SERVER_URL;
if (server && !server.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must start with https://');
}
const passkeyDomain = server ? new URL(server).hostname : undefined;

/** What iOS says as it asks for a permission, in each of the app's languages. */
const PROMPTS = {
  en: {
    NSFaceIDUsageDescription: 'Sign in with a passkey.',
    NSPhotoLibraryUsageDescription: 'Choose pictures to attach, or one for your profile.',
    NSCameraUsageDescription: 'Take a photo to attach.',
  },
  de: {
    NSFaceIDUsageDescription: 'Melden Sie sich mit einem Passkey an.',
    NSPhotoLibraryUsageDescription: 'Wählen Sie Bilder zum Anhängen oder eines für Ihr Profil.',
    NSCameraUsageDescription: 'Nehmen Sie ein Foto zum Anhängen auf.',
  },
  'zh-Hans': {
    NSFaceIDUsageDescription: '用于通过通行密钥登录。',
    NSPhotoLibraryUsageDescription: '用于选择图片作为附件或头像。',
    NSCameraUsageDescription: '用于拍摄照片作为附件。',
  },
};

const config: ExpoConfig = {
  name: 'Company Office',
  slug: 'office-collab',
  version,
  scheme: 'officecollab',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    infoPlist: { ...PROMPTS.en },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PAGE,
    },
    // The offline data is the company's, and must not reach a personal backup.
    allowBackup: false,
    // Without exact alarms, Android delivers reminders late. The first is for Android 12.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  locales: Object.fromEntries(Object.entries(PROMPTS).map(([locale, ios]) => [locale, { ios }])),
  plugins: [
    // iOS ends an app at launch that was built with Xcode 27 and has no scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE }],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
    'expo-background-task',
    // iOS shows its own pickers and menus only in the languages that an app declares.
    [
      'expo-localization',
      {
        supportedLocales: { ios: Object.keys(PROMPTS) },
        allowDynamicLocaleChangesAndroid: false,
      },
    ],
    'expo-secure-store',
    ['expo-image-picker', { microphonePermission: false }],
  ],
  extra: { passkeyDomain },
};

// Expo's template signs a release with its debug key, which is public: anyone could sign an update.
export default withAppBuildGradle(config, (project) => {
  const gradle = project.modResults;
  gradle.contents = gradle.contents.replace(/(release \{)[^}]*?signingConfigs\.debug/, '$1');
  return project;
});
