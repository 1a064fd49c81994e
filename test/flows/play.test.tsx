import { fireEvent, screen } from '@testing-library/react-native';

import featuredCourses from '@/catalog/featured-courses.json';
import { generateSeason } from '@/dev/demo/generate-season';
import { buildCourse, buildRound } from '@/test/support/builders';
import {
  advanceTime,
  chooseOptions,
  doubleTapButton,
  fillRequiredFields,
  getCard,
  getHeading,
  getOption,
  pressButtons,
  renderApp,
  typeText,
} from '@/test/support/render-app';

const roundInProgress = buildRound({ status: 'in_progress', loggedHoleCount: 6 });
const openAlderSetup = () => pressButtons('Start round', /^Alder Creek · Millbrook/);

describe('Play home', () => {
  test('acceptance 1: a fresh install shows the empty state and Start round, with no rounds', async () => {
    await renderApp({ courses: [] });
    expect(screen.getByText('No rounds yet – start your first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start round' })).toBeOnTheScreen();
    expect(screen.queryByText(/Resume|Last round/)).toBeNull();
  });

  test('shows the progress of the round in progress', async () => {
    await renderApp({ rounds: [roundInProgress] });
    expect(screen.getByText('White tees · through 6 of 18')).toBeOnTheScreen();
  });

  test('shows the focus of a season with a clear habit', async () => {
    await renderApp(
      generateSeason({ roundCount: 12, today: '2026-06-15', golfer: { commitmentEffect: 0.7 } }),
    );
    expect(getCard('Today’s focus')).toHaveTextContent(/Commit fully before every swing.*in your last 12\./);
  });

  test('opens the last round', async () => {
    await renderApp({ rounds: [buildRound()] });
    await pressButtons(/^Alder Creek · Mon, Jun 1/);
    expect(screen.getByText('Tap a hole to edit it.')).toBeOnTheScreen();
  });

  test('Resume opens the summary when the final hole is logged', async () => {
    await renderApp({ rounds: [buildRound({ status: 'in_progress' })] });
    await pressButtons('Resume');
    expect(getHeading('Round summary')).toBeOnTheScreen();
  });
});

describe('Round setup', () => {
  test('acceptance 2: searching "pine" and starting a catalog course shows hole 1 with its par', async () => {
    await renderApp({ courses: [], catalogCourses: featuredCourses });
    await pressButtons('Start round');
    await typeText('Search courses', 'pine');
    expect(screen.getByLabelText(/^Pinehurst No\. 2/)).toBeOnTheScreen();
    await pressButtons(/^Castle Pines Golf Club/);
    await chooseOptions('Middle');
    await pressButtons('Start');
    expect(getHeading('Hole 1')).toBeOnTheScreen();
    expect(screen.getByText('Par 5')).toBeOnTheScreen();
  });

  test('a regular round starts in 3 taps from the tee last played', async () => {
    await renderApp({ rounds: [buildRound({ teeBoxId: 'blue' })] });
    await pressButtons('Start round', /^Alder Creek · Millbrook/, 'Start');
    expect(screen.getByText('Par 4 · 400 yd')).toBeOnTheScreen();
  });

  test('requires a tee box', async () => {
    const { repository } = await renderApp();
    await openAlderSetup();
    await pressButtons('Start');
    expect(screen.getByText('Choose a tee box')).toBeOnTheScreen();
    expect(await repository.listRounds()).toEqual([]);
  });

  test('a 9-hole course offers neither 18 holes nor the 10th tee', async () => {
    await renderApp({ courses: [buildCourse({ pars: Array(9).fill(3) })] });
    await openAlderSetup();
    expect(getOption('White')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Holes|Starting hole)/)).toBeNull();
  });

  test('stores the chosen date, length and starting hole', async () => {
    const { repository } = await renderApp();
    await openAlderSetup();
    await pressButtons('Date: Today, Jun 15');
    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-06-13');
    await chooseOptions('White', 'Holes: 9', 'Starting hole: 10');
    await pressButtons('Start');
    expect(await repository.listRounds()).toMatchObject([
      { date: '2026-06-13', holeCount: 9, startHole: 10, status: 'in_progress' },
    ]);
  });

  test('offers no date after today', async () => {
    await renderApp();
    await openAlderSetup();
    await pressButtons(/^Date/);
    expect(screen.getByTestId('date-picker')).toHaveProp('maximumDate', '2026-06-15');
  });

  test('a double tap on Start starts one round', async () => {
    const { repository } = await renderApp();
    const startRound = jest.spyOn(repository, 'startRound');
    await openAlderSetup();
    await chooseOptions('White');
    await doubleTapButton('Start');
    expect(startRound).toHaveBeenCalledTimes(1);
  });
});

describe('starting a second round', () => {
  test('says how many holes abandoning deletes', async () => {
    await renderApp({ rounds: [roundInProgress] });
    await pressButtons('Start round');
    expect(screen.getByText(/Abandoning it deletes 6 logged holes/)).toBeOnTheScreen();
  });

  test('Resume round opens the hole after the last logged one', async () => {
    await renderApp({ rounds: [roundInProgress] });
    await pressButtons('Start round', 'Resume round');
    expect(getHeading('Hole 7')).toBeOnTheScreen();
  });

  test('Abandon round deletes it and continues to the search', async () => {
    const { repository } = await renderApp({ rounds: [roundInProgress] });
    await pressButtons('Start round', 'Abandon round');
    expect(await repository.listRounds()).toEqual([]);
    expect(getHeading('Choose a course')).toBeOnTheScreen();
  });

  test('Finish it first keeps the round as completed', async () => {
    const { repository } = await renderApp({ rounds: [roundInProgress] });
    await pressButtons('Start round', 'Finish it first', 'Finish round');
    expect(await repository.listRounds()).toMatchObject([{ status: 'completed' }]);
    expect(getHeading('Choose a course')).toBeOnTheScreen();
  });
});

test('acceptance 12: a round is started, logged and reviewed without a network call', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await renderApp();
  await openAlderSetup();
  await chooseOptions('White', 'Holes: 9');
  await pressButtons('Start');
  for (let holeNumber = 1; holeNumber <= 9; holeNumber++) {
    await fillRequiredFields();
    await advanceTime(800);
  }
  expect(screen.getByLabelText('Score 36, E')).toBeOnTheScreen();
  await pressButtons('Finish');
  expect(getCard('Last round')).toHaveTextContent(/9 holes/);
  expect(fetchSpy).not.toHaveBeenCalled();
});
