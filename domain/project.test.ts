import { findPublishIssues, type ProjectContent } from './project';
import { EMPTY_PROJECT_CONTENT } from './project-form';

function buildContent(overrides: Partial<ProjectContent>): ProjectContent {
  return {
    ...EMPTY_PROJECT_CONTENT,
    title: '성수 카페',
    region: 'seoul',
    categories: ['tile'],
    ...overrides,
  };
}

test('a project needs no budget or dates', () => {
  expect(findPublishIssues(buildContent({}))).toEqual([]);
});

test('a minimum budget above the maximum is refused', () => {
  expect(findPublishIssues(buildContent({ budgetMin: 2, budgetMax: 1 }))).toEqual([
    { path: ['budgetMax'], message: 'budgetOrder' },
  ]);
});

test('an end date before the start date is refused', () => {
  expect(findPublishIssues(buildContent({ startDate: '2027-03-02', endDate: '2027-03-01' }))).toEqual([
    { path: ['endDate'], message: 'dateOrder' },
  ]);
});

test("a phone number in a quantity's location is refused on that field", () => {
  const tile = { quantity: 50, unit: 'm2', lossPercent: 5, location: '홀 010-2000-0000' } as const;

  expect(findPublishIssues(buildContent({ quantityRequirements: { tile } }))).toEqual([
    { path: ['quantityRequirements', 'tile', 'location'], message: 'containsContactDetails' },
  ]);
});

test.each([
  '성동구',
  '성동구 성수동2가',
  '종로 3가',
  '을지로3가역 근처',
  '분당구 정자동',
  '2호선 성수역 인근',
  '성수동 30평',
  'Seongdong-gu',
])('the area %j names only a district', (areaText) => {
  expect(findPublishIssues(buildContent({ areaText }))).toEqual([]);
});

test.each([
  '성수이로 12',
  '연무장5길 7, 2층',
  '성수동2가 273-1',
  '정자동 12번지',
  '101동 1203호',
  '12 Seongsui-ro',
])('the area %j is refused as a street address', (areaText) => {
  expect(findPublishIssues(buildContent({ areaText }))).toEqual([
    { path: ['areaText'], message: 'districtOnly' },
  ]);
});
