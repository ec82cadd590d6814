import type { Category, Region } from '@/domain/catalog';
import type { Profile } from '@/domain/user';

import type { BrandId } from './brands';

function createDesigner(displayName: string, company: string, region: Region): Profile {
  return {
    role: 'designer',
    displayName,
    company,
    phone: null,
    regions: [region],
    categories: [],
    brandIds: [],
  };
}

function createRep(
  displayName: string,
  company: string,
  phone: string | null,
  regions: Region[],
  categories: Category[],
  brandIds: BrandId[],
): Profile {
  return { role: 'rep', displayName, company, phone, regions, categories, brandIds };
}

/** The profile of each test login, by user id. */
export const PROFILES = {
  designer: createDesigner('김서연', '스튜디오 온다', 'seoul'),
  'designer-busan': createDesigner('정도윤', '파도 디자인', 'busan'),
  'designer-empty': createDesigner('한지우', '여백 공간연구소', 'daejeon'),
  rep: createRep(
    '박준호',
    '하늘세라믹',
    '010-2000-0101',
    ['seoul', 'gyeonggi'],
    ['tile', 'stone', 'flooring'],
    ['haneul', 'baekun'],
  ),
  'rep-stone': createRep(
    '이수민',
    '돌담석재',
    '010-2000-0102',
    ['seoul', 'incheon', 'jeju'],
    ['stone', 'tile'],
    ['doldam', 'baekun'],
  ),
  'rep-wood': createRep(
    '최민재',
    '나무결상사',
    '010-2000-0103',
    ['seoul', 'gyeonggi', 'gangwon'],
    ['flooring', 'wood', 'ceiling', 'other'],
    ['namugyeol', 'soopgil', 'goyo', 'daesup'],
  ),
  'rep-lighting': createRep(
    '윤하린',
    '달빛조명',
    '010-2000-0104',
    ['seoul', 'busan'],
    ['lighting', 'ceiling'],
    ['dalbit', 'goyo'],
  ),
  'rep-paint': createRep(
    '강태오',
    '색동도료',
    null,
    ['gyeonggi', 'incheon'],
    ['paint', 'wallcovering'],
    ['saekdong', 'mosi'],
  ),
  'rep-bath': createRep(
    '오세라',
    '물결바스',
    '010-2000-0106',
    ['busan', 'gyeongnam', 'jeju'],
    ['sanitaryware', 'tile'],
    ['mulgyeol', 'haneul'],
  ),
  'rep-no-points': createRep(
    '임현우',
    '옹기공방',
    '010-2000-0107',
    ['seoul', 'gyeonggi'],
    ['tile', 'flooring'],
    ['onggi'],
  ),
  'rep-blocked': createRep('배성훈', '한길건재', '010-2000-0108', ['seoul'], ['tile', 'flooring'], []),
  'rep-empty': createRep('송다인', '대숲공예', null, ['jeonbuk'], ['other'], []),
} satisfies Record<string, Profile>;

export type UserId = keyof typeof PROFILES;
