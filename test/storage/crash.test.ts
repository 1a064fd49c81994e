import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { randomInt, randomLcg } from 'd3-random';

import { getTestNow } from '@/test/support/builders';
import { createInMemoryRepository } from '@/test/support/in-memory-repository';
import { openTestRepository, readAllData, setUpTemporaryDirectory } from '@/test/support/sqlite';

import { applyOperation } from './crash-operations';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 20);
const WRITER_PATH = 'dist/crash-writer.cjs';

const resolvePath = setUpTemporaryDirectory();
const getKillDelayMs = randomInt.source(randomLcg(1))(0, 250);
const KILLS = Array.from({ length: KILL_COUNT }, (_, index) => [index + 1, getKillDelayMs()]);

beforeAll(() => {
  execFileSync('npx', [
    'esbuild',
    'test/storage/crash-writer.ts',
    '--bundle',
    '--platform=node',
    '--external:better-sqlite3',
    '--log-level=error',
    `--outfile=${WRITER_PATH}`,
  ]);
});

/** Kills the writer `delayMs` after its first acknowledgement, and returns how many writes it acknowledged. */
async function runUntilKilled(filePath, delayMs) {
  const writer = spawn(process.execPath, [WRITER_PATH, filePath], { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return output.trim().split('\n').length;
}

test.each(KILLS)(
  'kill %i, after %i ms, leaves a sound database with every acknowledged write',
  async (_number, delayMs) => {
    const acknowledgedCount = await runUntilKilled(resolvePath('crash.db'), delayMs);
    const { database, repository } = await openTestRepository(resolvePath('crash.db'));
    expect(await database.getFirstAsync('PRAGMA integrity_check', [])).toEqual({ integrity_check: 'ok' });
    expect(await database.getFirstAsync('PRAGMA foreign_key_check', [])).toBeNull();

    // The write in flight at the kill is either wholly present or wholly absent.
    const model = createInMemoryRepository(getTestNow);
    for (let index = 0; index < acknowledgedCount; index++) await applyOperation(model, index);
    const acknowledgedData = await readAllData(model);
    await applyOperation(model, acknowledgedCount);
    expect([acknowledgedData, await readAllData(model)]).toContainEqual(await readAllData(repository));
    database.close();
  },
);
