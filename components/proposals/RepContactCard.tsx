import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { formatPhoneNumber } from '@/domain/phone';
import type { Proposal } from '@/domain/proposal';
import { useOpenContact } from '@/hooks/useOpenContact';
import { spacing } from '@/theme/tokens';

/** Who sent the proposal, with the ways to start a consultation. */
export function RepContactCard({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const openContact = useOpenContact();
  const { repName, repCompany, repEmail, repPhone } = proposal;

  if (repName === '') {
    return (
      <Card style={styles.card}>
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={t('proposals.rep.deletedTitle')}
          caption={t('proposals.rep.deletedCaption')}
        />
      </Card>
    );
  }

  function writeEmail(address: string): void {
    const subject = t('proposals.rep.emailSubject', {
      project: proposal.projectTitle,
      product: proposal.productName,
    });
    const recipient = address.split('@').map(encodeURIComponent).join('@');
    openContact(`mailto:${recipient}?subject=${encodeURIComponent(subject)}`, address);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={repName} />}
        title={repName}
        caption={repCompany}
        maxLines={2}
        trailing={
          <View style={styles.buttons}>
            {repPhone !== null && (
              <IconButton
                icon="call-outline"
                label={t('proposals.rep.call', { name: repName })}
                onPress={() => openContact(`tel:${repPhone}`, formatPhoneNumber(repPhone))}
              />
            )}
            {repEmail !== null && (
              <IconButton
                icon="mail-outline"
                label={t('proposals.rep.email', { name: repName })}
                onPress={() => writeEmail(repEmail)}
              />
            )}
          </View>
        }
      />
      <Typography variant="caption" tone="muted" selectable style={styles.contacts}>
        {[repPhone === null ? null : formatPhoneNumber(repPhone), repEmail].filter(Boolean).join(' · ')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  contacts: { paddingBottom: spacing.sm },
});
