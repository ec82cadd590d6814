import { buildAcceptedProposal, buildTable, HALL_FLOOR } from '@/tests/support/export-builder';

const tile = buildAcceptedProposal({ id: 'tile', options: ['Moss', 'Jade'], acceptedOption: 'Jade' });
const rival = buildAcceptedProposal({
  id: 'rival',
  status: 'viewed',
  unit: 'm2',
  unitPrice: 32_000,
  deliveryFee: 0,
});
const unpricedStone = buildAcceptedProposal({ id: 'stone', category: 'stone', coverage: null });

describe('the finish schedule', () => {
  test('has a row for the accepted proposal only, with its option, location and quantities', () => {
    expect(buildTable([tile, rival]).rows).toMatchObject([
      {
        cells: {
          chosenOption: { text: 'Jade' },
          location: { text: '홀 바닥' },
          quantity: { value: 50, text: '50 m² + 5% loss' },
          orderQuantity: { value: 37, text: '37 boxes of 1.44 m²' },
          totalAmount: { value: 1_813_240, text: '₩1,813,240' },
        },
      },
    ]);
  });

  test('ends with the total, the budget and the amount left', () => {
    expect(buildTable([tile]).totals).toMatchObject([
      { label: 'Total with VAT', cell: { value: 1_813_240 } },
      { label: 'Materials budget, VAT included', cell: { value: 5_000_000 } },
      { label: 'Left in budget', cell: { value: 3_186_760 } },
    ]);
  });

  test('names the excess when over budget', () => {
    const { totals } = buildTable([tile], { project: { budgetMax: 1_800_000 } });

    expect(totals.at(-1)).toMatchObject({ label: 'Over budget', cell: { value: 13_240 } });
  });

  test('counts unpriced items and gives no amount left', () => {
    expect(buildTable([tile, unpricedStone]).totals).toMatchObject([
      { label: 'Total with VAT', cell: { value: 1_813_240 } },
      { label: 'Not in the total', cell: { text: '1 item not priced' } },
      { label: 'Materials budget, VAT included' },
    ]);
  });

  test('names the categories that are still open', () => {
    expect(buildTable([tile]).notes).toContain('Still to be chosen: Stone');
  });

  test('remarks on a quote that was made for another quantity', () => {
    const { rows } = buildTable([{ ...tile, quotedRequirement: { ...HALL_FLOOR, quantity: 40 } }]);

    expect(rows[0]?.cells.remarks).toMatchObject({ text: 'Quoted for 40 m²' });
  });

  test('is refused while nothing is accepted', () => {
    expect(() => buildTable([rival])).toThrow('no accepted proposal');
  });
});

describe('a comparison', () => {
  test('keeps the requested order, and marks the lowest and the gap to it', () => {
    expect(buildTable([tile, rival], { proposalIds: ['rival', 'tile'] }).rows).toMatchObject([
      { lowestColumn: null, cells: { totalGap: { value: 52_360, text: '+₩52,360' } } },
      { lowestColumn: 'totalAmount', cells: { remarks: { text: 'Accepted\nLowest' } } },
    ]);
  });

  test('ranks by the price per m² when the category has no quantity', () => {
    const options = { proposalIds: ['tile', 'rival'], project: { quantityRequirements: {} } };

    expect(buildTable([tile, rival], options).rows).toMatchObject([
      { lowestColumn: 'pricePerM2', cells: { totalAmount: { text: 'Not priced' } } },
      { cells: { pricePerM2Gap: { value: 2000 }, totalGap: undefined } },
    ]);
  });

  test('does not mark a proposal lowest when a cheaper one is left out', () => {
    expect(buildTable([tile, rival], { proposalIds: ['rival'] }).rows[0]?.lowestColumn).toBeNull();
  });
});

describe.each([
  { kind: 'the finish schedule', proposalIds: undefined },
  { kind: 'a comparison', proposalIds: ['tile', 'rival', 'stone'] },
])('$kind', ({ proposalIds }) => {
  test('holds no amount, budget or lowest mark when prices are left out', () => {
    const surcharged = {
      ...tile,
      options: ['Jade +₩7,700'],
      acceptedOption: 'Jade +₩7,700',
      deliveryTerms: '양중비 8만 별도',
    };

    const table = buildTable([surcharged, rival, unpricedStone], { proposalIds, includesPrices: false });

    expect(JSON.stringify(table)).not.toMatch(
      /₩|krw|7,700|8만|43200|[bB]udget|Lowest|priced|totalAmount|VAT/,
    );
  });

  test('holds nothing that identifies the rep', () => {
    const signed = {
      ...tile,
      repEmail: 'junho@example.com',
      repPhone: '+821020000000',
      message: 'Call me',
      spec: '600×600, junho@example.com',
      deliveryTerms: '문의 010-2000-0000',
    };

    const table = buildTable([signed, rival, unpricedStone], { proposalIds });

    expect(JSON.stringify(table)).not.toMatch(/junho|Doldam Tile|2000-?0000|Call me/i);
  });
});

test.each([
  ['Seongsu café', 'Seongsu café_Finish schedule_2027-01-11'],
  ['../A/B: "1층" #2?', '_._A_B_ _1층_ #2__Finish schedule_2027-01-11'],
  ['🏠'.repeat(41), `${'🏠'.repeat(40)}_Finish schedule_2027-01-11`],
])('the title "%s" gives the file name "%s"', (title, expected) => {
  expect(buildTable([tile], { project: { title } }).fileName).toBe(expected);
});
