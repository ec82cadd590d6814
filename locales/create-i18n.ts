// Hermes has no Intl.PluralRules. Without it, i18next applies the English plural rule to Korean.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { resources } from './resources';

/** Returns an initialized instance. Parameters are inserted as plain text, without HTML escaping. */
export function createI18n(language: keyof typeof resources): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
