import type { ProjectContent, QuantityRequirement } from '@/domain/project';

import { SEED_PROJECT_IDS } from '../seed-ids';
import type { UserId } from './profiles';

export interface SeedProject {
  id: string;
  designerId: UserId;
  /** `null` for a draft. */
  publishedHoursAgo: number | null;
  closure?: { status: 'completed' | 'cancelled'; hoursAgo: number };
  /** Days from today. */
  schedule: [start: number, end: number];
  fileNames: string[];
  /** The project's categories are the keys of `quantityRequirements`. */
  content: Omit<ProjectContent, 'startDate' | 'endDate' | 'categories'>;
}

function createRequirement(
  quantity: number,
  unit: QuantityRequirement['unit'],
  lossPercent: number,
  location: string,
): QuantityRequirement {
  return { quantity, unit, lossPercent, location };
}

export const PROJECTS: SeedProject[] = [
  {
    id: SEED_PROJECT_IDS.office,
    designerId: 'designer',
    publishedHoursAgo: 96,
    schedule: [21, 75],
    fileNames: ['loft-office.jpg', 'kitchen.jpg', 'plan-office.jpg', 'floor-plans.pdf', 'red-brick.jpg'],
    content: {
      title: '성수 로프트 오피스',
      region: 'seoul',
      areaText: '성동구',
      budgetMin: 30_000_000,
      budgetMax: 45_000_000,
      quantityRequirements: {
        tile: createRequirement(50, 'm2', 5, '탕비실·라운지 벽'),
        flooring: createRequirement(22, 'pyeong', 7, '업무 공간·회의실'),
        stone: createRequirement(6, 'm2', 10, '리셉션 상판'),
        ceiling: createRequirement(18, 'm2', 5, '회의실'),
        lighting: createRequirement(6, 'ea', 0, '공용 테이블'),
      },
      preferredBrands: ['하늘세라믹', '나무결'],
      notes:
        '오래된 인쇄 공장을 디자인 회사 사무실로 고쳐요. 붉은 벽돌은 그대로 살리고, 손맛이 느껴지는 타일과 따뜻한 오크 바닥을 찾고 있어요.\n화물 엘리베이터가 있고 평일 오전에만 반입할 수 있어요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.cafe,
    designerId: 'designer',
    publishedHoursAgo: 240,
    schedule: [7, 40],
    fileNames: ['cafe.jpg', 'plan-cafe.jpg', 'terrazzo.jpg'],
    content: {
      title: '연남동 베이커리 카페',
      region: 'seoul',
      areaText: '마포구',
      budgetMin: 3_500_000,
      budgetMax: 5_000_000,
      quantityRequirements: {
        tile: createRequirement(14, 'm2', 10, '바 뒷벽'),
        wood: createRequirement(12, 'm2', 10, '카운터 전면'),
        lighting: createRequirement(5, 'ea', 0, '바 상부'),
        paint: createRequirement(85, 'm2', 5, '홀 벽'),
        stone: createRequirement(4, 'm2', 10, '카운터 상판'),
      },
      preferredBrands: ['하늘세라믹', '달빛조명'],
      notes:
        '오후 햇빛이 깊게 드는 1층 매장이에요. 짙은 초록 타일을 중심으로 밝은 나무와 대리석을 맞추려고 해요. 오염에 강한 마감이면 좋겠어요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.hotel,
    designerId: 'designer',
    publishedHoursAgo: 120,
    schedule: [45, 130],
    fileNames: ['hotel-bedroom.jpg', 'bathroom.jpg'],
    content: {
      title: '애월 부티크 호텔 객실 12실',
      region: 'jeju',
      areaText: '제주시 애월읍',
      budgetMin: 80_000_000,
      budgetMax: 120_000_000,
      quantityRequirements: {
        tile: createRequirement(168, 'm2', 7, '객실 욕실'),
        flooring: createRequirement(96, 'pyeong', 5, '객실'),
        wallcovering: createRequirement(420, 'm2', 10, '객실 벽'),
        sanitaryware: createRequirement(12, 'ea', 0, '욕실 세면대'),
        lighting: createRequirement(24, 'ea', 0, '침대 양옆'),
      },
      preferredBrands: ['모시월'],
      notes:
        '바다가 보이는 객실 12실을 새로 꾸며요. 방염 성적서가 꼭 필요하고, 제주까지의 운송비를 포함해 제안해 주세요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.boutique,
    designerId: 'designer',
    publishedHoursAgo: 3,
    schedule: [30, 65],
    fileNames: ['boutique.jpg', 'green-marble.jpg'],
    content: {
      title: '한남동 여성복 쇼룸',
      region: 'seoul',
      areaText: '용산구',
      budgetMin: 25_000_000,
      budgetMax: 38_000_000,
      quantityRequirements: {
        stone: createRequirement(48, 'm2', 8, '매장 바닥·카운터'),
        paint: createRequirement(110, 'm2', 5, '아치 벽'),
        lighting: createRequirement(3, 'ea', 0, '카운터 상부'),
      },
      preferredBrands: ['백운석재'],
      notes:
        '아치가 이어지는 차분한 쇼룸이에요. 트래버틴 바닥과 흙빛 미장, 포인트가 될 녹색 대리석을 찾아요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.completed,
    designerId: 'designer',
    publishedHoursAgo: 1100,
    closure: { status: 'completed', hoursAgo: 400 },
    schedule: [-38, -17],
    fileNames: ['living-room.jpg', 'kitchen.jpg', 'bathroom.jpg', 'plan-apartment.jpg'],
    content: {
      title: '판교 아파트 리모델링',
      region: 'gyeonggi',
      areaText: '성남시 분당구',
      budgetMin: 22_000_000,
      budgetMax: 30_000_000,
      quantityRequirements: {
        flooring: createRequirement(20, 'pyeong', 7, '거실·침실'),
        tile: createRequirement(9, 'm2', 10, '주방 벽'),
        sanitaryware: createRequirement(2, 'ea', 0, '욕실'),
      },
      preferredBrands: [],
      notes: '아이가 있는 집이라 친환경 등급을 먼저 봐요. 바닥 난방에 쓸 수 있는 마루로 제안해 주세요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.cancelled,
    designerId: 'designer',
    publishedHoursAgo: 620,
    closure: { status: 'cancelled', hoursAgo: 500 },
    schedule: [-5, 30],
    fileNames: ['restaurant.jpg'],
    content: {
      title: '을지로 와인 바',
      region: 'seoul',
      areaText: '중구',
      budgetMin: 15_000_000,
      budgetMax: 20_000_000,
      quantityRequirements: {
        stone: createRequirement(5, 'm2', 10, '테이블 상판'),
        wallcovering: createRequirement(32, 'm2', 10, '홀 벽'),
        flooring: createRequirement(46, 'm2', 7, '홀'),
      },
      preferredBrands: [],
      notes: '낮은 조도에서 깊이가 느껴지는 짙은 마감재를 찾아요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.draft,
    designerId: 'designer',
    publishedHoursAgo: null,
    schedule: [60, 80],
    fileNames: ['kitchen.jpg'],
    content: {
      title: '망원동 주택 주방',
      region: 'seoul',
      areaText: '마포구',
      budgetMin: 8_000_000,
      budgetMax: 12_000_000,
      quantityRequirements: {
        tile: createRequirement(11, 'm2', 10, '주방 벽'),
        stone: createRequirement(5, 'm2', 10, '아일랜드 상판'),
      },
      preferredBrands: [],
      notes: '아일랜드 크기는 실측한 뒤에 확정해요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.poolVilla,
    designerId: 'designer-busan',
    publishedHoursAgo: 170,
    schedule: [25, 70],
    fileNames: ['bathroom.jpg', 'living-room.jpg', 'plan-apartment.jpg'],
    content: {
      title: '기장 풀빌라 욕실',
      region: 'busan',
      areaText: '기장군',
      budgetMin: 20_000_000,
      budgetMax: 32_000_000,
      quantityRequirements: {
        tile: createRequirement(64, 'm2', 8, '욕실 벽·바닥'),
        sanitaryware: createRequirement(4, 'ea', 0, '객실 욕조'),
        stone: createRequirement(22, 'm2', 10, '욕조 뒷벽'),
      },
      preferredBrands: ['물결바스'],
      notes: '바닷가라 염분과 습기에 강해야 해요. 바닥은 미끄럼 저항 R10 이상으로 부탁드려요.',
    },
  },
  {
    id: SEED_PROJECT_IDS.cookingStudio,
    designerId: 'designer-busan',
    publishedHoursAgo: 28,
    schedule: [35, 60],
    fileNames: ['kitchen.jpg', 'plan-cafe.jpg'],
    content: {
      title: '해운대 쿠킹 스튜디오',
      region: 'busan',
      areaText: '해운대구',
      budgetMin: 12_000_000,
      budgetMax: 18_000_000,
      quantityRequirements: {
        tile: createRequirement(16, 'm2', 10, '조리대 벽'),
        flooring: createRequirement(18, 'pyeong', 5, '수업 공간'),
        lighting: createRequirement(4, 'ea', 0, '아일랜드 상부'),
      },
      preferredBrands: [],
      notes: '수업과 촬영을 함께 하는 공간이에요. 사진에 밝게 나오고 기름때가 잘 닦이는 자재를 찾아요.',
    },
  },
];
