import { readFileSync, writeFileSync } from 'node:fs';

import { generateSeason } from '@/dev/demo/generate-season';
import { insertHistory, storeHistory } from '@/dev/history';
import { openNodeDatabase } from '@/dev/node-database';
import { MIGRATIONS } from '@/lib/data/sqlite/migrations';
import { NewerDatabaseError, prepareDatabase } from '@/lib/data/sqlite/prepare-database';
import { buildCatalogCourse, buildCourse, buildRound } from '@/test/support/builders';
import { openTestRepository, readAllData, setUpTemporaryDirectory } from '@/test/support/sqlite';

const resolvePath = setUpTemporaryDirectory();
const getFilePath = () => resolvePath('fairmind.db');

async function executeSql(source) {
  const database = openNodeDatabase(getFilePath());
  await database.execAsync(source);
  database.close();
}

async function createSeasonFile() {
  const { database } = await openTestRepository(getFilePath());
  await insertHistory(database, generateSeason({ roundCount: 50, today: '2026-06-15' }));
  database.close();
}

describe('formats', () => {
  const formats = MIGRATIONS.map((_, index) => index + 1);

  test.each(formats)('the fixture of format %i opens whole', async (format) => {
    await executeSql(readFileSync(`test/fixtures/format-${format}.sql`, 'utf8'));
    const { repository } = await openTestRepository(getFilePath());
    const { rounds, courses, settings } = await readAllData(repository);
    expect({ rounds, courses, settings }).toMatchObject(
      JSON.parse(readFileSync(`test/fixtures/format-${format}.expected.json`, 'utf8')),
    );
    expect((await repository.searchCourses('senor kings')).stored).toHaveLength(1);
  });

  test.each(formats)(
    'migrating the fixture of format %i gives the schema of a new database',
    async (format) => {
      await executeSql(readFileSync(`test/fixtures/format-${format}.sql`, 'utf8'));
      const readSchema = async (filePath) =>
        (await openTestRepository(filePath)).database.getFirstAsync(
          'SELECT group_concat(sql ORDER BY name) AS sql FROM sqlite_schema',
          [],
        );
      expect(await readSchema(getFilePath())).toEqual(await readSchema(':memory:'));
    },
  );

  test('a failed migration changes nothing', async () => {
    await createSeasonFile();
    const content = readFileSync(getFilePath());
    const migrations = [...MIGRATIONS, 'DELETE FROM rounds', 'SELECT * FROM missing_table'];
    await expect(prepareDatabase(openNodeDatabase(getFilePath()), migrations)).rejects.toThrow(
      'missing_table',
    );
    expect(readFileSync(getFilePath()).equals(content)).toBe(true);
  });
});

test.each([
  ['newer', () => executeSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`), NewerDatabaseError],
  ['overwritten', () => writeFileSync(getFilePath(), 'not a database'.repeat(500)), /not a database/],
  [
    'truncated',
    () => writeFileSync(getFilePath(), readFileSync(getFilePath()).subarray(0, 50_000)),
    /malformed/,
  ],
  [
    'partly corrupt',
    () => writeFileSync(getFilePath(), readFileSync(getFilePath()).fill(0xff, 32 * 4096, 33 * 4096)),
    /malformed|quick_check/,
  ],
])('a %s database is rejected and left untouched', async (_name, damageFile, expectedError) => {
  await createSeasonFile();
  await damageFile();
  const content = readFileSync(getFilePath());
  await expect(openTestRepository(getFilePath())).rejects.toThrow(expectedError);
  expect(readFileSync(getFilePath()).equals(content)).toBe(true);
});

test('deleting all data leaves nothing readable in the file', async () => {
  const { database, repository } = await openTestRepository(getFilePath());
  await insertHistory(database, generateSeason({ roundCount: 200, today: '2026-06-15' }));
  await repository.saveCourse(buildCourse({ id: 'secret', name: 'Secret Links' }));
  await repository.saveCourse(buildCourse({ id: 'secret', name: 'Renamed Secret Links' }));
  await repository.deleteAllData();
  expect(
    readFileSync(getFilePath(), 'latin1').match(/secret|alder|millbrook|round-0|202\d-\d\d/gi),
  ).toBeNull();
});

test.each([
  ['UPDATE hole_entries SET putts = score', /CHECK/],
  [`UPDATE rounds SET date = '2026-6-1'`, /CHECK/],
  [`UPDATE rounds SET tee_box_id = 'gold'`, /FOREIGN KEY/],
  [`UPDATE catalog_courses SET name = 'Changed'`, /read-only/],
])('SQLite itself refuses: %s', async (source, expectedError) => {
  const { database, repository } = await openTestRepository();
  await storeHistory(repository, { courses: [buildCourse()], rounds: [buildRound()] });
  await repository.addCatalogCourses([buildCatalogCourse()]);
  await expect(database.execAsync(source)).rejects.toThrow(expectedError);
});
