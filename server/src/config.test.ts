import { expect, test } from 'vitest';
import { configSchema } from './config';

const REQUIRED = {
  DATABASE_URL: 'postgres://clicker@localhost:5432/clicker',
  JWT_SECRET: 'abcdefghijklmnopqrstuvwxyz0123456789',
};

test('the server listens on loopback unless told otherwise', () => {
  expect(configSchema.parse(REQUIRED)).toEqual({ ...REQUIRED, HOST: '127.0.0.1', PORT: 3000 });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/clicker'],
  ['JWT_SECRET', undefined],
  ['JWT_SECRET', 'abcdefghijklmnop'],
  ['JWT_SECRET', 'changeme'.repeat(8)],
  ['HOST', ''],
  ['PORT', ''],
  ['PORT', 'http'],
  ['PORT', '65536'],
])('%s of %j is refused with advice', (name, value) => {
  const { error } = configSchema.safeParse({ ...REQUIRED, [name]: value });

  expect(error?.issues).toMatchObject([{ message: expect.stringContaining(`Set ${name} to`) }]);
});
