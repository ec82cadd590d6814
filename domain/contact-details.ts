const EMAIL_ADDRESS = /[a-z0-9._%+-]{1,64}@[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}/i;

const SEPARATOR = String.raw`[\s._()\u2010-\u2015\u2212·-]{0,3}`;
/** Seoul, mobile, provincial, virtual (050x), internet and toll-free prefixes, without the leading 0. */
const AREA_CODE = '(?:2|1[016-9]|[3-6][1-5]|50[2-8]|70|80)';
/** The lookbehinds exclude digits that continue a longer number, a date, or a model code such as `AB-02-3100-2200`. */
const PHONE_NUMBER = new RegExp(
  String.raw`(?<!\d)(?<!\d\d\.)(?<![A-Z0-9]-)(?:\+82${SEPARATOR}0?${SEPARATOR}|0)${AREA_CODE}${SEPARATOR}\d{3,4}${SEPARATOR}\d{4}(?!\d)`,
);
/** A mobile number counts wherever it stands, as in `TEL-010-2000-0000`. */
const MOBILE_NUMBER = new RegExp(String.raw`(?<!\d)010${SEPARATOR}\d{4}${SEPARATOR}\d{4}(?!\d)`);

export const CONTACT_PATTERNS = [EMAIL_ADDRESS, PHONE_NUMBER, MOBILE_NUMBER];

/** Whether `text` holds an e-mail address, or a phone number that starts with 0 or +82. */
export function containsContactDetails(text: string): boolean {
  const normalizedText = text.normalize('NFKC');
  return CONTACT_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
