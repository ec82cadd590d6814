export const ROLES = ['designer', 'rep'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CATEGORIES = [
  'tile',
  'sanitaryware',
  'flooring',
  'paint',
  'ceiling',
  'wallcovering',
  'lighting',
  'stone',
  'wood',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const REGIONS = [
  'seoul',
  'busan',
  'daegu',
  'incheon',
  'daejeon',
  'ulsan',
  'sejong',
  'gyeonggi',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam-gwangju',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
] as const;
export type Region = (typeof REGIONS)[number];

export const PROPOSAL_UNITS = ['m2', 'ea', 'box', 'set', 'roll', 'can'] as const;
export type ProposalUnit = (typeof PROPOSAL_UNITS)[number];

export const AREA_UNITS = ['m2', 'pyeong'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const QUANTITY_UNITS = [...AREA_UNITS, 'ea'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];
