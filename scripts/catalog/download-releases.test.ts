import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { buildRelease } from '@/test/support/source-records';
import { setUpTemporaryDirectory } from '@/test/support/sqlite';

import { downloadReleases } from './download-releases';

const resolvePath = setUpTemporaryDirectory();
const { content } = buildRelease('');
const BODIES = { '/valid': content, '/altered': Buffer.from('altered') };

const server = createServer((request, response) =>
  response.writeHead(BODIES[request.url] ? 200 : 404).end(BODIES[request.url]),
);
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const serveRelease = (fileName, urlPath) => ({
  ...buildRelease(fileName),
  url: `http://127.0.0.1:${server.address().port}${urlPath}`,
});

test('writes each verified file', async () => {
  await downloadReleases([serveRelease('v1.gz', '/valid')], resolvePath('releases'));
  expect(readFileSync(resolvePath('releases/v1.gz')).equals(content)).toBe(true);
});

test.each([
  ['/altered', /v2\.gz is truncated or altered/],
  ['/missing', /v2\.gz could not be downloaded.*404/],
])('a release served as %s is named, and nothing is written', async (urlPath, expectedError) => {
  const releases = [serveRelease('v1.gz', '/valid'), serveRelease('v2.gz', urlPath)];
  await expect(downloadReleases(releases, resolvePath())).rejects.toThrow(expectedError);
  expect(readdirSync(resolvePath())).toEqual([]);
});
