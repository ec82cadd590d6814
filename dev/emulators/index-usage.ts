import { isEqual, sortBy } from 'es-toolkit';
import * as z from 'zod';

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
const indexUsageSchema = z.object({
  reports: z
    .array(
      z.object({
        index: z.object({ name: z.string(), queryScope: z.string(), fields: z.array(indexFieldSchema) }),
      }),
    )
    .default([]),
});

/** An entry of firestore.indexes.json. */
export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: z.output<typeof indexFieldSchema>[];
}

/**
 * Firestore answers a query with only equality filters by merging single-field indexes. The emulator reports it
 * like an ascending sort on its last field, so the fields that no query sorts or ranges over are named here.
 */
const EQUALITY_ONLY_FIELD =
  /^(\w+Ids?|categories|category|event|hiddenByBlock|is[A-Z]\w*|read|regions?|role|status|type)$/;

function needsCompositeIndex({ fields }: CompositeIndex): boolean {
  return fields.some(
    ({ fieldPath, order }) => order === 'DESCENDING' || !EQUALITY_ONLY_FIELD.test(fieldPath),
  );
}

/** The equality fields of an index may be in any order, and the sorted fields follow them. */
function normalizeIndex({ collectionGroup, queryScope, fields }: CompositeIndex): CompositeIndex {
  const sortIndex = fields.findIndex(({ fieldPath }) => !EQUALITY_ONLY_FIELD.test(fieldPath));
  const equalityFields = sortIndex === -1 ? fields : fields.slice(0, sortIndex);
  return {
    collectionGroup,
    queryScope,
    fields: [...sortBy(equalityFields, ['fieldPath']), ...fields.slice(equalityFields.length)],
  };
}

/** Returns the indexes in the emulator's `indexUsage` report that production needs and `declaredIndexes` lacks. */
export function findMissingIndexes(indexUsage: unknown, declaredIndexes: CompositeIndex[]): CompositeIndex[] {
  const normalizedIndexes = declaredIndexes.map(normalizeIndex);
  return indexUsageSchema
    .parse(indexUsage)
    .reports.map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3) ?? '',
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(needsCompositeIndex)
    .filter((index) => !normalizedIndexes.some((declared) => isEqual(declared, normalizeIndex(index))));
}
