import type { Category, ProposalUnit } from '@/domain/catalog';

import type { BrandId } from './brands';

export interface SeedProduct {
  brandId: BrandId;
  category: Category;
  name: string;
  spec: string;
  unitPrice: number;
  unit: ProposalUnit;
  /** Square metres that one unit covers. */
  coverageM2?: number;
  options: string[];
  /** A seed image of a room that uses the product. */
  interiorImage?: string;
}

/** By the name of the product's seed image. */
export const PRODUCTS = {
  'celadon-tile': { brandId: 'haneul', category: 'tile', name: '청자 브릭 유광', spec: '65 × 200 × 9 mm, 도기질, 벽용', unitPrice: 43_200, unit: 'box', coverageM2: 1.44, options: ['모스', '비취', '아이보리'], interiorImage: 'cafe' },
  'ivory-zellige': { brandId: 'haneul', category: 'tile', name: '백자 젤리지 100', spec: '100 × 100 × 10 mm, 수제 유약, 벽용', unitPrice: 38_500, unit: 'box', coverageM2: 1, options: ['아이보리', '미색'], interiorImage: 'kitchen' },
  'indigo-tile': { brandId: 'haneul', category: 'tile', name: '쪽빛 스틱 타일', spec: '40 × 150 × 8 mm, 자기질, 벽용', unitPrice: 46_000, unit: 'box', coverageM2: 0.96, options: ['쪽빛', '물빛'], interiorImage: 'bathroom' },
  'penny-mosaic': { brandId: 'haneul', category: 'tile', name: '조약돌 페니 모자이크', spec: 'Ø28 mm, 300 × 300 mm 시트, 논슬립 R10', unitPrice: 5_400, unit: 'ea', coverageM2: 0.09, options: ['그레이 믹스', '화이트'], },
  'terrazzo': { brandId: 'doldam', category: 'tile', name: '테라조 600 무광', spec: '600 × 600 × 10 mm, 자기질, 바닥·벽 겸용', unitPrice: 32_000, unit: 'm2', options: ['멀티 칩', '웜 화이트'], interiorImage: 'cafe' },
  'grey-terrazzo': { brandId: 'doldam', category: 'tile', name: '그레이 테라조 600', spec: '600 × 600 × 10 mm, 자기질, 논슬립 R10', unitPrice: 52_000, unit: 'box', coverageM2: 1.44, options: [], interiorImage: 'bathroom' },
  'terracotta': { brandId: 'onggi', category: 'tile', name: '코토 150', spec: '150 × 150 × 12 mm, 무유 점토', unitPrice: 19_800, unit: 'box', coverageM2: 0.54, options: ['발수 코팅', '무코팅'], },
  'encaustic': { brandId: 'onggi', category: 'tile', name: '꽃살 패턴 타일', spec: '200 × 200 × 16 mm, 시멘트 타일', unitPrice: 41_000, unit: 'box', coverageM2: 0.48, options: ['감빛', '먹빛'], },
  'red-brick': { brandId: 'onggi', category: 'tile', name: '고벽돌 슬라이스', spec: '220 × 75 × 15 mm, 내·외벽 겸용', unitPrice: 29_000, unit: 'm2', options: ['적고벽돌', '청고벽돌'], interiorImage: 'loft-office' },
  'white-marble': { brandId: 'baekun', category: 'stone', name: '비앙코 대리석', spec: '20T 원판, 물갈기, 발수 처리', unitPrice: 185_000, unit: 'm2', options: ['물갈기', '혼드'], interiorImage: 'kitchen' },
  'black-marble': { brandId: 'baekun', category: 'stone', name: '네로 대리석', spec: '20T 원판, 물갈기', unitPrice: 210_000, unit: 'm2', options: [], },
  'beige-marble': { brandId: 'baekun', category: 'stone', name: '크레마 대리석', spec: '600 × 1200 × 18 mm, 혼드', unitPrice: 142_000, unit: 'm2', options: ['혼드', '물갈기'], },
  'green-marble': { brandId: 'baekun', category: 'stone', name: '베르데 대리석', spec: '20T 원판, 북매치 가능', unitPrice: 265_000, unit: 'm2', options: [], interiorImage: 'boutique' },
  'travertine': { brandId: 'baekun', category: 'stone', name: '클래식 트래버틴', spec: '600 × 1200 × 18 mm, 베인 컷', unitPrice: 158_000, unit: 'm2', options: ['메움', '비메움'], interiorImage: 'boutique' },
  'oak-herringbone': { brandId: 'namugyeol', category: 'flooring', name: '오크 헤링본 원목마루', spec: '90 × 450 × 12 mm, 단판 2 mm', unitPrice: 168_000, unit: 'box', coverageM2: 1.62, options: ['내추럴', '스모크'], interiorImage: 'loft-office' },
  'walnut-herringbone': { brandId: 'namugyeol', category: 'flooring', name: '월넛 헤링본 원목마루', spec: '90 × 450 × 12 mm, 단판 2 mm', unitPrice: 124_000, unit: 'm2', options: ['오일', 'UV 도장'], interiorImage: 'restaurant' },
  'ash-plank': { brandId: 'namugyeol', category: 'flooring', name: '애쉬 광폭 강마루', spec: '160 × 1500 × 7.5 mm, SE0 등급', unitPrice: 132_000, unit: 'box', coverageM2: 3.12, options: ['화이트 워시', '내추럴'], interiorImage: 'hotel-bedroom' },
  'oak-veneer': { brandId: 'soopgil', category: 'wood', name: '화이트 오크 무늬목 패널', spec: '1220 × 2440 × 9 mm, 방염', unitPrice: 89_000, unit: 'ea', coverageM2: 2.9768, options: ['판목', '정목'], interiorImage: 'kitchen' },
  'reeded-walnut': { brandId: 'soopgil', category: 'wood', name: '월넛 템바보드', spec: '1200 × 2400 × 12 mm, 반달 50 mm', unitPrice: 118_000, unit: 'ea', coverageM2: 2.88, options: ['월넛', '오크'], interiorImage: 'hotel-bedroom' },
  'paint-strokes': { brandId: 'saekdong', category: 'paint', name: '벽지용 에그쉘 4 L', spec: '수성, 2회 도장 기준', unitPrice: 54_000, unit: 'can', coverageM2: 20, options: ['살구', '쑥', '쪽빛'], },
  'sage-limewash': { brandId: 'saekdong', category: 'paint', name: '라임워시 4 L', spec: '천연 석회, 2회 도장 기준', unitPrice: 96_000, unit: 'can', coverageM2: 16, options: ['세이지', '오트밀'], },
  'clay-plaster': { brandId: 'saekdong', category: 'paint', name: '황토 플라스터 18 kg', spec: '흙손 미장, 1.5 mm 두께', unitPrice: 138_000, unit: 'can', coverageM2: 12, options: ['황토', '백토'], interiorImage: 'boutique' },
  'linen': { brandId: 'mosi', category: 'wallcovering', name: '생모시 직물 벽지', spec: '1.06 × 15.6 m, 방염', unitPrice: 92_000, unit: 'roll', coverageM2: 16.5, options: ['생지', '먹색'], },
  'fan-wallpaper': { brandId: 'mosi', category: 'wallcovering', name: '물결 패턴 벽지', spec: '0.53 × 10 m, 방염, 리피트 75 mm', unitPrice: 68_000, unit: 'roll', coverageM2: 5.3, options: ['청록', '금사'], interiorImage: 'restaurant' },
  'acoustic-panel': { brandId: 'goyo', category: 'ceiling', name: '타공 흡음 보드', spec: '600 × 600 × 12 mm, NRC 0.70, 준불연', unitPrice: 36_000, unit: 'box', coverageM2: 2.16, options: ['화이트', '라이트 그레이'], },
  'cane': { brandId: 'daesup', category: 'other', name: '평직 대나무 시트', spec: '폭 900 mm, 무도장', unitPrice: 47_000, unit: 'm2', options: ['내추럴', '탄화'], },
  'basin': { brandId: 'mulgyeol', category: 'sanitaryware', name: '조약돌 탑볼 세면기', spec: '460 × 380 × 130 mm, 수전·팝업 포함', unitPrice: 286_000, unit: 'set', options: ['유광 화이트', '무광 화이트'], interiorImage: 'bathroom' },
  'toilet': { brandId: 'mulgyeol', category: 'sanitaryware', name: '치마형 투피스 양변기', spec: '380 × 680 × 790 mm, 절수 1등급', unitPrice: 342_000, unit: 'ea', options: [], },
  'bathtub': { brandId: 'mulgyeol', category: 'sanitaryware', name: '프리스탠딩 욕조 1600', spec: '1600 × 800 × 580 mm, 인조대리석', unitPrice: 1_480_000, unit: 'set', options: ['유광', '무광'], interiorImage: 'bathroom' },
  'dome-pendant': { brandId: 'dalbit', category: 'lighting', name: '돔 펜던트 480', spec: 'Ø480 mm, E26, 3000 K', unitPrice: 189_000, unit: 'ea', options: ['포레스트', '블랙', '황동'], interiorImage: 'loft-office' },
  'globe-pendant': { brandId: 'dalbit', category: 'lighting', name: '보름 글로브 펜던트', spec: 'Ø280 mm, 오팔 유리, 2700 K', unitPrice: 145_000, unit: 'ea', options: ['황동', '니켈'], interiorImage: 'cafe' },
  'paper-lantern': { brandId: 'dalbit', category: 'lighting', name: '한지 펜던트 400', spec: 'Ø400 mm, 전주 한지, 디밍 가능', unitPrice: 168_000, unit: 'ea', options: [], interiorImage: 'hotel-bedroom' },
} satisfies Record<string, SeedProduct>;

export type ProductId = keyof typeof PRODUCTS;
