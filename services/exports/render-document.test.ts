import type { Proposal } from '@/domain/proposal';
import { createI18n } from '@/locales/create-i18n';
import {
  buildAcceptedProposal,
  buildTable,
  HALL_FLOOR,
  type TableOptions,
} from '@/tests/support/export-builder';

import { renderDocument } from './render-document';

const MARKUP = '<b>"R&D"</b>';

function renderHtml(overrides: Partial<Proposal>, options: TableOptions = {}) {
  const { language = 'en' } = options;
  const table = buildTable([buildAcceptedProposal({ id: 'tile', ...overrides })], options);
  const images = new Map([['tile.jpg', 'data:image/jpeg;base64,AAAA']]);
  return renderDocument(table, { t: createI18n(language).t, language, images });
}

describe.each([
  { kind: 'the finish schedule', proposalIds: undefined },
  { kind: 'a comparison', proposalIds: ['tile'] },
])('$kind', ({ proposalIds }) => {
  test('prints markup in users’ text as text', () => {
    const quantityRequirements = { tile: { ...HALL_FLOOR, location: MARKUP } };

    const html = renderHtml(
      { brand: MARKUP, productName: MARKUP, spec: MARKUP, acceptedOption: MARKUP, deliveryTerms: MARKUP },
      { proposalIds, project: { title: MARKUP, areaText: MARKUP, quantityRequirements } },
    );

    expect(html).toContain('&lt;b&gt;&quot;R&amp;D&quot;&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  test('embeds the first image', () => {
    expect(renderHtml({ imagePaths: ['tile.jpg'] }, { proposalIds })).toContain(
      'src="data:image/jpeg;base64,AAAA"',
    );
  });

  test('says so when a proposal has no image', () => {
    expect(renderHtml({ imagePaths: [] }, { proposalIds })).toContain('No image');
  });

  test.each(['Jade', '홀 바닥', '50 m² + 5% loss', '37 boxes of 1.44 m²', '₩1,813,240'])(
    'prints "%s"',
    (text) => {
      expect(renderHtml({ acceptedOption: 'Jade' }, { proposalIds })).toContain(text);
    },
  );

  test('writes dates in Korean', () => {
    expect(renderHtml({ deliveryDate: '2027-03-02' }, { proposalIds, language: 'ko' })).toContain(
      '2027년 3월 2일',
    );
  });

  test('has no price heading when prices are left out', () => {
    expect(renderHtml({}, { proposalIds, includesPrices: false })).not.toMatch(/₩|Total|VAT|Unit price/);
  });
});
