import {
  createProposalFormSchema,
  EMPTY_PROPOSAL_VALUES,
  parsePricing,
  toReusedValues,
  type ProposalValues,
} from './proposal-form';

const TODAY = '2027-03-02';
const schema = createProposalFormSchema(TODAY, ['tile']);

function buildValues(overrides: Partial<ProposalValues> = {}): ProposalValues {
  return {
    ...EMPTY_PROPOSAL_VALUES,
    category: 'tile',
    brand: 'Doldam',
    productName: 'Celadon brick',
    unitPrice: '43,200',
    unit: 'box',
    deliveryDate: TODAY,
    ...overrides,
  };
}

function buildFields(overrides: Partial<ProposalValues> = {}) {
  return schema.parse(buildValues(overrides));
}

function listErrors(values: ProposalValues) {
  return (schema.safeParse(values).error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.')} ${message}`,
  );
}

test('an empty form reports every required field at once', () => {
  expect(listErrors(EMPTY_PROPOSAL_VALUES).sort()).toEqual([
    'brand required',
    'category required',
    'deliveryDate invalidDate',
    'productName required',
    'unit required',
    'unitPrice required',
  ]);
});

test.each([
  [{ unitPrice: '0' }, 'unitPrice tooSmall:1'],
  [{ deliveryDate: '2027-03-01' }, 'deliveryDate pastDate'],
  [{ validUntil: '2027-03-01' }, 'validUntil pastDate'],
  [{ coverageArea: '1.44444' }, 'coverageArea tooManyDecimals:4'],
  [{ category: 'stone' as const }, 'category required'],
])('%j gives the error "%s"', (overrides, expectedError) => {
  expect(listErrors(buildValues(overrides))).toEqual([expectedError]);
});

test.each([
  ['', null],
  ['0', 0],
  ['5만', 50_000],
])('the delivery fee "%s" is %s', (deliveryFee, expectedFee) => {
  expect(buildFields({ deliveryFee }).deliveryFee).toBe(expectedFee);
});

test('a price per m² ignores the hidden coverage', () => {
  expect(buildFields({ unit: 'm2', coverageArea: 'abc' }).coverage).toBeNull();
});

test('there is no live total while the delivery fee does not parse', () => {
  expect(parsePricing(buildValues({ deliveryFee: '1,20' }))).toBeNull();
});

test('reuse leaves out past dates and the delivery fee', () => {
  const earlier = buildFields({ deliveryFee: '5만', validUntil: '2027-04-01', coverageArea: '1.44' });

  expect(toReusedValues(earlier, '2027-03-03')).toEqual(
    buildValues({ deliveryDate: null, validUntil: '2027-04-01', coverageArea: '1.44' }),
  );
});
