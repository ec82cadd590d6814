import type { CallableInput } from '@/domain/callables';
import { exportWorkbook } from '@/functions/src/exports/export-workbook';
import { HALL_FLOOR } from '@/tests/support/export-builder';
import { readWorkbook } from '@/tests/support/read-workbook';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import {
  acceptWithOption,
  advanceClockTo,
  applyBlock,
  applyClosure,
  createProposalWithStatus,
} from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, type TestProject } from '@/tests/support/server/marketplace';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

type Input = CallableInput<'exportWorkbook'>;

let server: TestServer;
let project: TestProject;
beforeEach(async () => {
  server = createTestServer();
  project = await createOpenProject(server, {
    categories: ['tile', 'stone'],
    quantityRequirements: { tile: HALL_FLOOR },
  });
});

function buildInput(overrides: Partial<Input> = {}): Input {
  return { projectId: project.id, proposalIds: null, includesPrices: true, language: 'en', ...overrides };
}

function requestWorkbook(overrides?: Partial<Input>) {
  return project.designer.call(exportWorkbook, buildInput(overrides));
}

async function exportAndRead(overrides?: Partial<Input>) {
  return readWorkbook(Buffer.from((await requestWorkbook(overrides)).base64, 'base64'));
}

function createAcceptedProposal(options: Parameters<typeof createProposal>[1] = {}) {
  return createProposalWithStatus(server, 'accepted', { project, ...options });
}

