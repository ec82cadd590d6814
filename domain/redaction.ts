import { CONTACT_PATTERNS } from './contact-details';

const MASK = '•••';

const DIGITS = String.raw`\d(?:[\d,.]*\d)?`;
const AMOUNT = String.raw`${DIGITS}(?: ?[억만천백]+(?: ?${DIGITS})?)*`;
/** The lookahead keeps sizes that precede a word such as 원목 (solid wood) or 원형 (round). */
const WON_SUFFIX = String.raw`원(?![목형색단석판산홀피터룸])|(?:won|krw)\b`;
const AMOUNT_PATTERNS = [
  new RegExp(String.raw`(?:[₩\\]|\bkrw) ?${AMOUNT}원?`, 'i'),
  new RegExp(`${AMOUNT} ?(?:${WON_SUFFIX})`, 'i'),
  /[일이삼사오육칠팔구십백천]+만 ?원/,
  // A surcharge without a currency, as in `무광 +5,000` or `+3만`.
  /\+ ?(?:\d{1,3}(?:,\d{3})+|[\d.]+만)(?![\d,]| ?[cm]m)/,
];

/** Converts full-width ASCII and the full-width won sign. NFKC on the whole text would turn `m²` into `m2`. */
function normalizeWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E\uFFE6]/g, (character) => character.normalize('NFKC'));
}

function maskMatches(text: string, patterns: readonly RegExp[]): string {
  return patterns.reduce(
    (maskedText, pattern) => maskedText.replace(new RegExp(pattern, `${pattern.flags}g`), MASK),
    normalizeWidth(text),
  );
}

/** Masks the phone numbers and e-mail addresses that a rep typed into free text. */
export function redactContactDetails(text: string): string {
  return maskMatches(text, CONTACT_PATTERNS);
}

/** Masks the won amounts that a rep typed into free text, such as the surcharge of an option. */
export function redactAmounts(text: string): string {
  return maskMatches(text, AMOUNT_PATTERNS);
}
