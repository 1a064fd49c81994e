import { writeSync } from 'node:fs';

import { openTestRepository } from '@/test/support/sqlite';

import { applyOperation } from './crash-operations';

/** Writes to the database file in argv[2] until killed, printing the index of each acknowledged operation. */
async function writeUntilKilled() {
  const { repository } = await openTestRepository(process.argv[2]);
  for (let operationIndex = 0; operationIndex < 100_000; operationIndex++) {
    await applyOperation(repository, operationIndex);
    writeSync(1, `${operationIndex}\n`);
  }
}

writeUntilKilled();
