import { screen } from '@testing-library/react-native';

import { buildRound } from '@/test/support/builders';
import {
  chooseOptions,
  doubleTapButton,
  getHeading,
  getOption,
  pressButtons,
  renderApp,
  typeText,
} from '@/test/support/render-app';

async function renderNewCourse() {
  const { repository } = await renderApp({ courses: [] });
  await pressButtons('Start round', 'Add course');
  await typeText('Name', 'Otter Run');
  return {
    repository,
    readCourse: async () => repository.getCourse((await repository.listCourses())[0]?.id),
  };
}

async function renderExistingCourse(rounds = []) {
  const app = await renderApp({ rounds });
  await pressButtons('Start round', /^Alder Creek · Millbrook/, 'Edit course');
  return app;
}

describe('adding a course', () => {
  test('needs no keyboard after the name and city', async () => {
    const { readCourse } = await renderNewCourse();
    await typeText('City', ' Easton ');
    await chooseOptions('Hole 2 par: 3', 'Hole 18 par: 5');
    await pressButtons('Save course');
    const course = await readCourse();
    expect(course).toMatchObject({
      name: 'Otter Run',
      city: 'Easton',
      source: 'user',
      teeBoxes: [{ name: 'White' }],
    });
    expect(course.holes.map((hole) => hole.par).join('')).toBe('434444444444444445');
  });

  test('returns to Course search with the course in view', async () => {
    await renderApp();
    await pressButtons('Start round');
    await typeText('Search courses', 'typo');
    await pressButtons('Add course');
    await typeText('Name', 'Señor "100%" ⛳');
    await pressButtons('Save course');
    expect(getHeading('Just added')).toBeOnTheScreen();
    expect(screen.getByText('Señor "100%" ⛳')).toBeOnTheScreen();
  });

  test('shows running totals of par and yardage', async () => {
    await renderNewCourse();
    await chooseOptions('Holes: 9', 'Hole 1 par: 5');
    await typeText('Hole 1 yards', '520');
    await typeText('Hole 2 yards', '490');
    expect(screen.getByText('Par · 37')).toBeOnTheScreen();
    expect(screen.getByText('1,010 yd')).toBeOnTheScreen();
  });

  test('repeats the totals above the back nine', async () => {
    await renderNewCourse();
    await chooseOptions('Hole 18 par: 5');
    expect(screen.getAllByText('Par · 73')).toHaveLength(2);
  });

  test('each tee keeps its own yardages', async () => {
    const { readCourse } = await renderNewCourse();
    await typeText('Hole 1 yards', ' 385 ');
    await pressButtons('Add tee');
    await typeText('Tee name', 'Tips');
    await typeText('Hole 1 yards', '420');
    await pressButtons('Save course');
    const { teeBoxes } = await readCourse();
    expect(teeBoxes.map(({ name, yardages }) => [name, yardages[0]])).toEqual([
      ['White', 385],
      ['Tips', 420],
    ]);
  });

  test('removing the first tee keeps the values of the second', async () => {
    const { readCourse } = await renderNewCourse();
    await typeText('Hole 1 yards', '385');
    await pressButtons('Add tee');
    await typeText('Hole 2 yards', '420');
    await chooseOptions('White');
    await pressButtons('Remove tee', 'Remove tee and yardages');
    expect(screen.getByLabelText('Tee name')).toHaveDisplayValue('Blue');
    await pressButtons('Save course');
    expect((await readCourse()).teeBoxes).toMatchObject([
      { name: 'Blue', yardages: [null, 420, ...Array(16).fill(null)] },
    ]);
  });

  test('removing the last tee leaves no trace of it', async () => {
    const { readCourse } = await renderNewCourse();
    await pressButtons('Add tee', 'Remove tee', 'Save course');
    expect((await readCourse()).teeBoxes).toMatchObject([{ name: 'White' }]);
  });

  test('a double tap on Save course adds one course', async () => {
    const { repository } = await renderNewCourse();
    await doubleTapButton('Save course');
    expect(await repository.listCourses()).toHaveLength(1);
  });
});

