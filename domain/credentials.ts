import * as z from 'zod';

import { emailSchema } from './field-schemas';
import { LIMITS } from './limits';
import { encodeValidationMessage } from './validation';

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = emailFormSchema.extend({
  password: z.string().min(1, encodeValidationMessage('required')),
});

export const signUpFormSchema = emailFormSchema.extend({
  password: z
    .string()
    .min(LIMITS.minPasswordLength, encodeValidationMessage('passwordTooShort', LIMITS.minPasswordLength)),
});

export type Credentials = z.output<typeof signInFormSchema>;
