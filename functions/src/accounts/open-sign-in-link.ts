import * as z from 'zod';

import { LANGUAGES } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';

import type { ServerConfig } from '../bindings';
import { getTranslator } from '../core/translations';
import { renderCard } from './render-card';
import { codeTextSchema } from './sign-in-codes';

/** The address holds a credential, so the page is never cached, framed or named as a referrer. */
export const SIGN_IN_PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

const querySchema = z.object({
  code: codeTextSchema.nullable().catch(null),
  lang: z.enum(LANGUAGES).catch('ko'),
});

/** The page that the mailed link shows. It never reads or spends the code, since mail scanners fetch links. */
export function renderSignInPage(config: ServerConfig, query: unknown): { status: number; html: string } {
  const { code, lang: language } = querySchema.parse(query);
  const t = getTranslator(language);
  const otherLanguage = language === 'ko' ? 'en' : 'ko';
  const page = code === null ? 'invalidLinkPage' : 'signInPage';
  const codeQuery = code === null ? '' : `?code=${code}`;

  const html = renderCard({
    language,
    appName: t('common.appName'),
    heading: t(`mail.${page}.heading`),
    body: t(`mail.${page}.body`),
    action: { label: t(`mail.${page}.action`), url: config.appSignInUrl + codeQuery },
    footnote: t(`mail.${page}.footnote`, { minutes: LIMITS.signInLinkMinutes }),
    footerLink: {
      label: t('mail.languageName', { lng: otherLanguage }),
      url: `?lang=${otherLanguage}&code=${code ?? ''}`,
    },
  });
  return { status: code === null ? 400 : 200, html };
}
