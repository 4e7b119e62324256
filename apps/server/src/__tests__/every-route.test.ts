import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpAccountServer } from '../accounts/__tests__/harness';

const world = setUpAccountServer();

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    'usd',
    'bar-1g',
    '1D',
    '5Y',
    '2026-02-30',
    '0000-01-01',
    '9999-12-31',
    '__proto__',
    'constructor',
    'a@example.test',
    '123456',
    '\0',
    'x'.repeat(5000)
  )
);

const withKeys = (names, value) =>
  fc.record(Object.fromEntries(names.map((name) => [name, value])), { requiredKeys: [] });

test('no route of the published API fails on any input', async () => {
  const routes = Object.entries(world.server.app.swagger().paths);
  expect(routes.map(([url]) => url)).toEqual(
    expect.arrayContaining(['/quotes', '/sync', '/documents'])
  );

  for (const [url, methods] of routes) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(methods)) {
      const { accessToken } = await world.signIn();
      const fields = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
      const anyRequest = fc.record({
        query: withKeys(
          parameters.map(({ name }) => name),
          anyText
        ),
        payload: fc.oneof(
          anyText,
          withKeys(fields, fc.oneof(anyText, fc.jsonValue())).map((body) => JSON.stringify(body))
        ),
        headers: fc.record({
          authorization: fc.constantFrom(`Bearer ${accessToken}`, 'Bearer x', ''),
          'content-type': fc.constantFrom(
            'application/json',
            'text/plain',
            'multipart/form-data; boundary=x',
            'multipart/form-data'
          ),
        }),
      });
      await fc.assert(
        fc.asyncProperty(anyRequest, async (request) => {
          const reply = await world.server.app.inject({ method, url, ...request });
          expect(reply.statusCode).toBeLessThan(500);
          if (reply.statusCode >= 400) expect(reply.json().error.code).toMatch(/^[a-z_]+$/);
        }),
        { numRuns: 200 }
      );
    }
  }
});
