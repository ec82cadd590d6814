import { emailSchema, requiredNameSchema } from './field-schemas';

test('decomposed Hangul at the length limit is accepted', () => {
  expect(requiredNameSchema.parse('결'.repeat(80).normalize('NFD'))).toHaveLength(80);
});

test('a name over the limit gets a message that names the limit', () => {
  expect(requiredNameSchema.safeParse('결'.repeat(81)).error?.issues[0]?.message).toBe('tooLong:80');
});

test.each(['   ', '\u3000', '\u200B'])('the blank name %j is required', (text) => {
  expect(requiredNameSchema.safeParse(text).error?.issues[0]?.message).toBe('required');
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Name@Example.com ')).toBe('name@example.com');
});

test.each(['name', 'name@company', 'a@b.kr, c@d.kr', 'name@example.com\nBcc: other@example.com'])(
  '%j is not an e-mail address',
  (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe('invalidEmail');
  },
);
