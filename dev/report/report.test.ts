import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { setUpTemporaryDirectory } from '@/test/support/sqlite';

import { createReport } from './create-report';
import { parseHistory } from './parse-history';

const CASE_NAMES = readdirSync('test/cases').flatMap(
  (fileName) => fileName.match(/^(.*)\.history\.json$/)?.[1] ?? [],
);

const readCase = (name, part) => JSON.parse(readFileSync(`test/cases/${name}.${part}.json`, 'utf8'));
const runReport = (historyPath) =>
  spawnSync('npm', ['run', '--silent', 'report', '--', historyPath], { encoding: 'utf8' });

/** Replaces each number of `expected` with a matcher of that number within 5e-7. */
const allowRounding = (expected) => {
  if (typeof expected === 'number') return expect.closeTo(expected, 6);
  if (Array.isArray(expected)) return expected.map(allowRounding);
  if (expected === null || typeof expected !== 'object') return expected;
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, allowRounding(value)]));
};

test.each(CASE_NAMES)('the report of %s matches the expected report', async (name) => {
  const report = await createReport(parseHistory(readCase(name, 'history')));
  expect(report).toMatchObject(allowRounding(readCase(name, 'expected')));
});

test.each([
  ['putts', ({ rounds }) => (rounds[0].entries[0].putts = 6)],
  ['emotion', ({ rounds }) => (rounds[0].entries[0].emotion = 'elated')],
  ['holeNumber', ({ rounds }) => rounds[0].entries.push(rounds[0].entries[0])],
  ['holeNumber', ({ rounds }) => (rounds[0].holeCount = 9)],
  ['date', ({ rounds }) => (rounds[0].date = '2026-02-30')],
  ['courseId', ({ rounds }) => (rounds[0].courseId = 'unknown')],
  ['entries', ({ rounds }) => (rounds[0].entries = [])],
  ['status', ({ rounds }) => rounds.forEach((round) => (round.status = 'in_progress'))],
  ['pars', ({ courses }) => courses[0].pars.pop()],
])('an invalid history is rejected, naming %s', async (field, corruptHistory) => {
  const history = readCase('two-completed-rounds', 'history');
  corruptHistory(history);
  await expect((async () => createReport(parseHistory(history)))()).rejects.toThrow(field);
});

describe('the command', () => {
  const resolvePath = setUpTemporaryDirectory();

  test('prints the report as JSON', () => {
    const { stdout } = runReport('test/cases/season.history.json');
    expect(JSON.parse(stdout)).toMatchObject(allowRounding(readCase('season', 'expected')));
  });

  test('exits non-zero and names the field of an invalid history', () => {
    writeFileSync(resolvePath('history.json'), '{ "courses": [] }');
    expect(runReport(resolvePath('history.json'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('rounds'),
    });
  });
});
