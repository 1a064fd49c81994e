import { fireEvent, screen } from '@testing-library/react-native';

import { generateSeason } from '@/dev/demo/generate-season';
import { buildRound, buildRounds } from '@/test/support/builders';
import {
  advanceTime,
  chooseOptions,
  doubleTapButton,
  fillRequiredFields,
  getCard,
  getHeading,
  openTab,
  pressButtons,
  renderApp,
  SAVE_ERROR_TEXT,
} from '@/test/support/render-app';

const ROUND_ROW = /^Alder Creek · /;

async function renderRounds(rounds, options) {
  const app = await renderApp({ rounds, ...options });
  await openTab('Rounds');
  return app;
}

async function renderDetail(roundOverrides) {
  const app = await renderRounds([buildRound(roundOverrides)]);
  await pressButtons(ROUND_ROW);
  return { ...app, readRound: () => app.repository.getRound('round-1') };
}

async function pressSwipeAction() {
  fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);
  await advanceTime();
}

describe('the list', () => {
  test('has an empty state', async () => {
    await renderRounds([]);
    expect(screen.getByText('Your rounds will be here.')).toBeOnTheScreen();
  });

  test('is newest first, under month headings', async () => {
    await renderRounds(buildRounds([{ date: '2026-05-30' }, { date: '2026-06-02' }, { date: '2026-05-01' }]));
    const texts = screen
      .getAllByText(/ 2026$| · 18 holes/)
      .map((element) => element.props.children.split(' · ')[0]);
    expect(texts).toEqual(['June 2026', 'Tue, Jun 2', 'May 2026', 'Sat, May 30', 'Fri, May 1']);
  });

  test('marks partial and in-progress rounds', async () => {
    await renderRounds(buildRounds([{ loggedHoleCount: 12 }, { status: 'in_progress', loggedHoleCount: 3 }]));
    expect(screen.getByLabelText(/^Alder Creek · Fri, May 1 · 12 of 18 /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Alder Creek · In progress · Sat, May 2 · 3 of 18 /)).toBeOnTheScreen();
  });

  test('renders only the visible rows of 1,000 rounds', async () => {
    const { courses, rounds } = generateSeason({ roundCount: 1000, today: '2026-06-15' });
    await renderRounds(
      rounds.map((round) => ({ ...round, entries: round.entries.slice(0, 1) })),
      { courses },
    );
    const rowCount = screen.getAllByLabelText(/ · Score /).length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(30);
  });
});

describe('deleting', () => {
  test('acceptance 11: the round disappears and Trends recompute', async () => {
    await renderApp({ rounds: buildRounds([{}, {}, {}, { getOverrides: () => ({ commitment: 1 }) }]) });
    await openTab('Trends');
    expect(getCard('Commitment')).toHaveTextContent(/^Commitment3\.3/);
    await openTab('Rounds');
    await pressSwipeAction();
    await pressButtons('Delete round');
    expect(screen.queryByLabelText(/Mon, May 4/)).toBeNull();
    await openTab('Trends');
    expect(getCard('Commitment')).toHaveTextContent(/^Commitment4\.0/);
  });

  test('the screen-reader action asks a question that names the round', async () => {
    await renderRounds([buildRound()]);
    fireEvent(screen.getByLabelText(ROUND_ROW), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByText(/Alder Creek, Jun 1, and its 18 logged holes/)).toBeOnTheScreen();
  });

  test('a failed delete shows the toast and keeps the row', async () => {
    const { repository } = await renderRounds([buildRound()]);
    repository.failWrites();
    await pressSwipeAction();
    await pressButtons('Delete round');
    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText(ROUND_ROW)).toBeOnTheScreen();
  });

  test('a double tap acts once', async () => {
    const { repository } = await renderDetail();
    const deleteRound = jest.spyOn(repository, 'deleteRound');
    await pressButtons('Delete');
    await doubleTapButton('Delete round');
    expect(deleteRound).toHaveBeenCalledTimes(1);
  });

  test('from Round detail returns to the updated list', async () => {
    await renderDetail();
    await pressButtons('Delete', 'Delete round');
    expect(screen.getByText('Your rounds will be here.')).toBeOnTheScreen();
  });
});

describe('Round detail', () => {
  test('the scorecard shows the mental rows and the reset of a hole', async () => {
    await renderDetail({
      getOverrides: () => ({ routineDone: true, emotion: 'frustrated', resetUsed: true }),
    });
    const expectedLabel =
      'Edit hole 3 · par 4, score 4, 2 putts, commitment 4, routine done, Frustrated, Let It Go used';
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('offers Resume for a round in progress', async () => {
    await renderDetail({ status: 'in_progress', loggedHoleCount: 4 });
    await pressButtons('Resume');
    expect(getHeading('Hole 5')).toBeOnTheScreen();
  });

  test('editing a hole returns to the scorecard and leaves the round completed', async () => {
    const { readRound } = await renderDetail();
    await pressButtons(/^Edit hole 3 /, 'Increase score', 'Next: Done');
    expect(screen.getByLabelText('Score 73, +1')).toBeOnTheScreen();
    expect((await readRound()).status).toBe('completed');
  });

  test('the only hole of a completed round cannot be cleared', async () => {
    await renderDetail({ loggedHoleCount: 1 });
    await pressButtons(/^Edit hole 1 /, 'Hole menu', 'Clear hole');
    expect(screen.getByText('This is the only logged hole')).toBeOnTheScreen();
  });

  test('edits the date and the tee', async () => {
    await renderDetail();
    await pressButtons('Edit date, tee and length', /^Date/);
    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-05-20');
    await chooseOptions(/^Blue/);
    await pressButtons('Save changes');
    expect(screen.getByText('Alder Creek · Blue tees · May 20')).toBeOnTheScreen();
  });

  test('extends 9 holes to 18, and logs the new holes in sequence', async () => {
    await renderDetail({ holeCount: 9 });
    await pressButtons('Edit date, tee and length');
    await chooseOptions('Holes: 18');
    await pressButtons('Save changes', /^Edit hole 10 /);
    await fillRequiredFields();
    await advanceTime(800);
    expect(getHeading('Hole 11')).toBeOnTheScreen();
  });

  test('refuses to shorten a round over its logged holes', async () => {
    const { readRound } = await renderDetail({ loggedHoleCount: 12 });
    await pressButtons('Edit date, tee and length');
    await chooseOptions('Holes: 9');
    await pressButtons('Save changes');
    expect(screen.getByText('Clear holes 10–12 to shorten this round')).toBeOnTheScreen();
    expect((await readRound()).holeCount).toBe(18);
  });
});
