import { uniq } from 'es-toolkit';
import * as z from 'zod';

import { LANGUAGES, ROLES } from './catalog';
import {
  categoriesSchema,
  idSchema,
  optionalTimestampSchema,
  phoneTextSchema,
  regionsSchema,
  requiredNameSchema,
  timestampSchema,
} from './field-schemas';
import { LIMITS } from './limits';
import { NOTIFICATION_TYPES, type NotificationType } from './notification';
import { encodeValidationMessage } from './validation';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The profile fields that a user edits. A designer has one region, and no categories or brands. */
export const profileSchema = z
  .strictObject({
    role: z.enum(ROLES),
    displayName: requiredNameSchema,
    company: requiredNameSchema,
    phone: phoneTextSchema.nullable(),
    regions: regionsSchema.min(1, encodeValidationMessage('regionRequired')),
    categories: categoriesSchema,
    brandIds: z
      .array(idSchema)
      .overwrite(uniq)
      .max(LIMITS.linkedBrandCount, encodeValidationMessage('tooMany', LIMITS.linkedBrandCount)),
  })
  .refine((profile) => profile.role === 'designer' || profile.categories.length > 0, {
    path: ['categories'],
    error: encodeValidationMessage('categoryRequired'),
  });
export type Profile = z.output<typeof profileSchema>;

/** `users/{uid}` */
export const userSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  company: z.string(),
  phone: z.string().nullable(),
  regions: regionsSchema,
  categories: categoriesSchema,
  brandIds: z.array(z.string()),
  language: z.enum(LANGUAGES),
  pushToken: z.string().nullable(),
  pushPlatform: z.enum(PUSH_PLATFORMS).nullable(),
  notifPrefs: z.partialRecord(z.enum(NOTIFICATION_TYPES), z.boolean()),
  isDigestEnabled: z.boolean(),
  termsAcceptedAt: timestampSchema,
  /** Epoch seconds. A login with an earlier `auth_time` is refused. */
  sessionsValidAfter: z.number(),
  createdAt: timestampSchema,
  deletionRequestedAt: optionalTimestampSchema,
});
export type User = z.output<typeof userSchema>;

/** A type that is absent from `notifPrefs` is allowed. */
export function isPushAllowed(user: Pick<User, 'notifPrefs'>, type: NotificationType): boolean {
  return user.notifPrefs[type] ?? true;
}

/** Whether a login made at `authTimeSeconds` may still act as `user`. */
export function isSessionValid(
  user: Pick<User, 'sessionsValidAfter' | 'deletionRequestedAt'>,
  authTimeSeconds: number,
): boolean {
  return user.deletionRequestedAt === null && authTimeSeconds >= user.sessionsValidAfter;
}
