import * as z from 'zod';

import { consoleTextSchema } from './field-schemas';
import { parseKrwAmount } from './money';

export const DEFAULT_PROPOSAL_COST = 10;

/** The console stores `10` as text when the operator leaves the field's type at "string". */
const consoleIntegerSchema = z.preprocess(
  (value) => (typeof value === 'string' ? parseKrwAmount(value) : value),
  z.int().positive(),
);
const requiredTextSchema = consoleTextSchema.pipe(z.string().trim().min(1));

const rechargePackageSchema = z.object({
  id: requiredTextSchema,
  points: consoleIntegerSchema,
  priceKrw: consoleIntegerSchema,
});
export type RechargePackage = z.output<typeof rechargePackageSchema>;

const bankAccountSchema = z.object({
  bankName: requiredTextSchema,
  /** Text only: as a number it would lose its leading zeros. */
  accountNumber: z.string().trim().min(1),
  accountHolder: requiredTextSchema,
});
export type BankAccount = z.output<typeof bankAccountSchema>;

/** `settings/marketplace`, typed by the operator. A mistyped cost is the default; a mistyped package is left out. */
export const marketplaceSettingsSchema = z.object({
  proposalCost: consoleIntegerSchema.catch(DEFAULT_PROPOSAL_COST),
  rechargePackages: z
    .array(rechargePackageSchema.nullable().catch(null))
    .transform((packages) => packages.filter((rechargePackage) => rechargePackage !== null))
    .catch([]),
  bankAccount: bankAccountSchema.nullable().catch(null),
});
export type MarketplaceSettings = z.output<typeof marketplaceSettingsSchema>;
