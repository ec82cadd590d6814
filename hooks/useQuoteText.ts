import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createQuoteText, type QuoteText } from '@/locales/quote-text';

export function useQuoteText(): QuoteText {
  const { t } = useTranslation();
  return useMemo(() => createQuoteText(t), [t]);
}
