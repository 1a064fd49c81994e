import { readFileSync, writeFileSync } from 'node:fs';

import { buildCatalogCourse } from '@/test/support/builders';
import { buildRelease } from '@/test/support/source-records';
import { setUpTemporaryDirectory } from '@/test/support/sqlite';

import { writeCatalog } from './write-catalog';

const resolvePath = setUpTemporaryDirectory();
const releases = [buildRelease('v1.gz'), buildRelease('v2.gz')];

const readOutput = (fileName) => JSON.parse(readFileSync(resolvePath(fileName), 'utf8'));
const writeReleaseFiles = (list) =>
  list.forEach(({ fileName, content }) => writeFileSync(resolvePath(fileName), content));

function buildCatalog(featured = [buildCatalogCourse()]) {
  writeFileSync(resolvePath('featured.json'), JSON.stringify(featured));
  return writeCatalog(
    {
      featuredPath: resolvePath('featured.json'),
      releaseDirectory: resolvePath(),
      outputDirectory: resolvePath(),
    },
    releases,
  );
}

test('without release files, the catalog is the featured courses', () => {
  buildCatalog();
  expect(readOutput('catalog.json')).toEqual([buildCatalogCourse({ isFeatured: true })]);
});

test('release files add their accepted courses', () => {
  writeReleaseFiles(releases);
  buildCatalog();
  expect(readOutput('catalog.json').map(({ name }) => name)).toEqual(['Otter Run', 'Pine Valley']);
});

test('the version changes only with the content', () => {
  const versions = ['Pine', 'Pine', 'Oak'].map((name) => {
    buildCatalog([buildCatalogCourse({ name })]);
    return readOutput('catalog-version.json').version;
  });
  expect(versions[1]).toBe(versions[0]);
  expect(versions[2]).not.toBe(versions[0]);
});

test.each([
  ['pars', { pars: [6, ...Array(17).fill(4)] }],
  ['city', { city: '' }],
  ['handicapIndexes', { handicapIndexes: Array(18).fill(1) }],
  ['teeBoxes', { teeBoxes: [{ name: 'Back', yardages: [400] }] }],
])('an invalid featured record fails, naming the course and %s', (field, overrides) => {
  expect(() => buildCatalog([buildCatalogCourse(overrides)])).toThrow(
    new RegExp(`Pine Valley.*${field}`, 's'),
  );
});

test('a repeated catalogId fails', () => {
  expect(() => buildCatalog([buildCatalogCourse(), buildCatalogCourse()])).toThrow(
    'repeats catalogId pine-valley',
  );
});

test.each([
  ['truncated', [releases[0], { ...releases[1], content: releases[1].content.subarray(0, 40) }]],
  ['missing', [releases[0]]],
])('a %s release file stops the build, is named, and leaves the previous catalog', (_name, files) => {
  buildCatalog();
  writeReleaseFiles(files);
  expect(() => buildCatalog([buildCatalogCourse({ name: 'Changed' })])).toThrow('v2.gz');
  expect(readOutput('catalog.json')).toEqual([buildCatalogCourse({ isFeatured: true })]);
});
