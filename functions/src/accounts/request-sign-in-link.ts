import { HOUR_MS } from '@/domain/calendar-date';
import type { Language } from '@/domain/catalog';
import { CodedError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

import type { Mail } from '../bindings';
import { defineCallable } from '../core/callable';
import { hashText } from '../core/hash-text';
import { logFailure } from '../core/log-failure';
import { readQuery } from '../core/reads';
import { getTranslator } from '../core/translations';
import { renderCard } from './render-card';
import { createSignInCode, getSignInCodes } from './sign-in-codes';

const MINUTE_MS = 60_000;

function buildSignInMail(email: string, language: Language, url: string): Mail {
  const t = getTranslator(language);
  const heading = t('mail.signInLink.heading');
  const body = t('mail.signInLink.body', { minutes: LIMITS.signInLinkMinutes });
  const footnote = t('mail.signInLink.footnote');
  const action = { label: t('mail.signInLink.action'), url };
  return {
    to: email,
    subject: t('mail.signInLink.subject'),
    text: [heading, body, url, footnote].join('\n\n'),
    html: renderCard({ language, appName: t('common.appName'), heading, body, action, footnote }),
  };
}

/** Never looks the address up, so the answer is the same for known and unknown addresses. */
export const requestSignInLink = defineCallable(
  'requestSignInLink',
  'public',
  async (context, { email, language }) => {
    const signInCodes = getSignInCodes(context);
    const code = createSignInCode();
    const codeReference = signInCodes.doc(hashText(code));

    await context.firestore.runTransaction(async (transaction) => {
      const now = context.clock.now();
      const issuedCodes = await readQuery(signInCodes.where('email', '==', email), transaction);
      const recentCount = issuedCodes.filter(({ createdAt }) => now - createdAt < HOUR_MS).length;
      if (recentCount >= LIMITS.signInLinksPerHour) {
        throw new CodedError('link-limit', `The address received ${recentCount} links in the last hour.`);
      }
      const expiresAt = now + LIMITS.signInLinkMinutes * MINUTE_MS;
      transaction.create(codeReference, { email, createdAt: now, expiresAt, redeemedAt: null });
    });

    const { mailer, config } = context.bindings;
    try {
      await mailer.sendMail(
        buildSignInMail(email, language, `${config.signInLinkUrl}?lang=${language}&code=${code}`),
      );
    } catch (error) {
      logFailure('requestSignInLink', error);
      // A link that was never sent does not count toward the limit.
      await codeReference.delete();
      throw new CodedError('mail-failed', 'The SMTP server did not accept the mail.');
    }
    return null;
  },
);
