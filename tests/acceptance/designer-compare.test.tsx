import { screen, waitFor, within } from '@testing-library/react-native';

import { renderComparison, renderProjectDetail, selectForComparison } from '@/tests/support/app/designer-app';
import { pressControl } from '@/tests/support/app/user-actions';
import { setRepBlocked } from '@/tests/support/server/arrangements';
import {
  buildTileRequirements,
  createOpenProject,
  createProposal,
  getDateFromToday,
} from '@/tests/support/server/marketplace';
import { getProjectProposals, getProposal } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();
const PER_M2 = { unit: 'm2', coverage: null, deliveryFee: 0 } as const;

/** The lowest unit price is the second quote's, and the lowest total is the first's. */
async function createThreeQuotes() {
  const project = await createOpenProject(server, {
    quantityRequirements: buildTileRequirements(),
    preferredBrands: ['onggi'],
    endDate: '2099-04-30',
  });
  const [celadon, terrazzo, cotto] = await Promise.all([
    createProposal(server, {
      project,
      brand: 'Haneul',
      productName: 'Celadon brick',
      spec: '75×300 mm',
      options: ['Moss', 'Jade'],
      deliveryDate: '2099-03-12',
      deliveryTerms: '현장 도착도, 설치 별도',
    }),
    createProposal(server, {
      ...PER_M2,
      project,
      unitPrice: 32_000,
      deliveryDate: '2099-03-09',
      deliveryTerms: '상차도',
    }),
    createProposal(server, {
      ...PER_M2,
      project,
      brand: 'Onggi',
      productName: 'Cotto 200',
      spec: '200×200 mm',
      unitPrice: 39_600,
      isVatIncluded: true,
      deliveryDate: '2099-05-01',
      deliveryTerms: '설치 포함',
    }),
  ]);
  return { project, celadon, terrazzo, cotto, proposals: [celadon, terrazzo, cotto] };
}

/** Asserts the whole text of each cell in the row `label`, from left to right. */
async function expectRow(label: string, expectedCells: string[]) {
  const cells = within(await screen.findByTestId(`compare-row-${label}`)).getAllByHintText(/./);
  expect(cells).toHaveLength(expectedCells.length);
  for (const [index, expectedText] of expectedCells.entries())
    expect(cells[index]).toHaveTextContent(expectedText);
}

test('acceptance check 9: three selected proposals show their price, brand, spec and delivery rows', async () => {
  const { project } = await createThreeQuotes();
  await renderProjectDetail(project);

  for (const productName of ['Celadon brick', 'Terrazzo 600', 'Cotto 200'])
    await selectForComparison(productName);
  await pressControl('Compare 3');

  await expectRow('Unit price', [
    '₩43,200 / boxVAT extra',
    '₩32,000 / m²VAT extra',
    '₩39,600 / m²VAT includedIncludes installation',
  ]);
  await expectRow('Spec', ['75×300 mm', '600×600×10 mm', '200×200 mm']);
  await expectRow('Options', ['Moss, Jade', 'Not stated', 'Not stated']);
  await expectRow('Delivery date', ['12 Mar 2099', '9 Mar 2099Earliest', '1 May 2099After project end']);
  await expectRow('Delivery terms', ['현장 도착도, 설치 별도', '상차도', '설치 포함']);
  expect(
    screen.getAllByRole('button', {
      name: /^Open (Haneul Celadon brick|Doldam Terrazzo 600|Onggi Cotto 200)$/,
    }),
  ).toHaveLength(3);
});

test('the table prices each quote for the project, with the lowest and the gaps', async () => {
  const { project, proposals } = await createThreeQuotes();

  await renderComparison(project, proposals);

  await expectRow('Total with delivery and VAT', [
    '₩1,813,240Lowest',
    '₩1,865,600+₩52,360',
    '₩2,098,800+₩285,560',
  ]);
  await expectRow('Per m², before VAT', ['₩30,000', '₩32,000', '₩36,000']);
  await expectRow('To order', ['37 boxes of 1.44 m²', '53 m²', '53 m²']);
});

test('the gaps stay against the project’s lowest when it is not in the table', async () => {
  const { project, terrazzo, cotto } = await createThreeQuotes();

  await renderComparison(project, [terrazzo, cotto]);

  await expectRow('Total with delivery and VAT', ['₩1,865,600+₩52,360', '₩2,098,800+₩285,560']);
  expect(screen.getByText(/Gaps are against Celadon brick/)).toBeOnTheScreen();
});

test('the table marks a preferred brand', async () => {
  const { project, proposals } = await createThreeQuotes();

  await renderComparison(project, proposals);

  expect(await screen.findAllByText('Preferred brand')).toHaveLength(1);
});

test('an expired quote is marked, and the next becomes the lowest', async () => {
  const { project, celadon, terrazzo } = await createThreeQuotes();
  await server.firestore.doc(`proposals/${celadon.id}`).update({ validUntil: getDateFromToday(-1) });

  await renderComparison(project, [celadon, terrazzo]);

  await expectRow('Total with delivery and VAT', ['₩1,813,240−₩52,360Expired', '₩1,865,600Lowest']);
});

test('comparing marks the compared proposals, and no others, as viewed', async () => {
  const { project, celadon, terrazzo } = await createThreeQuotes();

  await renderComparison(project, [celadon, terrazzo]);

  await waitFor(async () => {
    const proposals = await getProjectProposals(server, project.id);
    expect(Object.fromEntries(proposals.map(({ brand, status }) => [brand, status]))).toEqual({
      Haneul: 'viewed',
      Doldam: 'viewed',
      Onggi: 'sent',
    });
  });
});

test('a proposal can be accepted from the table', async () => {
  const { project, proposals, terrazzo } = await createThreeQuotes();
  await renderComparison(project, proposals);

  await pressControl('Accept Terrazzo 600');
  await pressControl('Accept proposal');

  await screen.findByRole('button', { name: 'Accepted' });
  expect(await getProposal(server, terrazzo.id)).toMatchObject({ status: 'accepted' });
});

test('a proposal that becomes hidden leaves the open table', async () => {
  const { project, proposals, celadon } = await createThreeQuotes();
  await renderComparison(project, proposals);
  await screen.findByText('Celadon brick');

  await setRepBlocked(celadon);

  await screen.findByText('1 proposal is no longer available.');
  await expectRow('Total with delivery and VAT', ['₩1,865,600Lowest', '₩2,098,800+₩233,200']);
});
