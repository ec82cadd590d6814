import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ChoiceChipsField } from '@/components/form/ChoiceChipsField';
import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { CALLABLE_INPUT_SCHEMAS, REPORT_REASONS, type CallableInput } from '@/domain/callables';
import { LIMITS } from '@/domain/limits';
import { encodeValidationMessage } from '@/domain/validation';
import { useCreateReport } from '@/hooks/useCreateReport';
import { useIsOffline } from '@/hooks/useIsOffline';

const reportFormSchema = z.object({
  reason: z
    .enum(REPORT_REASONS)
    .nullable()
    .pipe(z.enum(REPORT_REASONS, encodeValidationMessage('required'))),
  details: CALLABLE_INPUT_SCHEMAS.createReport.shape.details,
});

interface ReportSheetProps extends Pick<CallableInput<'createReport'>, 'targetType' | 'targetId'> {
  isVisible: boolean;
  onClose: () => void;
}

/** Keep it mounted while it is closed, so that what the user typed is still there when it opens again. */
export function ReportSheet({ targetType, targetId, isVisible, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: null, details: '' },
  });
  const createReport = useCreateReport(() => {
    onClose();
    reset();
  });
  const submitReport = handleSubmit((values) => createReport.run({ targetType, targetId, ...values }));

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`reports.title.${targetType}`)}
      caption={t('reports.caption')}
      footer={
        <>
          {isOffline && <Notice tone="warning" message={t('common.offline.actionDisabled')} />}
          {createReport.errorMessage !== null && <Notice tone="danger" message={createReport.errorMessage} />}
          <Button
            variant="danger"
            icon="flag-outline"
            label={t('reports.submit')}
            isDisabled={isOffline}
            isLoading={createReport.isPending}
            onPress={() => void submitReport()}
          />
        </>
      }
    >
      <ChoiceChipsField
        control={control}
        name="reason"
        label={t('reports.reasonLabel')}
        isRequired
        options={REPORT_REASONS.map((reason) => ({ value: reason, label: t(`reports.reason.${reason}`) }))}
      />
      <TextField
        control={control}
        name="details"
        label={t('reports.detailsLabel')}
        placeholder={t('reports.detailsPlaceholder')}
        lengthLimit={LIMITS.messageLength}
        multiline
      />
    </BottomSheet>
  );
}
