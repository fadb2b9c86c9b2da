import path from 'node:path';
import {expect, test} from 'vitest';

import {parseConfig} from '../config';

test('defaults to a local database and a loopback address', () => {
  expect(parseConfig({})).toMatchObject({
    databaseUrl: 'postgres://localhost/evenway',
    host: '127.0.0.1',
    port: 3000,
    trustProxy: [],
  });
});

test('treats a blank variable as unset', () => {
  expect(parseConfig({PORT: '', PUBLIC_URL: ' '})).toEqual(parseConfig({}));
});

test('resolves a relative MEDIA_DIR from the server directory', () => {
  expect(parseConfig({MEDIA_DIR: 'images'}).mediaDirectory).toBe(
    path.resolve(import.meta.dirname, '../../images'),
  );
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig({PUBLIC_URL: 'https://example.org/api/'}).publicUrl).toBe(
    'https://example.org/api',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/evenway'],
  ['DATABASE_URL', 'postgres://localhost'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.org'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['LOG_LEVEL', 'trace'],
])('rejects %s=%s and names the variable', (name, value) => {
  expect(() => parseConfig({[name]: value})).toThrow(`Set ${name} to `);
});
