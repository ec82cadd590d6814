import { parseFirebaseOptions } from './release-config';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' gyeol-production ',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
};

test('parseFirebaseOptions returns the trimmed variables as Firebase options', () => {
  expect(parseFirebaseOptions(ENVIRONMENT)).toEqual({
    apiKey: 'key',
    projectId: 'gyeol-production',
    appId: '1:2:web:3',
  });
});

test('parseFirebaseOptions names each variable that is unset or blank', () => {
  const environment = {
    ...ENVIRONMENT,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_FIREBASE_APP_ID: ' ',
  };

  expect(() => parseFirebaseOptions(environment)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing; EXPO_PUBLIC_FIREBASE_APP_ID is missing',
  );
});
