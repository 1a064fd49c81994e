import { buildCatalogCourse, getTestNow } from '@/test/support/builders';
import { createInMemoryRepository } from '@/test/support/in-memory-repository';

import { loadCatalog } from './load-catalog';

const createSource = (version, records) => ({ version, loadRecords: jest.fn(async () => records) });
const manyCourses = Array.from({ length: 600 }, (_, index) =>
  buildCatalogCourse({ catalogId: `c${index}`, name: `Course ${index}x` }),
);
const searchNames = async (repository, query) =>
  (await repository.searchCourses(query)).catalog.map(({ name }) => name);

let repository;
beforeEach(() => {
  repository = createInMemoryRepository(getTestNow);
});

test('a stored version is not loaded again', async () => {
  const source = createSource('1', [buildCatalogCourse()]);
  await loadCatalog(repository, source);
  await loadCatalog(repository, source);
  expect(source.loadRecords).toHaveBeenCalledTimes(1);
});

test('a new version replaces the courses', async () => {
  await loadCatalog(repository, createSource('1', [buildCatalogCourse()]));
  await loadCatalog(
    repository,
    createSource('2', [buildCatalogCourse({ catalogId: 'ridge', name: 'Pine Ridge' })]),
  );
  expect(await searchNames(repository, 'pine')).toEqual(['Pine Ridge']);
});

test('an interrupted load is repeated by the next call', async () => {
  const { addCatalogCourses } = repository;
  jest
    .spyOn(repository, 'addCatalogCourses')
    .mockImplementationOnce(addCatalogCourses)
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(loadCatalog(repository, createSource('1', manyCourses))).rejects.toThrow('interrupted');
  await loadCatalog(repository, createSource('1', manyCourses));
  expect(await searchNames(repository, '599x')).toEqual(['Course 599x']);
});

test('an invalid record rejects and stores no version', async () => {
  await expect(
    loadCatalog(repository, createSource('1', [buildCatalogCourse({ pars: [4] })])),
  ).rejects.toThrow('pars');
  expect(await repository.getCatalogVersion()).toBeNull();
});
