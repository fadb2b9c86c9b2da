import {PANORAMA_VIEWER_PATH} from '@evenway/contract';
import Fastify from 'fastify';
import {afterAll, expect, test} from 'vitest';

import {panoramaViewerRoutes} from '..';

const app = Fastify().register(panoramaViewerRoutes);
afterAll(() => app.close());

const getFile = (name = '') => app.inject(PANORAMA_VIEWER_PATH + name);

test('serves every file that the page names, relative to the page', async () => {
  const {body} = await getFile();
  const names = [...body.matchAll(/(?:src|href)="(.+?)"/g)].map(
    match => match[1],
  );

  const responses = await Promise.all(names.map(name => getFile(name)));

  expect(responses.map(({statusCode}) => statusCode)).toEqual([
    200, 200, 200, 200,
  ]);
});

test('confines the page to its own origin', async () => {
  const {headers} = await getFile();

  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test("does not serve Pannellum's stand-alone page", async () => {
  const {statusCode} = await getFile('pannellum.htm');

  expect(statusCode).toBe(404);
});
