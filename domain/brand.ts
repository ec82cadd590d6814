import { uniq } from 'es-toolkit';
import * as z from 'zod';

import { CATEGORIES, type Category } from './catalog';
import { consoleTextSchema, isValidId } from './field-schemas';
import { parseStoragePath } from './storage-paths';
import { getComparisonKey, normalizeMultilineText, normalizeSingleLineText } from './text';

/** The operator may type a category by its Korean name. */
const KOREAN_CATEGORY_NAMES: Record<Category, string> = {
  tile: '타일',
  sanitaryware: '위생도기',
  flooring: '바닥재',
  paint: '도장',
  ceiling: '천장재',
  wallcovering: '벽지',
  lighting: '조명',
  stone: '석재',
  wood: '목재',
  other: '기타',
};

const nameSchema = consoleTextSchema.transform(normalizeSingleLineText).pipe(z.string().min(1));
const descriptionSchema = consoleTextSchema.transform(normalizeMultilineText).catch('');

const imagePathSchema = z
  .string()
  .trim()
  .overwrite((path) => path.replace(/^https:/i, 'https:').replace(/^\//, ''))
  .refine((path) => path.startsWith('https://') || parseStoragePath(path)?.kind === 'brand');
const optionalImagePathSchema = imagePathSchema.nullable().catch(null);

const brandCategorySchema = z.preprocess((value) => {
  const key = typeof value === 'string' ? getComparisonKey(value) : null;
  return CATEGORIES.find((category) => category === key || KOREAN_CATEGORY_NAMES[category] === key);
}, z.enum(CATEGORIES));

/** A product line typed as text is its name. */
const productLineSchema = z.preprocess(
  (value) => (typeof value === 'object' ? value : { name: value }),
  z.object({ name: nameSchema, description: descriptionSchema, imagePath: optionalImagePathSchema }),
);
export type ProductLine = z.output<typeof productLineSchema>;

/** Accepts an array, one item, or text that `separator` divides into items. Invalid items are left out. */
function createLenientListSchema<Item>(itemSchema: z.ZodType<Item>, separator: RegExp): z.ZodType<Item[]> {
  return z
    .unknown()
    .optional()
    .transform((value) => {
      const items: unknown[] = typeof value === 'string' ? value.split(separator) : [value].flat();
      return uniq(items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
    });
}

/** `brands/{id}`, typed by the operator. Only the name is required: any other mistyped value is left out. */
export const brandSchema = z.object({
  id: z.string(),
  name: nameSchema,
  categories: createLenientListSchema(brandCategorySchema, /[,/·\n]/),
  logoPath: optionalImagePathSchema,
  imagePaths: createLenientListSchema(imagePathSchema, /,?\s+|,(?=https:|brands\/)/),
  description: descriptionSchema,
  productLines: createLenientListSchema(productLineSchema, /[,\n]/),
});
export type Brand = z.output<typeof brandSchema>;

/** The brand's own images, then those of its product lines. */
export function getBrandImagePaths(brand: Brand): string[] {
  return uniq([...brand.imagePaths, ...brand.productLines.flatMap((line) => line.imagePath ?? [])]);
}

/** The console accepts any document id, but a profile stores only ids that match `idSchema`. */
export function isBrandLinkable(brand: Pick<Brand, 'id'>): boolean {
  return isValidId(brand.id);
}

/** Drops the ids of brands that the operator has deleted, which would otherwise count toward the link limit. */
export function getExistingBrandIds(brandIds: readonly string[], brands: readonly Brand[]): string[] {
  return brandIds.filter((brandId) => brands.some((brand) => brand.id === brandId));
}

export interface BrandFilter {
  category: Category | null;
  searchText: string;
}

/** Keeps the brands of `category` whose name or product lines contain every word of `searchText`. */
export function filterBrands(brands: readonly Brand[], { category, searchText }: BrandFilter): Brand[] {
  const searchKeys = searchText.split(/\s+/).map(getSearchKey);
  return brands.filter((brand) => {
    if (category !== null && !brand.categories.includes(category)) return false;
    const nameKeys = [brand, ...brand.productLines].map(({ name }) => getSearchKey(name));
    return searchKeys.every((searchKey) => nameKeys.some((nameKey) => nameKey.includes(searchKey)));
  });
}

/** Decomposed, so that a Hangul syllable that is still being typed (`하느`) matches the whole (`하늘`). */
function getSearchKey(text: string): string {
  return getComparisonKey(text)
    .normalize('NFD')
    .replace(/\p{Mn}/gu, '');
}
