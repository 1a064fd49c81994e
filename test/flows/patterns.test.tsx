import { screen } from '@testing-library/react-native';

import { buildCourse, buildRounds } from '@/test/support/builders';
import {
  chooseOptions,
  getCard,
  getOption,
  openTab,
  pressButtons,
  renderApp,
} from '@/test/support/render-app';

const courses = [buildCourse(), buildCourse({ id: 'birch', name: 'Birch Hollow' })];
const doubleBogeys = { courseId: 'birch', getOverrides: () => ({ score: 6 }) };

async function renderPatterns(rounds) {
  await renderApp({ courses, rounds: buildRounds(rounds) });
  await openTab('Patterns');
}

test('acceptance 10: filtered to one course, the figures include only its rounds', async () => {
  await renderPatterns([doubleBogeys, {}]);
  expect(screen.getByLabelText('Par 4: 5.00, 36 holes')).toBeOnTheScreen();
  await chooseOptions('Alder Creek');
  expect(screen.getByLabelText('Par 4: 4.00, 18 holes')).toBeOnTheScreen();
});

test('the filter lists the most played course first', async () => {
  await renderPatterns([{}, doubleBogeys, doubleBogeys]);
  const labels = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
  expect(labels).toEqual(['All courses', 'Birch Hollow', 'Alder Creek']);
});

test('the filter falls back to all courses when its course loses its last round', async () => {
  await renderPatterns([{}, doubleBogeys]);
  await chooseOptions('Birch Hollow');
  await openTab('Play');
  await pressButtons(/^Birch Hollow/, 'Delete', 'Delete round');
  await openTab('Patterns');
  expect(getOption('All courses')).toBeChecked();
  expect(screen.getByLabelText('Par 4: 4.00, 18 holes')).toBeOnTheScreen();
});

test('without rounds, all seven cards say "Not enough data yet"', async () => {
  await renderPatterns([]);
  expect(screen.getAllByText('Not enough data yet')).toHaveLength(7);
});

test('committed holes that scored worse are called worse', async () => {
  await renderPatterns([
    { getOverrides: (holeNumber) => (holeNumber <= 6 ? { commitment: 5, score: 5 } : {}) },
  ]);
  expect(screen.getByText('Full commitment went with 1.0 more strokes a hole.')).toBeOnTheScreen();
});

test('a golfer under par has no hole called trouble', async () => {
  await renderPatterns(Array(2).fill({ getOverrides: () => ({ score: 3 }) }));
  expect(getCard('Trouble Holes')).toHaveTextContent(/average par or better.*−1\.0/);
});
