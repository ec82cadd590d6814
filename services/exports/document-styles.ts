import { themes } from '@/theme/tokens';

const { colors } = themes.light;

/** Android takes page margins from the CSS, and iOS from the print options. */
export const PAGE_MARGIN_POINTS = 36;

/** The width of A4 inside the margins. A narrower web view scales the page down and keeps its columns. */
const CONTENT_WIDTH_POINTS = 595 - 2 * PAGE_MARGIN_POINTS;

export const DOCUMENT_STYLES = `
@page {
  size: A4 portrait;
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 7pt sans-serif; color: ${colors.textMuted}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  min-width: ${CONTENT_WIDTH_POINTS}pt;
  color: ${colors.text};
  font: 8pt/1.4 -apple-system, Roboto, "Apple SD Gothic Neo", "Noto Sans CJK KR", sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
p { white-space: pre-line; }
.strong { font-size: 9pt; font-weight: 700; }
.muted { color: ${colors.textMuted}; font-size: 7.5pt; }
.accent { color: ${colors.primary}; font-size: 7.5pt; font-weight: 700; }
.remark { font-size: 7.5pt; font-weight: 700; }

header { padding-bottom: 10pt; }
h1 { color: ${colors.primary}; font-size: 10pt; letter-spacing: 0.04em; }
h2 { margin: 1pt 0 4pt; font-size: 19pt; line-height: 1.25; letter-spacing: -0.02em; }
.details { display: flex; flex-wrap: wrap; gap: 2pt 16pt; }
.details .muted { margin-right: 4pt; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 5pt; text-align: left; vertical-align: top; }
thead th { background: ${colors.primary}; color: ${colors.onPrimary}; }
tbody th, tbody td { border-bottom: 0.5pt solid ${colors.border}; }
.image {
  display: flex; align-items: center; justify-content: center; width: 100%;
  border-radius: 4pt; background: ${colors.surfaceMuted}; color: ${colors.textMuted}; font-size: 6.5pt;
  object-fit: cover; break-inside: avoid;
}

.schedule thead th { font-size: 7.5pt; }
.schedule td { padding-block: 4.5pt; }
.schedule .index { width: 20pt; padding-right: 0; color: ${colors.textMuted}; }
.schedule thead .index { color: ${colors.onPrimary}; }
.schedule .picture { width: 58pt; }
.schedule .image { height: 48pt; }
.schedule .category { width: 70pt; }
.schedule .quantity { width: 116pt; }
.schedule .amount { width: 112pt; padding-left: 0; text-align: right; }
.schedule.spacious .picture { width: 110pt; }
.schedule.spacious .image { height: 100pt; }

.comparison .label { width: 84pt; }
.comparison thead th { padding-block: 7pt; vertical-align: bottom; }
.comparison thead .muted { color: ${colors.onHeroMuted}; font-weight: 400; }
.comparison tbody th { color: ${colors.textMuted}; font-size: 7.5pt; font-weight: 400; }
.comparison .image { max-width: 130pt; height: 100pt; }
.comparison .totalAmount > * { background: ${colors.background}; vertical-align: middle; }
.comparison .totalAmount td { font-size: 10.5pt; font-weight: 700; }
.comparison td.lowest { background: ${colors.primaryTint}; color: ${colors.primary}; font-weight: 700; }
.comparison .remarks td { font-weight: 700; }

footer { display: flex; align-items: flex-start; gap: 20pt; padding-top: 10pt; break-inside: avoid; }
.notes { flex: 1; }
.totals { width: 250pt; padding: 8pt 10pt; border-radius: 6pt; background: ${colors.primaryTint}; }
.totals div { display: flex; align-items: baseline; justify-content: space-between; gap: 10pt; }
.totals dd { flex: none; }
.totals div:first-child { color: ${colors.primary}; font-weight: 700; }
.totals div:first-child dd { font-size: 13pt; }
`;
