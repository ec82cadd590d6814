import {
  EMPTY_PROJECT_CONTENT,
  projectDraftFormSchema,
  projectPublishFormSchema,
  toProjectValues,
  type ProjectValues,
} from './project-form';

function buildValues(overrides: Partial<ProjectValues> = {}): ProjectValues {
  const content = { ...EMPTY_PROJECT_CONTENT, title: 'Seongsu loft', region: 'seoul' as const };
  return { ...toProjectValues({ ...content, categories: ['tile'] }), ...overrides };
}

function buildValuesWithTile(tile: Partial<ProjectValues['quantityRequirements']['tile']>): ProjectValues {
  const { quantityRequirements } = buildValues();
  return buildValues({
    quantityRequirements: { ...quantityRequirements, tile: { ...quantityRequirements.tile, ...tile } },
  });
}

function listErrors(values: ProjectValues) {
  const issues = projectPublishFormSchema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')} ${message}`);
}

test('publishing needs no budget, dates or quantity', () => {
  expect(listErrors(buildValues())).toEqual([]);
});

test('a field that does not parse does not hide the other errors', () => {
  const values = buildValues({
    title: '  ',
    region: null,
    budgetMin: '1억 2천',
    notes: '문의 010-2000-0000',
  });

  expect(listErrors(values)).toEqual([
    'budgetMin ambiguousAmount',
    'title required',
    'region regionRequired',
    'notes containsContactDetails',
  ]);
});

test('budgets typed in different ways are compared as amounts', () => {
  expect(listErrors(buildValues({ budgetMin: '3천만', budgetMax: '2,000,000' }))).toEqual([
    'budgetMax budgetOrder',
  ]);
});

test('a draft may be empty', () => {
  expect(projectDraftFormSchema.parse(toProjectValues(EMPTY_PROJECT_CONTENT))).toEqual(EMPTY_PROJECT_CONTENT);
});

test('a draft must stay within the limits', () => {
  expect(
    projectDraftFormSchema.safeParse(buildValues({ title: 'a'.repeat(81) })).error?.issues,
  ).toMatchObject([{ path: ['title'], message: 'tooLong:80' }]);
});

test.each([
  [{ quantity: '2.5', unit: 'ea' as const }, 'quantity wholeNumberRequired'],
  [{ quantity: '15평' }, 'quantity unitMismatch'],
  [{ quantity: 'about 15' }, 'quantity invalidNumber'],
  [{ location: '홀 바닥' }, 'quantity required'],
  [{ quantity: '50', lossPercent: '51' }, 'lossPercent tooLarge:50'],
])('the requirement %j gives the error "%s"', (tile, expectedError) => {
  expect(listErrors(buildValuesWithTile(tile))).toEqual([`quantityRequirements.tile.${expectedError}`]);
});

test('a quantity may be typed with its unit, and a blank loss is 0', () => {
  const content = projectPublishFormSchema.parse(
    buildValuesWithTile({ quantity: '1,200.5 ㎡', lossPercent: '' }),
  );

  expect(content.quantityRequirements).toEqual({
    tile: { quantity: 1200.5, unit: 'm2', lossPercent: 0, location: '' },
  });
});

test('the quantity of a deselected category is not saved', () => {
  const values = { ...buildValuesWithTile({ quantity: '50' }), categories: [] };

  expect(projectDraftFormSchema.parse(values).quantityRequirements).toEqual({});
});

test('saved content returns from the form unchanged', () => {
  const content = projectDraftFormSchema.parse({
    ...buildValuesWithTile({ quantity: '1234.56' }),
    budgetMax: '1.2억',
  });

  expect(projectDraftFormSchema.parse(toProjectValues(content))).toEqual(content);
});
