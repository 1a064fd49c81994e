import { getTestNow } from './builders';
import { createInMemoryRepository } from './in-memory-repository';
import { openTestRepository } from './sqlite';

/** The implementations on which the contract tests run, for describe.each. */
export const REPOSITORY_FACTORIES = [
  ['SQLite', async () => (await openTestRepository()).repository],
  ['in-memory', async () => createInMemoryRepository(getTestNow)],
];
