import { normalizeMultilineText } from './text';

const KOREAN_WORK = '(?:설치|시공) ?(?:비용|비)?(?:[가는도이은]|까지)? ?';
/** Further services that share one 포함, as in `설치 및 운반비 포함`. */
const KOREAN_OTHER_SERVICES =
  '(?:(?:및|와|과|[,·+/&]) ?(?:운반|운송|배송|양중|하차|철거|자재)(?:비용|비)? ?)*';
const ENGLISH_WORK = '(?:install(?:ation)?|fitting)';

const INCLUSION_PATTERNS = [
  `${KOREAN_WORK}${KOREAN_OTHER_SERVICES}(?:모두 )?포함`,
  `${ENGLISH_WORK}(?: (?:and|&) \\w+)?(?: (?:is|are))?:? incl`,
  `\\bincl(?:\\.|udes?|uding) (?:\\w+ (?:and|&) )?${ENGLISH_WORK}`,
].map((pattern) => new RegExp(pattern));

/** A denial or a condition, as in `설치 미포함`, `설치 포함 안 됨` and `설치 포함 시 20만원 추가`. */
const EXCLUSION_PATTERNS = [
  `${KOREAN_WORK}(?:별도|제외|미포함|불포함)`,
  `${KOREAN_WORK}${KOREAN_OTHER_SERVICES}포함:? ?(?:안(?!내)|x\\b|불가|아[님닙니]|[하되]지|시(?!공)|가능|여부|할|하면)`,
  `(?:\\bnot|n['’]t) include?(?:s|ing)? (?:\\w+ (?:and|&) )?${ENGLISH_WORK}`,
  `\\b(?:no|without|excl(?:\\.|udes|uding)) ${ENGLISH_WORK}`,
].map((pattern) => new RegExp(pattern));

/** Whether free-text `deliveryTerms` state, without a denial or a condition, that the price covers installation. */
export function includesInstallation(deliveryTerms: string): boolean {
  const text = normalizeMultilineText(deliveryTerms)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ \t]+/g, ' ');
  return (
    INCLUSION_PATTERNS.some((pattern) => pattern.test(text)) &&
    !EXCLUSION_PATTERNS.some((pattern) => pattern.test(text))
  );
}

function splitTerms(deliveryTerms: string): string[] {
  return deliveryTerms.split(/,\s+|\n/).map((term) => term.trim());
}

/** Whether `phrase` is one whole term of `deliveryTerms`, and not part of a sentence that may deny it. */
export function hasDeliveryPhrase(deliveryTerms: string, phrase: string): boolean {
  return splitTerms(deliveryTerms).includes(phrase);
}

/** Appends `phrase` to `deliveryTerms`, or removes it when it is already one of the terms. */
export function toggleDeliveryPhrase(deliveryTerms: string, phrase: string): string {
  const terms = hasDeliveryPhrase(deliveryTerms, phrase)
    ? splitTerms(deliveryTerms).filter((term) => term !== phrase)
    : [deliveryTerms.replace(/[,\s]+$/, ''), phrase];
  return terms.filter(Boolean).join(', ');
}
