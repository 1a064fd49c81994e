import type { Repository } from '@/lib/data/repository';

import { createCatalogRepository } from './catalog-repository';
import { createCourseRepository } from './course-repository';
import { createConnection, type SqlDatabase } from './database';
import { createHoleRepository } from './hole-repository';
import { MIGRATIONS } from './migrations';
import { prepareDatabase } from './prepare-database';
import { createRoundRepository } from './round-repository';
import { createSettingsRepository } from './settings-repository';

/** Migrates `database` and returns its repository, which must be the connection's only user. */
export async function openSqliteRepository(database: SqlDatabase, getNow: () => Date): Promise<Repository> {
  await prepareDatabase(database, MIGRATIONS);
  const connection = createConnection(database, getNow);
  return {
    ...createCourseRepository(connection),
    ...createCatalogRepository(connection),
    ...createRoundRepository(connection),
    ...createHoleRepository(connection),
    ...createSettingsRepository(connection),
  };
}
