import { enTranslation } from './en/translation';
import { koTranslation } from './ko/translation';

/** All user text. The app and the Cloud Functions both import it, so it must not depend on React. */
export const resources = {
  en: { translation: enTranslation },
  ko: { translation: koTranslation },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
