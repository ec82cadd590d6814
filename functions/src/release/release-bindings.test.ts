import { readFileSync } from 'node:fs';

import { createReleaseBindings } from './release-bindings';

const ENVIRONMENT = {
  SMTP_URL: 'smtps://user:password@127.0.0.1:465',
  STORAGE_ACCESS_KEY_ID: 'access-key',
  STORAGE_SECRET_ACCESS_KEY: 'secret-key',
  PUSH_GATEWAY_TOKEN: 'gateway-token',
  OPERATOR_EMAIL: 'operator@example.com',
  MAIL_FROM: 'Gyeol <no-reply@example.com>',
  SIGN_IN_LINK_URL: 'https://127.0.0.1/openSignInLink',
  STORAGE_BUCKET_URL: 'https://127.0.0.1/gyeol/',
  STORAGE_REGION: 'us-east-1',
  PUSH_GATEWAY_URL: 'https://127.0.0.1/api/push',
  APNS_TOPIC: 'com.example.gyeol',
};
const VARIABLE_NAMES = Object.keys(ENVIRONMENT);

test('createReleaseBindings signs URLs for the configured bucket', async () => {
  const { objectStorage } = createReleaseBindings(ENVIRONMENT);

  const url = await objectStorage.signUrl({ operation: 'read', path: 'brands/doldam/logo.jpg' }, 600);

  expect(url).toMatch('https://127.0.0.1/gyeol/brands/doldam/logo.jpg?X-Amz-Expires=600&');
});

test('createReleaseBindings has no defaults and names every missing variable', () => {
  const expectedProblems = VARIABLE_NAMES.map((name) => `${name} is missing`).join('; ');

  expect(() => createReleaseBindings({})).toThrow(`Invalid configuration: ${expectedProblems}.`);
});

test('createReleaseBindings refuses a storage address without TLS', () => {
  expect(() =>
    createReleaseBindings({ ...ENVIRONMENT, STORAGE_BUCKET_URL: 'http://127.0.0.1/gyeol' }),
  ).toThrow('STORAGE_BUCKET_URL must be an https:// URL');
});

test('createReleaseBindings leaves the value of an invalid secret out of its error', () => {
  expect(() => createReleaseBindings({ ...ENVIRONMENT, SMTP_URL: 'user:password@host' })).toThrow(
    new Error('Invalid configuration: SMTP_URL must be an smtp:// or smtps:// URL. See .env.example.'),
  );
});

test('.env.example lists every variable', () => {
  const example = readFileSync('.env.example', 'utf8');

  expect(VARIABLE_NAMES.filter((name) => !example.includes(name))).toEqual([]);
});
