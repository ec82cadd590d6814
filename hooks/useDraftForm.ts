import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useDrafts } from '@/contexts/DraftsContext';
import type { Draft } from '@/domain/draft';

/**
 * A form that saves into `draft` as the user types, without rendering its owner again.
 * `dependentNames` maps a field to the other fields whose errors it can change. It must be a constant.
 */
export function useDraftForm<Values extends Draft['values'] & FieldValues, Output>(
  draft: Draft & { values: DefaultValues<Values> },
  resolver: Resolver<Values, unknown, Output>,
  dependentNames: Partial<Record<string, Path<Values>[]>>,
): UseFormReturn<Values, unknown, Output> {
  const { store } = useDrafts().manager;
  const form = useForm<Values, unknown, Output>({ defaultValues: draft.values, resolver });
  const { subscribe, trigger, getFieldState } = form;

  useEffect(() => store.openDraft(draft), [store, draft]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name = '' }) => {
          if (isEqual(values, store.getDraft(draft.id)?.values)) return;
          store.editValues(draft.id, values);
          const invalidNames = dependentNames[name]?.filter(
            (dependentName) => getFieldState(dependentName).invalid,
          );
          if (invalidNames?.length) void trigger(invalidNames);
        },
      }),
    [subscribe, trigger, getFieldState, store, draft.id, dependentNames],
  );

  return form;
}
