import { expect, test } from 'vitest';
import { configSchema } from './config';

const REQUIRED = {
  DATABASE_URL: 'postgres://clicker@localhost:5432/clicker',
  JWT_SECRET: 'abcdefghijklmnopqrstuvwxyz0123456789',
  SMTP_URL: 'smtps://clicker:secret@mail.example.org',
  MAIL_FROM: 'quiz@example.org',
};

test('the server listens on loopback unless told otherwise', () => {
  expect(configSchema.parse(REQUIRED)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test.each([
  [undefined, []],
  ['::1, 10.0.0.0/8', ['::1', '10.0.0.0/8']],
])('TRUSTED_PROXIES of %j trusts %j', (TRUSTED_PROXIES, proxies) => {
  expect(configSchema.parse({ ...REQUIRED, TRUSTED_PROXIES }).TRUSTED_PROXIES).toEqual(proxies);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/clicker'],
  ['JWT_SECRET', undefined],
  ['JWT_SECRET', 'abcdefghijklmnop'],
  ['JWT_SECRET', 'changeme'.repeat(8)],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'https://mail.example.org'],
  ['MAIL_FROM', undefined],
  ['MAIL_FROM', 'quiz'],
  ['FILES_FOLDER', 'clips'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['HOST', ''],
  ['PORT', ''],
  ['PORT', 'http'],
  ['PORT', '65536'],
])('%s of %j is refused with advice', (name, value) => {
  const { error } = configSchema.safeParse({ ...REQUIRED, [name]: value });

  expect(error?.issues).toMatchObject([{ message: expect.stringContaining(`Set ${name} to`) }]);
});
