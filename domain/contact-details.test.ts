import { containsContactDetails } from './contact-details';

test.each([
  '문의 010-2000-0000',
  'call 01020000000',
  '010 2000 0000으로',
  '010.2000.0000',
  'TEL-010-2000-0000',
  '02)2000-0000',
  '(031) 200-0000',
  '+82 10 2000 0000',
  '+82 (0)2 2000 0000',
  '０１０－２０００－００００',
  'studio@example.com',
  '메일은 Studio@Example.co.kr로',
])('%j holds contact details', (text) => {
  expect(containsContactDetails(text)).toBe(true);
});

test.each([
  '600x1200 타일 50m²',
  '예산 10,000,000',
  '2027-03-02 착공',
  '높이 1500-2100',
  '모델 AB-3100-2200',
  '모델 AB-02-3100-2200',
  '2027-03-02 1200 2400',
  '2027.03.02 600 1200',
  '장선 @450',
  '예산 100000000000',
])('%j holds no contact details', (text) => {
  expect(containsContactDetails(text)).toBe(false);
});
