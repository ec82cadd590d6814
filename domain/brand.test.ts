import { brandSchema, filterBrands, isBrandLinkable } from './brand';

const parseBrand = (fields: object) => brandSchema.parse({ id: 'doldam', name: 'Doldam', ...fields });

describe('brandSchema', () => {
  test('a brand with only a name has empty values for the other fields', () => {
    expect(parseBrand({})).toEqual({
      id: 'doldam',
      name: 'Doldam',
      categories: [],
      logoPath: null,
      imagePaths: [],
      description: '',
      productLines: [],
    });
  });

  test('a brand with a blank name is invalid', () => {
    expect(brandSchema.safeParse({ id: 'doldam', name: ' ' }).success).toBe(false);
  });

  test.each([
    [[' Stone', 'TILE', 'marble', 'tile', 7]],
    ['stone, tile'],
    [['석재', '타일'.normalize('NFD')]],
  ])('categories typed as %j are stone and tile', (categories) => {
    expect(parseBrand({ categories }).categories).toEqual(['stone', 'tile']);
  });

  test('imagePaths keeps only brand storage paths and HTTPS URLs', () => {
    const imagePaths = [
      ' brands/doldam/a.jpg',
      'HTTPS://example.com/b.jpg',
      'http://example.com/c.jpg',
      null,
    ];

    expect(parseBrand({ imagePaths }).imagePaths).toEqual([
      'brands/doldam/a.jpg',
      'https://example.com/b.jpg',
    ]);
  });

  test('a product line typed as text is its name, and one without a name is left out', () => {
    expect(parseBrand({ productLines: ['Terrazzo', { description: 'Matt' }, null] }).productLines).toEqual([
      { name: 'Terrazzo', description: '', imagePath: null },
    ]);
  });

  test('a parsed brand parses to itself, as the offline mirror requires', () => {
    const brand = parseBrand({ categories: '석재', productLines: 'Terrazzo, Basalt', logoPath: 3 });

    expect(brandSchema.parse(JSON.parse(JSON.stringify(brand)))).toEqual(brand);
  });
});

describe('filterBrands', () => {
  const brands = [
    parseBrand({ id: 'doldam', categories: ['stone'], productLines: ['Terrazzo 600'] }),
    parseBrand({ id: 'haneul', name: '하늘 세라믹', categories: ['tile'], productLines: ['Café brick'] }),
  ];

  test.each([
    [' DOLDAM ', 'doldam'],
    ['ｄｏｌ', 'doldam'],
    ['600 doldam', 'doldam'],
    ['하늘세라믹'.normalize('NFD'), 'haneul'],
    ['하느', 'haneul'],
    ['ㅎ', 'haneul'],
    ['cafe', 'haneul'],
  ])('the search text %j finds %s', (searchText, brandId) => {
    expect(filterBrands(brands, { category: null, searchText }).map(({ id }) => id)).toEqual([brandId]);
  });

  test('a category keeps only its brands', () => {
    expect(filterBrands(brands, { category: 'tile', searchText: '' }).map(({ id }) => id)).toEqual([
      'haneul',
    ]);
  });
});

test('isBrandLinkable is false for an id that a profile cannot store', () => {
  expect(isBrandLinkable({ id: '하늘 세라믹' })).toBe(false);
});
