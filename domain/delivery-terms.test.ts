import { includesInstallation, toggleDeliveryPhrase } from './delivery-terms';

test.each([
  '설치 포함',
  '현장 도착도, 설치포함',
  '시공비 포함 가격입니다',
  '설치 및 운반비 포함',
  '양중 별도, 설치 포함',
  '설치 포함'.normalize('NFD'),
  'Installation included',
  'Delivered to site, incl. installation',
  'Price includes delivery and installation',
  'Installation is included. Unloading not included.',
])('"%s" includes installation', (deliveryTerms) => {
  expect(includesInstallation(deliveryTerms)).toBe(true);
});

test.each([
  '',
  '현장 도착도',
  '설치 미포함',
  '설치 불포함',
  '설치비 별도, 운반비 포함',
  '설치 제외',
  '설치 포함 안 됨',
  '설치비는 포함되지 않습니다',
  '설치 포함 X',
  '설치 포함 시 20만원 추가',
  'Installation not included',
  'Does not include installation',
  'Delivery included, installation excluded',
  'Doesn’t include delivery and installation',
  'No installation included',
])('"%s" does not include installation', (deliveryTerms) => {
  expect(includesInstallation(deliveryTerms)).toBe(false);
});

test.each([
  ['', '상차도'],
  ['운임 1,000원, ', '운임 1,000원, 상차도'],
  ['운임 1,000원, 상차도', '운임 1,000원'],
  ['상차도 불가', '상차도 불가, 상차도'],
])('toggling a delivery phrase in "%s" gives "%s"', (terms, expectedTerms) => {
  expect(toggleDeliveryPhrase(terms, '상차도')).toBe(expectedTerms);
});
