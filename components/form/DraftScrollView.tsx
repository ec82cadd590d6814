import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScrollView } from '@/components/form/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { useDraftState } from '@/hooks/useDraftState';

interface DraftScrollViewProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  /** While the draft is being submitted, a change would be in neither the request nor a draft. */
  isLocked: boolean;
  children: ReactNode;
}

/** The body of an editor. It warns when the phone cannot store the draft. */
export function DraftScrollView<TValues extends FieldValues, TOutput>({
  control,
  isLocked,
  children,
}: DraftScrollViewProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const hasWriteFailed = useDraftState((state) => state.hasWriteFailed);
  return (
    <>
      {hasWriteFailed && <Notice tone="danger" message={t('media.draftNotSaved')} style={styles.notice} />}
      <FormScrollView control={control} contentStyle={isLocked && styles.locked}>
        {children}
      </FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
