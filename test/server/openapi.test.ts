import { authEndpoints } from '@clicker/core/api/auth';
import { afterAll, describe, expect, test } from 'vitest';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
const routes = server.routes.filter((route) => route !== 'GET /openapi.json');

const schemaOf = ({ content }) => content['application/json'].schema;

describe.each(routes.map((route) => route.split(' ')))('%s %s', (method, path) => {
  const operation = paths[path.replace(':id', '{id}')][method.toLowerCase()];

  test('is described with its replies', () => {
    expect(Object.keys(operation.responses)).toEqual(['200', '4XX', '5XX']);
  });

  test('is said to need a token if it does', async () => {
    const { status } = await fetch(server.url + path, { method });

    expect(operation.security).toEqual(status === 401 ? [{ accessToken: [] }] : undefined);
  });
});

test.each([
  ['post', '/sync'],
  ['get', '/changes'],
])('%s %s is said to need the protocol header', (method, path) => {
  expect(paths[path][method].parameters).toContainEqual(
    expect.objectContaining({ in: 'header', name: 'sync-protocol', required: true }),
  );
});

test('a body is described by the schema that checks it', () => {
  const { requestBody } = paths[authEndpoints.resetPassword.path].post;

  expect(schemaOf(requestBody)).toMatchObject({
    required: ['email', 'code', 'password'],
    properties: { password: { minLength: 8 } },
  });
});

test('an error reply lists its codes', () => {
  const { responses } = paths[authEndpoints.signIn.path].post;

  expect(schemaOf(responses['4XX']).properties.code.enum).toContain('wrongCredentials');
});
