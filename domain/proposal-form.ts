import * as z from 'zod';

import type { CalendarDate } from './calendar-date';
import { AREA_UNITS, CATEGORIES, PROPOSAL_UNITS, type Category } from './catalog';
import { calendarDateSchema } from './field-schemas';
import { createDecimalTextSchema, createFieldReader, type FieldReader } from './form-reader';
import { formatNumber } from './money';
import type { Pricing } from './pricing';
import { coverageSchema, proposalContentSchema, type ProposalContent } from './proposal';
import { krwTextSchema } from './typed-number-schemas';
import { encodeValidationMessage } from './validation';

/** The Proposal Editor's fields exactly as typed. */
export const proposalValuesSchema = z.object({
  category: z.enum(CATEGORIES).nullable(),
  brand: z.string(),
  productName: z.string(),
  spec: z.string(),
  unitPrice: z.string(),
  unit: z.enum(PROPOSAL_UNITS).nullable(),
  coverageArea: z.string(),
  coverageUnit: z.enum(AREA_UNITS),
  isVatIncluded: z.boolean(),
  deliveryFee: z.string(),
  options: z.array(z.string()),
  deliveryDate: calendarDateSchema.nullable(),
  deliveryTerms: z.string(),
  validUntil: calendarDateSchema.nullable(),
  message: z.string(),
});
export type ProposalValues = z.output<typeof proposalValuesSchema>;

export const PRICING_FIELD_NAMES = [
  'unitPrice',
  'unit',
  'coverageArea',
  'coverageUnit',
  'isVatIncluded',
  'deliveryFee',
] as const;
type PricingValues = Pick<ProposalValues, (typeof PRICING_FIELD_NAMES)[number]>;

/** A proposal's content without its images, which the draft's attachments supply. */
export type ProposalFields = Omit<ProposalContent, 'imagePaths'>;

export const EMPTY_PROPOSAL_VALUES: ProposalValues = {
  category: null,
  brand: '',
  productName: '',
  spec: '',
  unitPrice: '',
  unit: null,
  coverageArea: '',
  coverageUnit: 'm2',
  isVatIncluded: false,
  deliveryFee: '',
  options: [],
  deliveryDate: null,
  deliveryTerms: '',
  validUntil: null,
  message: '',
};

const { shape } = proposalContentSchema;
const descriptionSchema = z.object(shape).pick({
  category: true,
  brand: true,
  productName: true,
  spec: true,
  options: true,
  deliveryDate: true,
  deliveryTerms: true,
  validUntil: true,
  message: true,
});

function readPricing(readField: FieldReader, values: PricingValues): Pricing | null {
  const unitPrice = readField(['unitPrice'], krwTextSchema.pipe(shape.unitPrice), values.unitPrice);
  const unit = readField(['unit'], shape.unit, values.unit);
  const deliveryFee = readField(['deliveryFee'], krwTextSchema.pipe(shape.deliveryFee), values.deliveryFee);
  const areaSchema = createDecimalTextSchema(values.coverageUnit, coverageSchema.shape.area);
  // A price per m² needs no coverage, and the editor hides the field.
  const area = unit === 'm2' ? null : readField(['coverageArea'], areaSchema, values.coverageArea);
  if (unitPrice === undefined || unit === undefined || deliveryFee === undefined || area === undefined)
    return null;

  const coverage = area === null ? null : { area, unit: values.coverageUnit };
  return { unitPrice, unit, coverage, isVatIncluded: values.isVatIncluded, deliveryFee };
}

/** The price as typed so far, or `null` while a part of it is missing or invalid. */
export function parsePricing(values: PricingValues): Pricing | null {
  return readPricing((_path, schema, input) => schema.safeParse(input).data, values);
}

/** The rules that do not depend on the day or on the project. */
export const proposalFieldsSchema = proposalValuesSchema.transform(readFields);

function readFields(values: ProposalValues, context: z.RefinementCtx): ProposalFields {
  const pricing = readPricing(createFieldReader(context), values);
  const description = descriptionSchema.safeParse(values);
  for (const { path, message } of description.error?.issues ?? []) {
    context.addIssue({ code: 'custom', path, message });
  }
  // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod ignores the result once an issue is added.
  if (pricing === null || !description.success) return z.NEVER;
  return { ...description.data, ...pricing };
}

/** `categories` are the ones that the rep can choose for the project. */
export function createProposalFormSchema(
  today: CalendarDate,
  categories: readonly Category[],
): z.ZodType<ProposalFields, ProposalValues> {
  return proposalValuesSchema.transform((values, context) => {
    if (values.category !== null && !categories.includes(values.category)) {
      context.addIssue({
        code: 'custom',
        path: ['category'],
        message: encodeValidationMessage('required'),
      });
    }
    for (const name of ['deliveryDate', 'validUntil'] as const) {
      if ((values[name] ?? today) < today) {
        context.addIssue({ code: 'custom', path: [name], message: encodeValidationMessage('pastDate') });
      }
    }
    return readFields(values, context);
  });
}

/** Starts from an earlier proposal. Past dates and the delivery fee, which depends on the site, are left out. */
export function toReusedValues(earlier: ProposalFields, today: CalendarDate): ProposalValues {
  const keepUnlessPast = (date: CalendarDate | null): CalendarDate | null =>
    date !== null && date >= today ? date : null;
  return proposalValuesSchema.parse({
    ...earlier,
    unitPrice: formatNumber(earlier.unitPrice),
    coverageArea: earlier.coverage === null ? '' : formatNumber(earlier.coverage.area),
    coverageUnit: earlier.coverage?.unit ?? EMPTY_PROPOSAL_VALUES.coverageUnit,
    deliveryFee: '',
    deliveryDate: keepUnlessPast(earlier.deliveryDate),
    validUntil: keepUnlessPast(earlier.validUntil),
  });
}
