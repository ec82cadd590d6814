import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { SectionCard } from '@/components/ui/SectionCard';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { hasDeliveryPhrase, toggleDeliveryPhrase } from '@/domain/delivery-terms';
import { LIMITS } from '@/domain/limits';
import type { Project } from '@/domain/project';
import type { ProposalControl } from '@/hooks/useProposalForm';
import { useToday } from '@/hooks/useToday';

const LEAD_TIMES_IN_DAYS = [3, 7, 14, 30];
const PHRASE_KEYS = ['toSite', 'loaded', 'unloaded', 'installed'] as const;

interface DeliverySectionProps {
  control: ProposalControl;
  project: Project | null;
}

export function DeliverySection({ control, project }: DeliverySectionProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'proposalEditor.delivery' });
  const today = useToday();
  return (
    <SectionCard icon="cube-outline" title={t('title')}>
      <DateField control={control} name="deliveryDate" label={t('date')} minimumDate={today} isRequired />
      <DateSuggestions control={control} project={project} today={today} />
      <TextField
        control={control}
        name="deliveryTerms"
        label={t('terms')}
        placeholder={t('termsPlaceholder')}
        lengthLimit={LIMITS.deliveryTermsLength}
        multiline
      />
      <PhraseSuggestions control={control} />
      <DateField
        control={control}
        name="validUntil"
        label={t('validUntil')}
        placeholder={t('noExpiry')}
        minimumDate={today}
      />
    </SectionCard>
  );
}

function DateSuggestions({
  control,
  project,
  today,
}: DeliverySectionProps & { today: CalendarDate }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'proposalEditor.delivery' });
  const { field } = useController({ control, name: 'deliveryDate' });
  const { startDate = null, endDate = null } = project ?? {};
  const suggestions = [
    ...(startDate !== null && startDate >= today ? [{ label: t('projectStart'), date: startDate }] : []),
    ...LEAD_TIMES_IN_DAYS.map((days) => ({
      label: t('inDays', { days }),
      date: addCalendarDays(today, days),
    })),
  ];
  const isAfterProjectEnd = field.value !== null && endDate !== null && field.value > endDate;

  return (
    <>
      <ChipRow>
        {suggestions.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
      </ChipRow>
      {isAfterProjectEnd && <Notice tone="warning" message={t('afterProjectEnd')} />}
    </>
  );
}

function PhraseSuggestions({ control }: { control: ProposalControl }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'deliveryTerms' });
  const phrases = PHRASE_KEYS.map((key) => t(`proposalEditor.delivery.phrases.${key}`));
  return (
    <ChipGroup>
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          role="checkbox"
          label={phrase}
          isSelected={hasDeliveryPhrase(field.value, phrase)}
          onPress={() => field.onChange(toggleDeliveryPhrase(field.value, phrase))}
        />
      ))}
    </ChipGroup>
  );
}
