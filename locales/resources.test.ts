import { flattenObject } from 'es-toolkit';

import { resources } from './resources';

const englishKeys = Object.keys(flattenObject(resources.en.translation));
const koreanKeys = Object.keys(flattenObject(resources.ko.translation));

test('every English key has Korean text', () => {
  // Korean has no singular form.
  const missingKeys = englishKeys.filter((key) => !key.endsWith('_one') && !koreanKeys.includes(key));

  expect(missingKeys).toEqual([]);
});

test('every Korean key has English text', () => {
  const missingKeys = koreanKeys.filter((key) => !englishKeys.includes(key));

  expect(missingKeys).toEqual([]);
});

test('every English plural has a singular form', () => {
  const missingKeys = englishKeys
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/_other$/, '_one'))
    .filter((key) => !englishKeys.includes(key));

  expect(missingKeys).toEqual([]);
});
