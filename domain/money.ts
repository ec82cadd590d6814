export type KrwParseResult = { amount: number } | { error: 'invalidAmount' | 'ambiguousAmount' };

const HANGUL_DIGITS = '일이삼사오육칠팔구';
const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d{1,4})?`;
const MYRIAD_GROUPS = /^(?:([^억만]*)억)?(?:([^억만]*)만)?([^억만]*)$/;
const GROUP_TERMS = new RegExp(`^(?:(${NUMBER}|)천)?(?:(${NUMBER}|)백)?(?:(${NUMBER}|)십)?(${NUMBER})?$`);
const TERM_MULTIPLIERS = [1000, 100, 10, 1];
/** Terms are summed in ten-thousandths of a won, so `1.2억` needs no floating-point product. */
const SCALE = 10_000;
/** Speech drops the last unit: `1억 2천` may mean 1억 2천만, and `3만5` may mean 3만 5천. */
const OMITTED_UNIT = /억[^만]+$|[만천]\d$|천\d만|억\d만/;

function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/^(?:[₩\\]|KRW)|(?:원정?|KRW|won)$/gi, '')
    .replace(/[일이삼사오육칠팔구]/g, (digit) => String(HANGUL_DIGITS.indexOf(digit) + 1))
    .replace(/\s*([억만천백십])\s*/g, '$1')
    .trim()
    .replace(/ (?=\d{3}(?!\d))/g, ',');
}

/** Parses the text before 억, before 만 or after 만. Returns NaN when `group` is malformed. */
function parseScaledGroup(group: string | undefined, emptyValue: number): number {
  if (group === undefined) return 0;
  if (group === '') return emptyValue * SCALE;
  const terms = GROUP_TERMS.exec(group);
  if (terms === null) return NaN;
  return TERM_MULTIPLIERS.reduce((sum, multiplier, index) => {
    const term = terms[index + 1];
    if (term === undefined) return sum;
    const coefficient = term === '' ? 1 : Number(term.replaceAll(',', ''));
    return sum + Math.round(coefficient * SCALE) * multiplier;
  }, 0);
}

/** Parses digits and Korean units (`1,200,000`, `120만`, `1억 2천만`), or names why it cannot. */
export function parseKrwText(text: string): KrwParseResult {
  const normalizedText = normalizeAmountText(text);
  const groups = MYRIAD_GROUPS.exec(normalizedText);
  const hasFractionalWon = /\.\d+$/.test(normalizedText);
  if (normalizedText === '' || groups === null || hasFractionalWon) return { error: 'invalidAmount' };

  const amount =
    parseScaledGroup(groups[1], 1) * (100_000_000 / SCALE) +
    parseScaledGroup(groups[2], 1) * (10_000 / SCALE) +
    parseScaledGroup(groups[3], 0) / SCALE;
  if (!Number.isSafeInteger(amount)) return { error: 'invalidAmount' };
  return OMITTED_UNIT.test(normalizedText) ? { error: 'ambiguousAmount' } : { amount };
}

export function parseKrwAmount(text: string): number | null {
  const result = parseKrwText(text);
  return 'amount' in result ? result.amount : null;
}

/** Adds thousands separators without `Intl`: 1234.5 becomes `1,234.5`. */
export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatKrw(amount: number): string {
  return `${amount < 0 ? '−' : ''}₩${formatNumber(Math.abs(amount))}`;
}
