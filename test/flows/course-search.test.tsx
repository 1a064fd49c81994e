import { screen } from '@testing-library/react-native';

import { buildCatalogCourse, buildCourse, buildRound } from '@/test/support/builders';
import { advanceTime, pressButtons, renderApp, typeText } from '@/test/support/render-app';

async function renderSearch(options) {
  const app = await renderApp(options);
  await pressButtons('Start round');
  return app;
}

const createDelayedResult = (value) => new Promise((resolve) => setTimeout(resolve, 1000, value));

const getRowNames = () =>
  screen.queryAllByLabelText(/ holes$/).map((row) => row.props.accessibilityLabel.split(' · ')[0]);

test('before typing, lists recently played courses and then the golfer’s own', async () => {
  const courses = [buildCourse(), buildCourse({ id: 'zinnia', name: 'Zinnia Park' })];
  await renderSearch({ courses, rounds: [buildRound({ courseId: 'zinnia' })] });
  expect(getRowNames()).toEqual(['Zinnia Park', 'Alder Creek']);
});

test('filters from the second character', async () => {
  await renderSearch();
  await typeText('Search courses', 'p');
  expect(getRowNames()).toEqual(['Alder Creek']);
  await typeText('Search courses', 'pi');
  expect(getRowNames()).toEqual(['Pine Valley']);
});

test('no match offers Add course with the name filled in', async () => {
  await renderSearch();
  await typeText('Search courses', 'Otter Run');
  expect(screen.getByText('No course matches “Otter Run”.')).toBeOnTheScreen();
  await pressButtons('Add course');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Otter Run');
});

test('a slow earlier result does not replace a later one', async () => {
  const { repository } = await renderSearch();
  jest
    .spyOn(repository, 'searchCourses')
    .mockReturnValueOnce(createDelayedResult(await repository.searchCourses('al')));
  await typeText('Search courses', 'al');
  await typeText('Search courses', 'pine');
  await advanceTime(1000);
  expect(getRowNames()).toEqual(['Pine Valley']);
});

test('a search made while the catalog loads says so, then completes', async () => {
  const loadRecords = () => createDelayedResult([buildCatalogCourse()]);
  await renderSearch({ services: { catalog: { version: '1', loadRecords } } });
  await typeText('Search courses', 'pine');
  expect(screen.getByText('Loading the course catalog…')).toBeOnTheScreen();
  expect(screen.queryByText(/No course matches/)).toBeNull();
  await advanceTime(1000);
  expect(getRowNames()).toEqual(['Pine Valley']);
  expect(screen.queryByText('Loading the course catalog…')).toBeNull();
});

test('opening a catalog course without playing it stores no copy', async () => {
  const { repository } = await renderSearch({ courses: [] });
  await typeText('Search courses', 'pine');
  await pressButtons(/^Pine Valley/);
  expect(screen.getByText('Camden, NJ · 18 holes · Par 72')).toBeOnTheScreen();
  expect(await repository.listCourses()).toEqual([]);
});
