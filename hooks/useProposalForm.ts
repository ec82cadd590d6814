import { zodResolver } from '@hookform/resolvers/zod';
import type { Control, Path, UseFormReturn } from 'react-hook-form';

import type { Category } from '@/domain/catalog';
import type { ProposalDraft } from '@/domain/draft';
import { createProposalFormSchema, type ProposalFields, type ProposalValues } from '@/domain/proposal-form';

import { useDraftForm } from './useDraftForm';
import { useToday } from './useToday';

const DEPENDENT_NAMES: Record<string, Path<ProposalValues>[]> = { coverageUnit: ['coverageArea'] };

export type ProposalControl = Control<ProposalValues, unknown, ProposalFields>;
export type ProposalForm = UseFormReturn<ProposalValues, unknown, ProposalFields>;

export function useProposalForm(draft: ProposalDraft, categories: readonly Category[]): ProposalForm {
  const resolver = zodResolver(createProposalFormSchema(useToday(), categories));
  return useDraftForm<ProposalValues, ProposalFields>(draft, resolver, DEPENDENT_NAMES);
}
