import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the number in E.164, reading a number without a country code as Korean. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), 'KR');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number as it is dialled from Korea. */
export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (phoneNumber === undefined) return e164Number;
  return phoneNumber.country === 'KR' ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
