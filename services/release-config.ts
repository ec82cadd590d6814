import type { FirebaseOptions } from 'firebase/app';
import * as z from 'zod';

import { parseEnvironment, requiredVariableSchema } from '@/domain/environment';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredVariableSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredVariableSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredVariableSchema,
});

type ReleaseEnvironment = Record<keyof z.input<typeof environmentSchema>, string | undefined>;

export function parseFirebaseOptions(environment: ReleaseEnvironment): FirebaseOptions {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