describe('the finish schedule', () => {
  test('holds quantities and amounts as numbers', async () => {
    await createAcceptedProposal();

    const workbook = await exportAndRead();

    expect(workbook.getFirstRecord('Product')).toMatchObject({
      Quantity: 50,
      Loss: 0.05,
      'To order': 37,
      'Unit price': 43_200,
      'Delivery fee': 50_000,
      'Before VAT': 1_648_400,
      VAT: 164_840,
      'Total with VAT': 1_813_240,
    });
  });

  test('holds the delivery date as that day, at midnight', async () => {
    await createAcceptedProposal({ deliveryDate: '2099-03-02' });

    const workbook = await exportAndRead();

    expect(workbook.getFirstRecord('Product')['Delivery date']).toEqual(new Date('2099-03-02T00:00:00Z'));
  });

  test('prints the chosen option and the location', async () => {
    await acceptWithOption(await createProposal(server, { project, options: ['Moss', 'Jade'] }), 'Jade');

    const workbook = await exportAndRead();

    expect(workbook.getFirstRecord('Product')).toMatchObject({
      'Chosen option': 'Jade',
      Location: '홀 바닥',
    });
  });

  test('gives the amount left in the budget', async () => {
    await createAcceptedProposal();

    expect((await exportAndRead()).getValuesAfter('Left in budget')).toEqual([18_186_760]);
  });

  test('counts an unpriced item in place of the amount left', async () => {
    await createAcceptedProposal({ coverage: null });

    const { values } = await exportAndRead();

    expect(values).toContain('1 item not priced');
    expect(values).not.toContain('Left in budget');
  });

  test.each([
    '=1+1',
    '+82',
    '@SUM(A1)',
    '<b>R&D</b>',
    '00123',
    '2027-03-02',
    '첫째 줄\n둘째 줄',
    '🧱 $& {{count}}',
  ])('keeps the spec %j as text', async (spec) => {
    await createAcceptedProposal({ spec });

    expect((await exportAndRead()).getFirstRecord('Product').Spec).toBe(spec);
  });

  test('has only quantities as numbers when prices are left out', async () => {
    await createAcceptedProposal();

    const { values } = await exportAndRead({ includesPrices: false });

    expect(values.filter((value) => typeof value === 'number')).toEqual([50, 0.05, 37]);
  });

  test('leaves out the rep’s name and contact details', async () => {
    const rep = await createRep(server, { phone: '+821020000000' });
    await createAcceptedProposal({ rep, deliveryTerms: '문의 010-2000-0000' });

    const { values } = await exportAndRead();

    expect(JSON.stringify(values)).not.toMatch(/Park Junho|example\.com|10-?2000-?0000/);
  });

  test('leaves out an accepted proposal that a block hides', async () => {
    await createAcceptedProposal({ category: 'stone', productName: 'Travertine' });
    await applyBlock(server, await createAcceptedProposal({ productName: 'Hidden tile' }));

    const { values } = await exportAndRead();

    expect(values).toContain('Travertine');
    expect(values).not.toContain('Hidden tile');
  });

  test('is written in the requested language', async () => {
    await createAcceptedProposal();

    const workbook = await exportAndRead({ language: 'ko' });

    expect(workbook.sheetName).toBe('마감재 리스트');
    expect(workbook.getFirstRecord('제품명')).toMatchObject({ 품목: '타일', '발주 단위': '박스' });
  });

  test('is named after the project and the day in Korea, without path characters', async () => {
    project = await createOpenProject(server, { title: '1층/2층: 카페' });
    await createAcceptedProposal();
    advanceClockTo(server, '2099-03-02T00:30:00+09:00');

    const { fileName } = await requestWorkbook();

    expect(fileName).toBe('1층_2층_ 카페_Finish schedule_2099-03-02.xlsx');
  });

  test('can be exported after the project is completed', async () => {
    await createAcceptedProposal();
    await applyClosure(server, project, 'completed');

    expect((await exportAndRead()).values).toContain('Terrazzo 600');
  });

  test('is refused while nothing is accepted', async () => {
    await createProposal(server, { project });

    await expect(requestWorkbook()).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('a comparison', () => {
  test('has a column per proposal, in the requested order', async () => {
    const perBox = await createProposal(server, { project });
    const perM2 = await createProposal(server, {
      project,
      unit: 'm2',
      unitPrice: 32_000,
      coverage: null,
      deliveryFee: 0,
    });

    const workbook = await exportAndRead({ proposalIds: [perM2.id, perBox.id] });

    expect(workbook.getValuesAfter('Total with VAT')).toEqual([1_865_600, 1_813_240]);
  });

  test('refuses a withdrawn proposal', async () => {
    const { id } = await createProposalWithStatus(server, 'withdrawn', { project });

    await expect(requestWorkbook({ proposalIds: [id] })).rejects.toMatchObject({
      code: 'proposal-unavailable',
    });
  });

  test('refuses a proposal that a block hides', async () => {
    const proposal = await createProposal(server, { project });
    await applyBlock(server, proposal);

    await expect(requestWorkbook({ proposalIds: [proposal.id] })).rejects.toMatchObject({
      code: 'proposal-unavailable',
    });
  });

  test('refuses a proposal to another designer', async () => {
    const ownProposal = await createProposal(server, { project });
    const otherProposal = await createProposal(server);

    await expect(requestWorkbook({ proposalIds: [ownProposal.id, otherProposal.id] })).rejects.toMatchObject({
      code: 'proposal-unavailable',
    });
  });

  test('refuses a proposal to another project of the same designer', async () => {
    const otherProject = await createOpenProject(server, { designer: project.designer });
    const { id } = await createProposal(server, { project: otherProject });

    await expect(requestWorkbook({ proposalIds: [id] })).rejects.toMatchObject({
      code: 'proposal-unavailable',
    });
  });
});

describe('exportWorkbook refuses', () => {
  test('a caller who is not signed in', async () => {
    await expect(exportWorkbook(server, { login: null, data: buildInput() })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('the rep whose proposal was accepted', async () => {
    const { rep } = await createAcceptedProposal();

    await expect(rep.call(exportWorkbook, buildInput())).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('another designer', async () => {
    await createAcceptedProposal();
    const otherDesigner = await createDesigner(server);

    await expect(otherDesigner.call(exportWorkbook, buildInput())).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a project that does not exist', async () => {
    await expect(requestWorkbook({ projectId: 'missing' })).rejects.toMatchObject({ code: 'not-found' });
  });

  test.each([
    { projectId: 'projects/other' },
    { proposalIds: [] },
    { proposalIds: ['a', 'b', 'c', 'd', 'e'] },
    { includesPrices: 'false' },
    { language: 'ja' },
    { designerId: 'other' },
  ])('the input %j', async (overrides) => {
    const request = { login: project.designer.login, data: { ...buildInput(), ...overrides } };

    await expect(exportWorkbook(server, request)).rejects.toMatchObject({ code: 'invalid-input' });
  });
});
