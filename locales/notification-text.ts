import type { TFunction } from 'i18next';

import { formatNumber } from '@/domain/money';
import type { InboxEntry } from '@/domain/notification';

/** The text of an inbox entry, which is also the text of its push. */
export function formatNotificationText(
  t: TFunction,
  { event, textParameters }: Pick<InboxEntry, 'event' | 'textParameters'>,
): { title: string; body: string } {
  const { projectTitle = '', productName = '', repCompany = '', count = 0 } = textParameters;
  const parameters = {
    projectTitle,
    productName,
    repCompany: repCompany === '' ? t('notificationText.deletedCompany') : repCompany,
    count,
    countText: formatNumber(count),
    signedCountText: `${count < 0 ? '−' : '+'}${formatNumber(Math.abs(count))}`,
  };
  return {
    title: t(`notificationText.${event}.title`, parameters),
    body: t(`notificationText.${event}.body`, parameters),
  };
}
