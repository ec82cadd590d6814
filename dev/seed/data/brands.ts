/** Fictional brands, by id. Their categories and product lines come from the products. */
export const BRANDS = {
  haneul: {
    name: '하늘세라믹',
    description: '이천 가마에서 구운 유약 타일. 한 장마다 빛깔이 조금씩 달라요.',
  },
  doldam: { name: '돌담', description: '자투리 석재를 다시 써서 만드는 테라조 타일과 슬래브예요.' },
  onggi: { name: '옹기공방', description: '옹기 흙으로 빚은 코토와 손으로 찍어 낸 패턴 타일을 만들어요.' },
  namugyeol: { name: '나무결', description: '온돌에 맞춰 건조한 원목마루와 강마루 전문 브랜드예요.' },
  soopgil: { name: '숲길우드', description: '천연 무늬목과 템바보드를 현장 치수에 맞춰 재단해 드려요.' },
  dalbit: { name: '달빛조명', description: '한지, 유리, 황동으로 만드는 눈부심 없는 펜던트 조명이에요.' },
  mulgyeol: { name: '물결바스', description: '선이 얇고 관리가 쉬운 세면기, 양변기, 욕조를 만들어요.' },
  saekdong: {
    name: '색동페인트',
    description: '우리 자연에서 가져온 240가지 색의 수성 페인트와 미장재예요.',
  },
  mosi: { name: '모시월', description: '직물의 결을 살린 방염 벽지. 호텔과 상업 공간에 많이 쓰여요.' },
  goyo: { name: '고요', description: '울림을 줄여 주는 흡음 천장재와 벽 패널을 만들어요.' },
  baekun: {
    name: '백운석재',
    description: '산지에서 직접 고른 대리석과 트래버틴을 원판으로 보유하고 있어요.',
  },
  daesup: { name: '대숲', description: '담양 장인이 엮은 대나무, 라탄 시트로 가구와 파티션을 마감해요.' },
};

export type BrandId = keyof typeof BRANDS;
