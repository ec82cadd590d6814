import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'kr.gyeol.app';
const KOREAN_APP_NAME = '결';

// Native resources cannot read theme/tokens.ts. These repeat its primary and background colours.
const PRIMARY_COLOR = '#17594A';
const LIGHT_BACKGROUND_COLOR = '#F7F5F0';
const DARK_BACKGROUND_COLOR = '#0D1210';

const READ_PHOTOS_PROMPT = 'Gyeol uses the photos you choose as project and proposal images.';
const SAVE_PHOTOS_PROMPT = 'Gyeol saves the image you choose to your photos.';

const config: ExpoConfig = {
  name: 'Gyeol',
  slug: 'gyeol',
  version,
  scheme: 'gyeol',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    en: {
      ios: {
        NSPhotoLibraryUsageDescription: READ_PHOTOS_PROMPT,
        NSPhotoLibraryAddUsageDescription: SAVE_PHOTOS_PROMPT,
      },
    },
    ko: {
      android: { app_name: KOREAN_APP_NAME },
      ios: {
        CFBundleDisplayName: KOREAN_APP_NAME,
        NSPhotoLibraryUsageDescription:
          '선택한 사진을 프로젝트와 제안에 첨부하기 위해 사진 접근 권한이 필요해요.',
        NSPhotoLibraryAddUsageDescription:
          '선택한 이미지를 사진첩에 저장하기 위해 사진 추가 권한이 필요해요.',
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Push registration on Android reads the Firebase project from this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Unpublished projects and the login are in app storage, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Libraries declare these. The system photo picker and add-only saving need none of them.
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: READ_PHOTOS_PROMPT, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: READ_PHOTOS_PROMPT,
        savePhotosPermission: SAVE_PHOTOS_PROMPT,
        granularPermissions: [],
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'default' },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
