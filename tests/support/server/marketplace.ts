import { DAY_MS, getSeoulDate } from '@/domain/calendar-date';
import type { CallableInput } from '@/domain/callables';
import type { MarketplaceSettings } from '@/domain/marketplace-settings';
import type { MediaItem } from '@/domain/media';
import type { ProjectContent } from '@/domain/project';
import type { ProposalContent } from '@/domain/proposal';
import { getProjectPrefix } from '@/domain/storage-paths';
import { publishProject } from '@/functions/src/projects/publish-project';
import { sendProposal } from '@/functions/src/proposals/send-proposal';

import { createDesigner, createId, createRep, type RepOptions, type TestAccount } from './accounts';
import type { TestServer } from './test-server';

export const TEST_SETTINGS: MarketplaceSettings = {
  proposalCost: 10,
  rechargePackages: [
    { id: 'starter', points: 100, priceKrw: 55_000 },
    { id: 'standard', points: 300, priceKrw: 154_000 },
  ],
  bankAccount: { bankName: 'Hanbit Bank', accountNumber: '000-1234-5678', accountHolder: 'Gyeol Inc.' },
};

/** Writes `settings/marketplace` as the operator would, so `overrides` may hold mistyped values. */
export async function saveSettings(server: TestServer, overrides: Record<string, unknown> = {}) {
  await server.firestore.doc('settings/marketplace').set({ ...TEST_SETTINGS, ...overrides });
}

export function getDateFromToday(dayCount: number): string {
  return getSeoulDate(Date.now() + dayCount * DAY_MS);
}

export function buildProjectContent(overrides: Partial<ProjectContent> = {}): ProjectContent {
  return {
    title: 'Seongsu café',
    region: 'seoul',
    areaText: 'Seongdong-gu',
    budgetMin: 10_000_000,
    budgetMax: 20_000_000,
    startDate: getDateFromToday(30),
    endDate: getDateFromToday(90),
    categories: ['tile'],
    quantityRequirements: {},
    preferredBrands: [],
    notes: '',
    ...overrides,
  };
}

/** `quantity` m² of tile with 5% loss. At 50 m², the default proposal totals ₩1,813,240. */
export function buildTileRequirements(quantity = 50): ProjectContent['quantityRequirements'] {
  return { tile: { quantity, unit: 'm2', lossPercent: 5, location: '' } };
}

/** A photo stored as `{fileId}.jpg` under the project's prefix. */
export function buildMediaItem(designerId: string, projectId: string, fileId = 'photo'): MediaItem {
  const prefix = getProjectPrefix(designerId, projectId);
  return {
    kind: 'photo',
    storagePath: `${prefix}${fileId}.jpg`,
    thumbnailPath: `${prefix}${fileId}.thumb.jpg`,
    mime: 'image/jpeg',
    width: 2048,
    height: 1365,
    fileName: null,
  };
}

export type ProjectOptions = Partial<ProjectContent> & { projectId?: string; media?: MediaItem[] };

/** The input of `publishProject` and `updateProject`. */
export function buildProjectInput(
  designerId: string,
  { projectId = createId('project'), media, ...content }: ProjectOptions = {},
): CallableInput<'publishProject'> {
  return {
    projectId,
    content: buildProjectContent(content),
    media: media ?? [buildMediaItem(designerId, projectId)],
  };
}

export interface TestProject {
  id: string;
  designer: TestAccount;
}

/** Publishes a tile project in Seoul, for a new designer unless one is given. */
export async function createOpenProject(
  server: TestServer,
  { designer, ...options }: ProjectOptions & { designer?: TestAccount } = {},
): Promise<TestProject> {
  const owner = designer ?? (await createDesigner(server));
  const input = buildProjectInput(owner.id, options);
  await owner.call(publishProject, input);
  return { id: input.projectId, designer: owner };
}

/** An open project, and a matching rep who has not sent a proposal to it. */
export async function createProjectAndRep(server: TestServer, repOptions?: RepOptions) {
  const [project, rep] = await Promise.all([createOpenProject(server), createRep(server, repOptions)]);
  return { project, rep };
}

type ProposalOptions = Partial<ProposalContent> & { proposalId?: string; expectedCost?: number };

export function buildProposalInput({
  projectId,
  proposalId = createId('proposal'),
  expectedCost = 10,
  ...content
}: ProposalOptions & { projectId: string }): CallableInput<'sendProposal'> {
  return {
    proposalId,
    projectId,
    expectedCost,
    content: {
      category: 'tile',
      brand: 'Doldam',
      productName: 'Terrazzo 600',
      spec: '600×600×10 mm',
      unitPrice: 43_200,
      unit: 'box',
      coverage: { area: 1.44, unit: 'm2' },
      isVatIncluded: false,
      deliveryFee: 50_000,
      options: [],
      deliveryDate: getDateFromToday(45),
      deliveryTerms: 'Delivered to site',
      validUntil: null,
      message: '',
      imagePaths: [],
      ...content,
    },
  };
}

export interface TestProposal {
  id: string;
  project: TestProject;
  designer: TestAccount;
  rep: TestAccount;
}

/** Sends a proposal. The project and the rep, who starts with 100 points, are new unless given. */
export async function createProposal(
  server: TestServer,
  { project, rep, ...options }: ProposalOptions & { project?: TestProject; rep?: TestAccount } = {},
): Promise<TestProposal> {
  const [target, sender] = await Promise.all([
    project ?? createOpenProject(server),
    rep ?? createRep(server),
  ]);
  const input = buildProposalInput({ ...options, projectId: target.id });
  await sender.call(sendProposal, input);
  return { id: input.proposalId, project: target, designer: target.designer, rep: sender };
}
