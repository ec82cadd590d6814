import { getLocales } from 'expo-localization';
import * as z from 'zod';

import { LANGUAGES, type Language } from '@/domain/catalog';

import { createPersistedStore, type PersistedStore } from './persisted-store';

const preferencesSchema = z.object({
  themePreference: z.enum(['light', 'dark', 'system']),
  language: z.enum(LANGUAGES),
});
/** Settings of this phone, which apply before sign-in too. */
export type Preferences = z.output<typeof preferencesSchema>;

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

export function createPreferencesStore(): PersistedStore<Preferences> {
  const language = getDeviceLanguage();
  return createPersistedStore('preferences', preferencesSchema, { themePreference: 'system', language });
}
