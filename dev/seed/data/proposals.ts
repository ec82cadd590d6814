import type { ProposalContent, ProposalStatus } from '@/domain/proposal';

import { SEED_PROJECT_IDS } from '../seed-ids';
import type { ProductId } from './products';
import type { UserId } from './profiles';

/** Terms that differ from the product's list price and from the default delivery. */
type Terms = Partial<
  Pick<ProposalContent, 'unitPrice' | 'isVatIncluded' | 'deliveryFee' | 'deliveryTerms' | 'message'>
> & {
  /** Days from today. */
  deliveryDay?: number;
  validUntilDay?: number;
};

type Row = [
  id: string,
  repId: UserId,
  productId: ProductId,
  status: ProposalStatus,
  sentHoursAgo: number,
  terms: Terms,
];

export interface SeedProposal {
  id: string;
  projectId: string;
  repId: UserId;
  productId: ProductId;
  status: ProposalStatus;
  sentHoursAgo: number;
  terms: Terms;
}

function createProposals(projectId: string, rows: Row[]): SeedProposal[] {
  return rows.map(([id, repId, productId, status, sentHoursAgo, terms]) => ({
    id,
    projectId,
    repId,
    productId,
    status,
    sentHoursAgo,
    terms,
  }));
}

const FREIGHT_COLLECT = '상차도, 운임 별도';
const INSTALLED = '현장 도착도, 설치 포함';

