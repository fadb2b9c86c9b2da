import {once} from 'node:events';
import {createServer} from 'node:net';
import {userInfo} from 'node:os';
import pg from 'pg';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';

import {parseDatabaseUrl} from '../connection';
import {loadRevisions} from '../imports';
import {openDatabase} from '../openDatabase';
import {describeSetupError} from '../setupErrors';
import {createTestDatabaseUrl, dropDatabase} from './testDatabase';

afterEach(() => {
  vi.unstubAllEnvs();
});

test('concurrent callers create and migrate a missing database', async () => {
  const url = createTestDatabaseUrl();
  onTestFinished(() => dropDatabase(url));

  const databases = await Promise.all([openDatabase(url), openDatabase(url)]);

  expect(await Promise.all(databases.map(loadRevisions))).toEqual([{}, {}]);
  await Promise.all(databases.map(database => database.destroy()));
});

test('the role defaults to the operating system user when USER is unset', () => {
  vi.stubEnv('USER', undefined);
  vi.stubEnv('PGUSER', undefined);

  expect(parseDatabaseUrl('postgres://localhost/evenway').user).toBe(
    userInfo().username,
  );
});

test('an unreachable server is reported by address, without the password', async () => {
  const server = createServer(socket => socket.resetAndDestroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const address = `127.0.0.1:${server.address().port}`;

  const error = await openDatabase(`postgres://a:secret@${address}/b`).catch(
    reason => reason,
  );

  expect(error.message).toContain(`Cannot reach PostgreSQL at ${address}`);
  expect(error.message).not.toContain('secret');
});

test.each([
  [{code: '28000'}, 'create the role "ada"'],
  [{code: '0A000'}, 'PostGIS is not installed'],
  [{code: '42501', routine: 'createdb'}, 'CREATE DATABASE "city" OWNER "ada"'],
  [
    {code: '42501', routine: 'execute_extension_script'},
    'CREATE EXTENSION postgis',
  ],
])('the server error %o names its fix', (fields, expectedFix) => {
  const error = Object.assign(new pg.DatabaseError('', 0, 'error'), fields);

  expect(describeSetupError(error, {user: 'ada', database: 'city'})).toContain(
    expectedFix,
  );
});