describe('bad input', () => {
  test('an invalid yardage gets a message and keeps its text', async () => {
    const { repository } = await renderNewCourse();
    await typeText('Hole 3 yards', '38x');
    await pressButtons('Save course');
    expect(screen.getByText('Enter a whole number from 20 to 999')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hole 3 yards')).toHaveDisplayValue('38x');
    expect(await repository.listCourses()).toEqual([]);
  });

  test('correcting the last error removes every message', async () => {
    await renderNewCourse();
    await typeText('Hole 3 yards', '38x');
    await pressButtons('Save course');
    await typeText('Hole 3 yards', '380');
    expect(screen.queryAllByRole('alert')).toEqual([]);
  });

  test('an error on another tee selects that tee', async () => {
    await renderNewCourse();
    await typeText('Hole 3 yards', '38.5');
    await pressButtons('Add tee', 'Save course');
    expect(screen.getByLabelText('Hole 3 yards')).toHaveDisplayValue('38.5');
  });

  test('a duplicate tee name gets a message', async () => {
    await renderNewCourse();
    await pressButtons('Add tee');
    await typeText('Tee name', 'white');
    await pressButtons('Save course');
    expect(screen.getByText('Another tee has this name')).toBeOnTheScreen();
  });

  test('renaming the other tee clears a duplicate-name error', async () => {
    await renderNewCourse();
    await pressButtons('Add tee');
    await typeText('Tee name', 'White');
    await pressButtons('Save course');
    await chooseOptions('White');
    await typeText('Tee name', 'Gold');
    expect(screen.queryByLabelText(/needs attention/)).toBeNull();
  });

  test('the only tee cannot be removed', async () => {
    await renderNewCourse();
    await pressButtons('Remove tee');
    expect(screen.getByText('A course needs at least one tee')).toBeOnTheScreen();
  });

  test('leaving with changes asks first', async () => {
    await renderNewCourse();
    await pressButtons('Back', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Otter Run');
    await pressButtons('Back', 'Discard changes');
    expect(getHeading('Choose a course')).toBeOnTheScreen();
  });
});

describe('editing a course', () => {
  test('leaving without changes does not ask', async () => {
    await renderExistingCourse();
    await chooseOptions('Blue');
    await pressButtons('Back');
    expect(getHeading('Round setup')).toBeOnTheScreen();
  });

  test('Round setup shows the edit and keeps the golfer’s choices', async () => {
    await renderApp();
    await pressButtons('Start round', /^Alder Creek · Millbrook/);
    await chooseOptions('White', 'Starting hole: 10');
    await pressButtons('Edit course');
    await chooseOptions('Hole 1 par: 5');
    await pressButtons('Save course');
    expect(screen.getByText('Millbrook · 18 holes · Par 73')).toBeOnTheScreen();
    expect(getOption('Starting hole: 10')).toBeChecked();
  });

  test('editing a catalog course stores it as a copy', async () => {
    const { repository } = await renderApp({ courses: [] });
    await pressButtons('Start round');
    await typeText('Search courses', 'pine');
    await pressButtons(/^Pine Valley/, 'Edit course');
    await chooseOptions('Hole 1 par: 3');
    await pressButtons('Save course');
    const [{ id }] = await repository.listCourses();
    expect(await repository.getCourse(id)).toMatchObject({ source: 'catalog', catalogId: 'pine-valley' });
  });

  test('an unplayed course is deleted after a confirmation', async () => {
    const { repository } = await renderExistingCourse();
    await pressButtons('Delete course', 'Delete');
    expect(await repository.listCourses()).toEqual([]);
    expect(screen.getByText('Where are you playing?')).toBeOnTheScreen();
  });

  test.each([
    ['its tee', () => pressButtons('Remove tee'), /A round uses this tee/],
    ['its back nine', () => chooseOptions('Holes: 9'), /A round uses the back nine/],
    ['the course', () => pressButtons('Delete course'), /can’t be deleted while it has 1 round/],
  ])(
    'a round prevents the removal of %s, and the message says why',
    async (_name, attemptRemoval, expectedText) => {
      await renderExistingCourse([buildRound()]);
      await attemptRemoval();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
