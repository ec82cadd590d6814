import * as z from 'zod';

import { CATEGORIES, QUANTITY_UNITS, REGIONS, type Category, type QuantityUnit } from './catalog';
import { calendarDateSchema } from './field-schemas';
import { createDecimalTextSchema, createFieldReader, type FieldReader } from './form-reader';
import { formatNumber } from './money';
import {
  draftContentSchema,
  findPublishIssues,
  quantityRequirementSchema,
  type ProjectContent,
  type QuantityRequirement,
} from './project';
import { krwTextSchema } from './typed-number-schemas';

const DEFAULT_AREA_LOSS_PERCENT = 5;
const COUNTED_CATEGORIES: readonly Category[] = ['sanitaryware', 'lighting', 'other'];

const requirementValuesSchema = z.object({
  quantity: z.string(),
  unit: z.enum(QUANTITY_UNITS),
  lossPercent: z.string(),
  location: z.string(),
});
type RequirementValues = z.output<typeof requirementValuesSchema>;

/** The Project Editor's fields exactly as typed. An unselected category keeps its quantity, which is not saved. */
export const projectValuesSchema = z.object({
  title: z.string(),
  region: z.enum(REGIONS).nullable(),
  areaText: z.string(),
  budgetMin: z.string(),
  budgetMax: z.string(),
  startDate: calendarDateSchema.nullable(),
  endDate: calendarDateSchema.nullable(),
  categories: z.array(z.enum(CATEGORIES)),
  quantityRequirements: z.record(z.enum(CATEGORIES), requirementValuesSchema),
  preferredBrands: z.array(z.string()),
  notes: z.string(),
});
export type ProjectValues = z.output<typeof projectValuesSchema>;

export const EMPTY_PROJECT_CONTENT: ProjectContent = {
  title: '',
  region: null,
  areaText: '',
  budgetMin: null,
  budgetMax: null,
  startDate: null,
  endDate: null,
  categories: [],
  quantityRequirements: {},
  preferredBrands: [],
  notes: '',
};

export function getDefaultLossText(unit: QuantityUnit): string {
  return String(unit === 'ea' ? 0 : DEFAULT_AREA_LOSS_PERCENT);
}

function toRequirementValues(category: Category, requirement?: QuantityRequirement): RequirementValues {
  if (requirement !== undefined) {
    const { quantity, lossPercent } = requirement;
    return { ...requirement, quantity: formatNumber(quantity), lossPercent: String(lossPercent) };
  }
  const unit = COUNTED_CATEGORIES.includes(category) ? 'ea' : 'm2';
  return { quantity: '', unit, lossPercent: getDefaultLossText(unit), location: '' };
}

export function toProjectValues(content: ProjectContent): ProjectValues {
  const requirementEntries = CATEGORIES.map((category) => [
    category,
    toRequirementValues(category, content.quantityRequirements[category]),
  ]);
  return projectValuesSchema.parse({
    ...content,
    budgetMin: content.budgetMin === null ? '' : formatNumber(content.budgetMin),
    budgetMax: content.budgetMax === null ? '' : formatNumber(content.budgetMax),
    quantityRequirements: Object.fromEntries(requirementEntries) as unknown,
  });
}

function readRequirement(
  readField: FieldReader,
  category: Category,
  values: RequirementValues,
): QuantityRequirement | undefined {
  if (values.quantity.trim() === '' && values.location.trim() === '') return undefined;
  const path = ['quantityRequirements', category];
  const { shape } = quantityRequirementSchema;
  const { unit } = values;
  const quantitySchema = createDecimalTextSchema(unit, shape.quantity);
  const lossSchema = createDecimalTextSchema('percent', shape.lossPercent);

  const quantity = readField([...path, 'quantity'], quantitySchema, values.quantity);
  const lossPercent = readField([...path, 'lossPercent'], lossSchema, values.lossPercent) ?? 0;
  const location = readField([...path, 'location'], shape.location, values.location) ?? '';
  if (quantity === undefined) return undefined;
  // What the whole requirement adds concerns its quantity: that it is given, and whole for pieces.
  return readField([...path, 'quantity'], quantityRequirementSchema, {
    quantity,
    unit,
    lossPercent,
    location,
  });
}

function readContent(values: ProjectValues, context: z.RefinementCtx): ProjectContent {
  const readField = createFieldReader(context);
  const { shape } = draftContentSchema;
  const quantityRequirements: ProjectContent['quantityRequirements'] = {};
  for (const category of values.categories) {
    const requirement = readRequirement(readField, category, values.quantityRequirements[category]);
    if (requirement !== undefined) quantityRequirements[category] = requirement;
  }
  return {
    ...values,
    title: readField(['title'], shape.title, values.title) ?? values.title,
    areaText: readField(['areaText'], shape.areaText, values.areaText) ?? '',
    budgetMin: readField(['budgetMin'], krwTextSchema.pipe(shape.budgetMin), values.budgetMin) ?? null,
    budgetMax: readField(['budgetMax'], krwTextSchema.pipe(shape.budgetMax), values.budgetMax) ?? null,
    quantityRequirements,
    preferredBrands: readField(['preferredBrands'], shape.preferredBrands, values.preferredBrands) ?? [],
    notes: readField(['notes'], shape.notes, values.notes) ?? '',
  };
}

/** What the server accepts as a draft: incomplete, but parseable and within the limits. */
export const projectDraftFormSchema = projectValuesSchema.transform(readContent);

export const projectPublishFormSchema = projectValuesSchema.transform((values, context) => {
  const content = readContent(values, context);
  for (const issue of findPublishIssues(content)) context.addIssue({ code: 'custom', ...issue });
  return content;
});
