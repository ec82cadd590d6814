import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/catalog';
import { createI18n } from '@/locales/create-i18n';

/** An instance initializes each language once. */
export const getTranslator = memoize((language: Language): TFunction => createI18n(language).t);