export const PROPOSALS: SeedProposal[] = [
  ...createProposals(SEED_PROJECT_IDS.office, [
    [
      'office-celadon',
      'rep',
      'celadon-tile',
      'liked',
      90,
      {
        deliveryFee: 50_000,
        deliveryDay: 18,
        validUntilDay: 30,
        message:
          '붉은 벽돌과 잘 어울리는 모스 색을 추천드려요. 같은 로트로 40박스를 확보해 두었고, 샘플은 내일 보내 드릴 수 있어요.',
      },
    ],
    ['office-indigo', 'rep', 'indigo-tile', 'withdrawn', 88, {}],
    [
      'office-travertine',
      'rep',
      'travertine',
      'sent',
      2,
      {
        deliveryFee: 80_000,
        validUntilDay: 21,
        message: '리셉션 상판은 이음매 없이 한 장으로 가공해 드려요.',
      },
    ],
    [
      'office-terrazzo',
      'rep-stone',
      'terrazzo',
      'liked',
      80,
      {
        deliveryDay: 15,
        validUntilDay: 14,
        message: '국내 재고라 바로 출고돼요. 서울은 운송비를 받지 않아요.',
      },
    ],
    [
      'office-white-marble',
      'rep-stone',
      'white-marble',
      'viewed',
      70,
      { deliveryTerms: INSTALLED, deliveryFee: 150_000 },
    ],
    [
      'office-terracotta',
      'rep-no-points',
      'terracotta',
      'viewed',
      66,
      {
        deliveryDay: 82,
        deliveryFee: 120_000,
        deliveryTerms: FREIGHT_COLLECT,
        message: '주문을 받은 뒤에 굽기 때문에 납기가 길어요.',
      },
    ],
    [
      'office-zellige',
      'rep-bath',
      'ivory-zellige',
      'viewed',
      60,
      { isVatIncluded: true, deliveryFee: 70_000, validUntilDay: -1 },
    ],
    [
      'office-penny',
      'rep-bath',
      'penny-mosaic',
      'sent',
      5,
      { deliveryFee: null, deliveryTerms: FREIGHT_COLLECT },
    ],
    [
      'office-brick',
      'rep-blocked',
      'red-brick',
      'viewed',
      85,
      { message: '오늘 계약하시면 더 깎아 드려요.' },
    ],
    [
      'office-oak',
      'rep-wood',
      'oak-herringbone',
      'liked',
      76,
      { deliveryDay: 28, validUntilDay: 45, message: '헤링본 시공팀도 함께 소개해 드릴 수 있어요.' },
    ],
    ['office-ash', 'rep-wood', 'ash-plank', 'viewed', 75, { isVatIncluded: true, deliveryFee: 60_000 }],
    ['office-acoustic', 'rep-wood', 'acoustic-panel', 'sent', 9, { deliveryFee: 40_000 }],
    ['office-dome', 'rep-lighting', 'dome-pendant', 'sent', 1, { isVatIncluded: true, validUntilDay: 30 }],
  ]),
  ...createProposals(SEED_PROJECT_IDS.cafe, [
    [
      'cafe-celadon',
      'rep',
      'celadon-tile',
      'accepted',
      230,
      {
        unitPrice: 44_500,
        deliveryFee: 40_000,
        deliveryDay: 9,
        message: '렌더링의 초록과 가장 가까운 색이에요. 줄눈은 연회색을 추천드려요.',
      },
    ],
    ['cafe-beige-marble', 'rep', 'beige-marble', 'viewed', 200, { deliveryFee: 80_000, validUntilDay: 10 }],
    ['cafe-encaustic', 'rep-no-points', 'encaustic', 'viewed', 220, { deliveryFee: 60_000 }],
    [
      'cafe-white-marble',
      'rep-stone',
      'white-marble',
      'liked',
      210,
      { unitPrice: 179_000, deliveryTerms: INSTALLED },
    ],
    ['cafe-oak', 'rep-wood', 'oak-veneer', 'accepted', 205, { deliveryFee: 50_000, deliveryDay: 12 }],
    [
      'cafe-globe',
      'rep-lighting',
      'globe-pendant',
      'accepted',
      190,
      { isVatIncluded: true, deliveryDay: 25, message: '전구와 디머를 함께 보내 드려요.' },
    ],
    ['cafe-limewash', 'rep-paint', 'sage-limewash', 'liked', 150, { deliveryDay: 6 }],
    ['cafe-eggshell', 'rep-paint', 'paint-strokes', 'sent', 20, { isVatIncluded: true, deliveryDay: 4 }],
  ]),
  ...createProposals(SEED_PROJECT_IDS.hotel, [
    [
      'hotel-zellige',
      'rep',
      'ivory-zellige',
      'sent',
      62,
      { unitPrice: 34_000, deliveryFee: 450_000, deliveryDay: 48 },
    ],
    [
      'hotel-ash',
      'rep-wood',
      'ash-plank',
      'liked',
      110,
      { unitPrice: 118_000, deliveryFee: 600_000, deliveryDay: 70 },
    ],
    [
      'hotel-linen',
      'rep-paint',
      'linen',
      'viewed',
      100,
      { deliveryFee: 90_000, deliveryDay: 60, message: '방염 성적서는 납품할 때 함께 드려요.' },
    ],
    ['hotel-basin', 'rep-bath', 'basin', 'liked', 98, { deliveryDay: 55, validUntilDay: 60 }],
    [
      'hotel-lantern',
      'rep-lighting',
      'paper-lantern',
      'sent',
      14,
      { unitPrice: 152_000, deliveryFee: 120_000, deliveryDay: 90 },
    ],
  ]),
  ...createProposals(SEED_PROJECT_IDS.completed, [
    ['apartment-oak', 'rep-wood', 'oak-herringbone', 'accepted', 1080, { deliveryDay: -28 }],
    [
      'apartment-zellige',
      'rep',
      'ivory-zellige',
      'accepted',
      1070,
      { deliveryFee: 30_000, deliveryDay: -32 },
    ],
    [
      'apartment-toilet',
      'rep-bath',
      'toilet',
      'accepted',
      1050,
      { isVatIncluded: true, deliveryTerms: INSTALLED, deliveryDay: -24 },
    ],
    ['apartment-terracotta', 'rep-no-points', 'terracotta', 'viewed', 1040, { deliveryDay: -25 }],
  ]),
  ...createProposals(SEED_PROJECT_IDS.cancelled, [
    ['bar-fan', 'rep-paint', 'fan-wallpaper', 'viewed', 600, { deliveryDay: 2 }],
    ['bar-black-marble', 'rep', 'black-marble', 'sent', 510, { deliveryDay: 5 }],
    ['bar-walnut', 'rep-wood', 'walnut-herringbone', 'sent', 506, { deliveryDay: 8 }],
  ]),
  ...createProposals(SEED_PROJECT_IDS.poolVilla, [
    ['villa-indigo', 'rep', 'indigo-tile', 'viewed', 160, { deliveryFee: 180_000 }],
    ['villa-bathtub', 'rep-bath', 'bathtub', 'accepted', 155, { deliveryTerms: INSTALLED, deliveryDay: 45 }],
    ['villa-grey-terrazzo', 'rep-stone', 'grey-terrazzo', 'liked', 140, { deliveryFee: 200_000 }],
    ['villa-travertine', 'rep-stone', 'travertine', 'sent', 18, { deliveryFee: 200_000, validUntilDay: 20 }],
  ]),
];

export interface SeedBlock {
  designerId: UserId;
  repId: UserId;
  hoursAgo: number;
}

export const BLOCKS: SeedBlock[] = [
  { designerId: 'designer', repId: 'rep-blocked', hoursAgo: 78 },
  { designerId: 'designer-busan', repId: 'rep', hoursAgo: 150 },
];
