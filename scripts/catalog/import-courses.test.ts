import { buildCatalogCourse } from '@/test/support/builders';
import { buildSourceRecord, SOURCE_PARS } from '@/test/support/source-records';

import { importCourses } from './import-courses';

const importRecords = (...records) => importCourses([records], []);
const REVERSED_PARS = [...SOURCE_PARS].reverse();

test('merges scorecard rows across releases and takes other fields from the newest', () => {
  const { scorecard } = buildSourceRecord();
  const older = buildSourceRecord({
    name: 'Old Name',
    scorecard: [{ ...scorecard[0], par: 3 }, ...scorecard.slice(9)],
  });
  const newest = buildSourceRecord({ scorecard: scorecard.slice(0, 9) });
  expect(importCourses([[older], [newest]], []).courses).toMatchObject([
    { name: 'Otter Run', pars: SOURCE_PARS },
  ]);
});

test('a course that the newest release dropped is not imported', () => {
  expect(importCourses([[buildSourceRecord()], []], []).courses).toEqual([]);
});

test.each([
  [{ pars: SOURCE_PARS.slice(1) }, 'holes are not exactly 1-9 or 1-18'],
  [{ scorecard: buildSourceRecord().scorecard.slice(1, 10) }, 'holes are not exactly 1-9 or 1-18'],
  [{ pars: [6, ...SOURCE_PARS.slice(1)] }, 'a par is outside 3-5'],
  [{ par: 70 }, 'pars do not add up to the course par'],
  [{ city: null }, 'city is missing or has a digit'],
  [{ city: 'Route 9' }, 'city is missing or has a digit'],
  [{ pars: Array(18).fill(4) }, 'every hole is a par 4'],
  [{ pars: SOURCE_PARS.slice(9), total_yardage: 6200 }, 'nine holes with total_yardage over 4000'],
])('record %# is rejected with its reason', (overrides, expectedReason) => {
  expect(importRecords(buildSourceRecord(overrides))).toEqual({
    courses: [],
    rejections: new Map([[expectedReason, 1]]),
  });
});

test('duplicate records that agree are imported once', () => {
  expect(importRecords(buildSourceRecord(), buildSourceRecord({ id: 'b' })).courses).toHaveLength(1);
});

test('duplicate records that disagree are both rejected', () => {
  expect(
    importRecords(buildSourceRecord(), buildSourceRecord({ id: 'b', pars: REVERSED_PARS })).courses,
  ).toEqual([]);
});

test.each([
  [['A', 'B'], SOURCE_PARS, 2],
  [['A', 'B', 'C'], SOURCE_PARS, 0],
  [['A', 'B', 'C'], Array(18).fill(3), 3],
])('names %j sharing the pars %j give %i courses', (names, pars, expectedCount) => {
  expect(
    importRecords(...names.map((name) => buildSourceRecord({ id: name, name, pars }))).courses,
  ).toHaveLength(expectedCount);
});

test.each([
  ['Otter Linkstm', 'Otter Links'],
  ['Otter Hilltm Golf Course', 'Otter Hill Golf Course'],
  ['Tpc Otter at Pga Village', 'TPC Otter at PGA Village'],
  ['Westminster', 'Westminster'],
])('the name "%s" becomes "%s"', (name, expectedName) => {
  expect(importRecords(buildSourceRecord({ name })).courses[0].name).toBe(expectedName);
});

test.each([null, 2, 19])('handicap indexes are dropped when the first is %s', (handicapIndex) => {
  const record = buildSourceRecord();
  record.scorecard[0].handicap_index = handicapIndex;
  expect(importRecords(record).courses[0].handicapIndexes).toBeNull();
});

test.each([
  [{}, 0],
  [{ region: 'NY' }, 1],
  [{ pars: REVERSED_PARS }, 1],
  [{ name: 'Heron Point' }, 1],
])('a featured course with %j leaves %i imported', (overrides, expectedCount) => {
  const featured = buildCatalogCourse({
    name: 'Otter (North)',
    region: 'VT',
    pars: SOURCE_PARS,
    ...overrides,
  });
  expect(importCourses([[buildSourceRecord()]], [featured]).courses).toHaveLength(expectedCount);
});
