import { fireEvent, screen, within } from '@testing-library/react-native';

import { parseHistory } from '@/dev/report/parse-history';
import seasonHistory from '@/test/cases/season.history.json';
import { buildRounds } from '@/test/support/builders';
import {
  advanceTime,
  chooseOptions,
  getCard,
  openTab,
  pressButtons,
  renderApp,
} from '@/test/support/render-app';

const season = parseHistory(seasonHistory);

async function renderTrends(history) {
  const app = await renderApp(history);
  await openTab('Trends');
  return app;
}

const getChart = (title) => screen.getByLabelText(new RegExp(`^${title} over \\d+ rounds`));

test('acceptance 9: two completed rounds show "Play 3 rounds to see trends."', async () => {
  await renderTrends({ rounds: buildRounds([{}, {}, { status: 'in_progress' }]) });
  expect(screen.getByText('Play 3 rounds to see trends.')).toBeOnTheScreen();
  expect(screen.getByText(/^Two down, one to go/)).toBeOnTheScreen();
});

test('a season shows each card with its figures', async () => {
  await renderTrends(season);
  expect(getCard('Mental score')).toHaveTextContent(/82of 100.*▲ 6/);
  expect(getCard('Your focus')).toHaveTextContent(
    /Commit fully.*clear3\.7.*clear1\.5.*too early to tell0\.5/,
  );
  expect(getCard('Score to par')).toHaveTextContent(/\+9\.4.*▼ 1\.8/);
  expect(getCard('Routine and score')).toHaveTextContent(
    /1\.6 fewer strokes.*r = −0\.55 over 18 full rounds/,
  );
  expect(getCard('First 5 against last 5')).toHaveTextContent(/6\.4 strokes better.*87\.0.*81\.4/);
  expect(getCard('Through the round')).toHaveTextContent(/lowest in the middle six/);
});

test('the range crops the charts and changes no figure', async () => {
  await renderTrends(season);
  await chooseOptions('Rounds shown: Last 10');
  expect(screen.getByLabelText(/^Mental score over 10 rounds/)).toBeOnTheScreen();
  expect(getCard('Mental score')).toHaveTextContent(/82of 100.*▲ 6/);
});

test('three nines show the habit charts, and the scoring cards say what they need', async () => {
  await renderTrends({ rounds: buildRounds(Array(3).fill({ holeCount: 9 })) });
  expect(getChart('Commitment')).toBeOnTheScreen();
  expect(getCard('Score to par')).toHaveTextContent(/Not enough data yetNeeds 2 more full rounds/);
  expect(getCard('First 5 against last 5')).toHaveTextContent(/Needs 10 more full rounds/);
});

test('an unclear correlation shows r without a slope', async () => {
  const createOverrides = ([routineCount, bogeyCount]) => ({
    getOverrides: (holeNumber) => ({
      routineDone: holeNumber <= routineCount,
      score: holeNumber <= bogeyCount ? 5 : 4,
    }),
  });
  await renderTrends({
    rounds: buildRounds(
      [
        [2, 5],
        [4, 9],
        [6, 4],
        [8, 8],
        [10, 5],
      ].map(createOverrides),
    ),
  });
  expect(getCard('Routine and score')).toHaveTextContent(/No clear link yet.*r = −0\.07/);
});

test('a worse last five is called worse', async () => {
  await renderTrends({
    rounds: buildRounds([...Array(5).fill({}), ...Array(5).fill({ getOverrides: () => ({ score: 5 }) })]),
  });
  expect(screen.getByText('You are 18.0 strokes worse to par.')).toBeOnTheScreen();
});

test('the mental score is explained one tap away', async () => {
  await renderTrends({ rounds: buildRounds([{}, {}, {}]) });
  await pressButtons('About the mental score');
  expect(screen.getByText(/average of three things/)).toBeOnTheScreen();
});

test('selecting a round ticks, and its read-out opens it', async () => {
  const { services } = await renderTrends({ rounds: buildRounds([{}, {}, {}]) });
  services.triggerHaptic.mockClear();
  fireEvent(getChart('Mental score'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await advanceTime();
  expect(services.triggerHaptic).toHaveBeenCalledTimes(1);
  fireEvent.press(within(getCard('Mental score')).getByLabelText(/^Alder Creek, May 2/));
  await advanceTime();
  expect(screen.getByText('Alder Creek · White tees · May 2')).toBeOnTheScreen();
});

test('editing a hole updates the already mounted Trends tab', async () => {
  await renderTrends({ rounds: buildRounds([{}, {}, {}]) });
  expect(getCard('Score to par')).toHaveTextContent(/^Score to parE/);
  await pressButtons(/^Best scoring/, /^Edit hole 1 /, 'Increase score', 'Next: Done', 'Back');
  expect(getCard('Score to par')).toHaveTextContent(/^Score to par\+0\.3/);
});
