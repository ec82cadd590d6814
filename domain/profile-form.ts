import * as z from 'zod';

import type { Role } from './catalog';
import { phoneTextSchema } from './field-schemas';
import { formatPhoneNumber } from './phone';
import { profileSchema, type User } from './user';
import { encodeValidationMessage } from './validation';

export const profileFormSchema = profileSchema.safeExtend({
  phone: phoneTextSchema,
  hasAcceptedTerms: z.boolean().refine(Boolean, encodeValidationMessage('termsRequired')),
});
export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function createEmptyProfileValues(role: Role): ProfileFormValues {
  return {
    role,
    displayName: '',
    company: '',
    phone: '',
    regions: [],
    categories: [],
    brandIds: [],
    hasAcceptedTerms: false,
  };
}

export function toProfileFormValues({
  role,
  displayName,
  company,
  phone,
  regions,
  categories,
  brandIds,
}: User): ProfileFormValues {
  const phoneText = phone === null ? '' : formatPhoneNumber(phone);
  return {
    role,
    displayName,
    company,
    phone: phoneText,
    regions,
    categories,
    brandIds,
    hasAcceptedTerms: true,
  };
}
