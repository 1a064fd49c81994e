import { registerApp } from '@/app/register-app';
import { seedScenario } from '@/dev/demo/seed-scenario';
import { openSqliteRepository } from '@/lib/data/sqlite/open-repository';
import { deviceServices } from '@/lib/services/device-services';
import { createStoredRoundPointer } from '@/lib/services/stored-round-pointer';
import { openDatabaseAsync } from 'expo-sqlite';

registerApp({
  ...deviceServices,
  roundPointer: createStoredRoundPointer('demoRoundInProgressId'),
  openRepository: async () => {
    const database = await openDatabaseAsync('fairmind-demo.db');
    const repository = await openSqliteRepository(database, deviceServices.getNow);
    if ((await repository.countRecords()).roundCount === 0)
      await seedScenario(database, repository, 'season');
    return repository;
  },
});
