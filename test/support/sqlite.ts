import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeDatabase } from '@/dev/node-database';
import { openSqliteRepository } from '@/lib/data/sqlite/open-repository';

import { getTestNow } from './builders';

export async function openTestRepository(filePath = ':memory:') {
  const database = openNodeDatabase(filePath);
  return { database, repository: await openSqliteRepository(database, getTestNow) };
}

/** Gives each test of the calling suite an empty directory. Returns a function that resolves a name in it. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'fairmind-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName = '') => path.join(directory, fileName);
}

/** Returns everything that `repository` holds for the golfer. */
export async function readAllData(repository) {
  const rounds = await repository.listRounds();
  const listings = await repository.listCourses();
  return {
    rounds: await Promise.all(rounds.map(({ id }) => repository.getRound(id))),
    listings,
    courses: await Promise.all(listings.map(({ id }) => repository.getCourse(id))),
    usages: await Promise.all(listings.map(({ id }) => repository.getCourseUsage(id))),
    recentRounds: await repository.listRecentRounds(2),
    roundInProgressId: await repository.getRoundInProgressId(),
    settings: await repository.getSettings(),
    counts: await repository.countRecords(),
    catalogVersion: await repository.getCatalogVersion(),
  };
}
