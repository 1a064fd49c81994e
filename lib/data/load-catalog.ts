import { catalogCourseSchema } from '@/lib/golf/catalog-course';

import type { CatalogRepository } from './repository';

/** Small enough that a tap or a read waits for a few frames at most. */
const BATCH_SIZE = 250;

/** `loadRecords` is a function so that the records are evaluated only when `version` is not stored. */
export type CatalogSource = { version: string; loadRecords: () => Promise<unknown[]> };

/**
 * Validates and stores the records of `source` unless its version is stored. The version is written
 * last, so an interrupted load is repeated by the next call.
 */
export async function loadCatalog(repository: CatalogRepository, source: CatalogSource): Promise<void> {
  if ((await repository.getCatalogVersion()) === source.version) return;
  const records = await source.loadRecords();
  await repository.clearCatalog();
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = records.slice(startIndex, startIndex + BATCH_SIZE);
    await repository.addCatalogCourses(batch.map((record) => catalogCourseSchema.parse(record)));
  }
  await repository.setCatalogVersion(source.version);
}
