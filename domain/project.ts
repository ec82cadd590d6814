import * as z from 'zod';

import { CATEGORIES, QUANTITY_UNITS, type Category } from './catalog';
import { containsContactDetails } from './contact-details';
import {
  calendarDateSchema,
  categoriesSchema,
  createDecimalSchema,
  createKrwSchema,
  createMultilineSchema,
  createSingleLineSchema,
  createTagsSchema,
  normalizeConsoleValue,
  optionalTimestampSchema,
  regionSchema,
  timestampSchema,
} from './field-schemas';
import { LIMITS } from './limits';
import { mediaItemSchema } from './media';
import { encodeValidationMessage } from './validation';

export const PROJECT_STATUSES = ['draft', 'open', 'completed', 'cancelled'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const quantityRequirementSchema = z
  .strictObject({
    quantity: createDecimalSchema(0.01, LIMITS.quantity, LIMITS.quantityDecimals),
    unit: z.enum(QUANTITY_UNITS),
    lossPercent: createDecimalSchema(0, LIMITS.lossPercent, LIMITS.quantityDecimals),
    location: createSingleLineSchema(LIMITS.nameLength),
  })
  .refine(({ quantity, unit }) => unit !== 'ea' || Number.isInteger(quantity), {
    path: ['quantity'],
    error: encodeValidationMessage('wholeNumberRequired'),
  });
export type QuantityRequirement = z.output<typeof quantityRequirementSchema>;

/** What a designer writes. A draft may be incomplete, but stays within the limits. */
export const draftContentSchema = z.strictObject({
  title: createSingleLineSchema(LIMITS.titleLength),
  region: regionSchema.nullable(),
  areaText: createSingleLineSchema(LIMITS.nameLength),
  budgetMin: createKrwSchema(0, LIMITS.budgetKrw).nullable(),
  budgetMax: createKrwSchema(0, LIMITS.budgetKrw).nullable(),
  startDate: calendarDateSchema.nullable(),
  endDate: calendarDateSchema.nullable(),
  categories: categoriesSchema,
  quantityRequirements: z.partialRecord(z.enum(CATEGORIES), quantityRequirementSchema),
  preferredBrands: createTagsSchema(LIMITS.preferredBrandCount),
  notes: createMultilineSchema(LIMITS.notesLength),
});
export type ProjectContent = z.output<typeof draftContentSchema>;

/** A road name with a building number, or a lot number: `성수이로 12`, `성수동2가 273-1`, `12번지`. */
const STREET_ADDRESS =
  /(?:[로길동리]|\d가)\s*\d+(?:-\d+)?(?![\d가평층m㎡])(?:\s|,|$)|\d\s*번지|\d+호(?!선|점)|\d+,?\s+\S+-(?:ro|gil)\b/i;

export interface ContentIssue {
  path: string[];
  message: string;
}

/** The rules that publishing adds to those of a draft. The editor and the server both apply them. */
export function findPublishIssues(content: ProjectContent): ContentIssue[] {
  const { budgetMin, budgetMax, startDate, endDate } = content;
  const publicTexts: [path: string[], text: string][] = [
    [['title'], content.title],
    [['areaText'], content.areaText],
    [['notes'], content.notes],
    [['preferredBrands'], content.preferredBrands.join(', ')],
    ...Object.entries(content.quantityRequirements).map(([category, requirement]): [string[], string] => [
      ['quantityRequirements', category, 'location'],
      requirement.location,
    ]),
  ];
  const checks = [
    { path: ['title'], code: 'required', hasFailed: content.title === '' },
    { path: ['region'], code: 'regionRequired', hasFailed: content.region === null },
    { path: ['categories'], code: 'categoryRequired', hasFailed: content.categories.length === 0 },
    {
      path: ['budgetMax'],
      code: 'budgetOrder',
      hasFailed: budgetMin !== null && budgetMax !== null && budgetMin > budgetMax,
    },
    {
      path: ['endDate'],
      code: 'dateOrder',
      hasFailed: startDate !== null && endDate !== null && startDate > endDate,
    },
    ...publicTexts.map(
      ([path, text]) =>
        ({ path, code: 'containsContactDetails', hasFailed: containsContactDetails(text) }) as const,
    ),
    {
      path: ['areaText'],
      code: 'districtOnly',
      hasFailed: STREET_ADDRESS.test(content.areaText.normalize('NFKC')),
    },
  ] as const;
  return checks
    .filter((check) => check.hasFailed)
    .map(({ path, code }) => ({ path: [...path], message: encodeValidationMessage(code) }));
}

export const publishedContentSchema = draftContentSchema.superRefine((content, context) => {
  for (const issue of findPublishIssues(content)) context.addIssue({ code: 'custom', ...issue });
});

export const publishedMediaSchema = z
  .array(mediaItemSchema)
  .min(1, encodeValidationMessage('mediaRequired'))
  .max(LIMITS.projectMediaCount, encodeValidationMessage('tooMany', LIMITS.projectMediaCount));

/** `projects/{id}` */
export const projectSchema = z.object({
  ...draftContentSchema.shape,
  id: z.string(),
  designerId: z.string(),
  status: z.preprocess(normalizeConsoleValue, z.enum(PROJECT_STATUSES)),
  coverPath: z.string().nullable(),
  mediaCount: z.int(),
  publishedAt: optionalTimestampSchema,
  closedAt: optionalTimestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.output<typeof projectSchema>;

/** `projectStats/{projectId}`. Counts leave out withdrawn and hidden proposals. */
export const projectStatsSchema = z.object({
  id: z.string(),
  designerId: z.string(),
  proposalCount: z.int(),
  unreadCount: z.int(),
  proposalCountByCategory: z.partialRecord(z.enum(CATEGORIES), z.int()),
  acceptedCategories: categoriesSchema,
});
export type ProjectStats = z.output<typeof projectStatsSchema>;

/** A project as screens see it, with the counts of `projectStats` joined on. */
export type ProjectWithStats = Project & Omit<ProjectStats, 'id' | 'designerId'>;

/** `stats` is absent for a draft. */
export function joinProjectStats(project: Project, stats: ProjectStats | null | undefined): ProjectWithStats {
  return {
    proposalCount: 0,
    unreadCount: 0,
    proposalCountByCategory: {},
    acceptedCategories: [],
    ...stats,
    ...project,
  };
}

/** `feedIndex/{projectId}`, which exists while the project is open. */
export const feedIndexEntrySchema = z.object({
  id: z.string(),
  categories: categoriesSchema,
  region: regionSchema,
  publishedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type FeedIndexEntry = z.output<typeof feedIndexEntrySchema>;

export function getRequirement(
  project: Pick<Project, 'quantityRequirements'>,
  category: Category,
): QuantityRequirement | null {
  return project.quantityRequirements[category] ?? null;
}
