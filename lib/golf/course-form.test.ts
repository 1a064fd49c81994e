import { buildCourse } from '@/test/support/builders';

import { getTotalYardage } from './course';
import {
  applyCourseFields,
  convertCourseToValues,
  courseFormSchema,
  createNewCourseValues,
} from './course-form';

function parseWithYardage(text, { holeIndex = 0, ...overrides } = {}) {
  const values = { ...createNewCourseValues('Otter Run', 'tee'), ...overrides };
  values.teeBoxes[0].yardages[holeIndex] = text;
  return courseFormSchema.safeParse(values);
}

const getErrorPaths = (result) => result.error.issues.map((issue) => issue.path.join('.'));

test.each([
  [' 385 ', 385],
  ['20', 20],
  ['999', 999],
  ['  ', null],
])('yardage "%s" is %s', (text, expectedYardage) => {
  expect(parseWithYardage(text).data.teeBoxes[0].yardages[0]).toBe(expectedYardage);
});

test.each(['38x', '38.5', '19', '1000', '-50', '1e2', '0x40', '3 85'])(
  'yardage "%s" gets a message',
  (text) => {
    expect(parseWithYardage(text).error.issues[0]).toMatchObject({
      path: ['teeBoxes', 0, 'yardages', 0],
      message: 'Enter a whole number from 20 to 999',
    });
  },
);

test('a hidden back nine is not validated', () => {
  expect(parseWithYardage('38x', { holeIndex: 12, holeCount: 9 }).success).toBe(true);
});

test.each(['   ', 'x'.repeat(81)])('name "%s" is rejected', (name) => {
  expect(getErrorPaths(parseWithYardage('', { name }))).toEqual(['name']);
});

test('a duplicate tee name is reported together with a yardage error', () => {
  const teeBoxes = ['White', ' WHITE'].map((name) => ({ id: name, name, yardages: Array(18).fill('') }));
  expect(getErrorPaths(parseWithYardage('38x', { teeBoxes }))).toEqual([
    'teeBoxes.0.yardages.0',
    'teeBoxes.1.name',
  ]);
});

test('an unedited form gives back the same course, handicap indexes included', () => {
  const course = buildCourse();
  course.holes[0].handicapIndex = 7;
  expect(applyCourseFields(course, courseFormSchema.parse(convertCourseToValues(course)))).toEqual(course);
});

test('a tee box with a missing yardage has no total', () => {
  expect(getTotalYardage({ yardages: [400, null, 300] })).toBeNull();
});
