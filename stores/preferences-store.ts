import { getLocales } from 'expo-localization';
import * as z from 'zod';

import { LANGUAGES } from '@/domain/catalog';

import { createPersistedStore, type PersistedStore } from './persisted-store';

const preferencesSchema = z.object({
  themePreference: z.enum(['light', 'dark', 'system']),
  language: z.enum(LANGUAGES),
});
/** Settings of this phone, which apply before sign-in too. */
export type Preferences = z.output<typeof preferencesSchema>;

export function createPreferencesStore(): PersistedStore<Preferences> {
  const language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  return createPersistedStore('preferences', preferencesSchema, { themePreference: 'system', language });
}
