import { mapValues } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';

import { LIMITS } from '@/domain/limits';

const MAX_LENGTH_BY_FIELD: Partial<Record<string, number>> = {
  title: LIMITS.titleLength,
  projectTitle: LIMITS.titleLength,
  notes: LIMITS.notesLength,
  spec: LIMITS.specLength,
  deliveryTerms: LIMITS.deliveryTermsLength,
  message: LIMITS.messageLength,
  acceptedOption: LIMITS.nameLength,
  areaText: LIMITS.nameLength,
  brand: LIMITS.nameLength,
  company: LIMITS.nameLength,
  displayName: LIMITS.nameLength,
  location: LIMITS.nameLength,
  name: LIMITS.nameLength,
  options: LIMITS.nameLength,
  preferredBrands: LIMITS.nameLength,
  productName: LIMITS.nameLength,
  projectArea: LIMITS.nameLength,
  repCompany: LIMITS.nameLength,
  repName: LIMITS.nameLength,
};

function padValue(value: unknown, fieldName: string): unknown {
  const maxLength = MAX_LENGTH_BY_FIELD[fieldName];
  if (typeof value === 'string' && value && maxLength) return value.padEnd(maxLength, ` ${value}`).trimEnd();
  if (Array.isArray(value)) return value.map((item) => padValue(item, fieldName));
  return value?.constructor === Object ? padTextFields(value) : value;
}

/** Repeats the text of each field up to its limit. The original text stays as a prefix, so steps still find it. */
export function padTextFields(data: DocumentData): DocumentData {
  return mapValues(data, (value, fieldName) => padValue(value, String(fieldName)));
}
