import { screen } from '@testing-library/react-native';

import commitmentHistory from '@/test/cases/commitment-difference.history.json';
import {
  chooseOptions,
  doubleTapButton,
  getCard,
  pressButtons,
  renderLogger,
} from '@/test/support/render-app';

async function renderSummary(roundOverrides) {
  const app = await renderLogger({ loggedHoleCount: 18, ...roundOverrides });
  if (!screen.queryByText('Round summary')) await pressButtons('Hole menu', 'Round summary');
  return app;
}

describe('insight cards', () => {
  test('acceptance 7: +0.2 against +1.1 shows a 0.9-stroke difference', async () => {
    await renderSummary({ entries: commitmentHistory.rounds[0].entries });
    expect(getCard('Commitment Pays Off')).toHaveTextContent(/were 0\.9 strokes better.*\+0\.2.*\+1\.1/);
  });

  test('acceptance 8: holes 5-7 frustrated is a run of 3 from hole 5', async () => {
    await renderSummary({
      getOverrides: (holeNumber) => ([5, 6, 7].includes(holeNumber) ? { emotion: 'frustrated' } : {}),
    });
    expect(screen.getByText('Longest run: 3 holes, from hole 5.')).toBeOnTheScreen();
  });

  test.each([
    [5, /were 1\.0 strokes worse/],
    [4, /no difference/],
  ])('the sentence follows the sign when committed holes score %i', async (score, expectedText) => {
    await renderSummary({ getOverrides: (holeNumber) => (holeNumber <= 9 ? { commitment: 5, score } : {}) });
    expect(getCard('Commitment Pays Off')).toHaveTextContent(expectedText);
  });

  test('a card without enough data says what is missing', async () => {
    await renderSummary({ getOverrides: (holeNumber) => (holeNumber === 1 ? { commitment: 5 } : {}) });
    expect(getCard('Commitment Pays Off')).toHaveTextContent(
      /Not enough dataNeeds 2 more fully committed holes\./,
    );
  });

  test('no frustrated hole is good news', async () => {
    await renderSummary();
    expect(getCard('Frustration Streaks')).toHaveTextContent(/No frustrated holes/);
  });

  test('a tie of misses names every tied direction', async () => {
    await renderSummary({
      loggedHoleCount: 2,
      getOverrides: () => ({ teeShot: 'left', approachMiss: 'short' }),
    });
    expect(getCard('Miss Patterns')).toHaveTextContent(/Left and short tied, each with 50%/);
  });

  test('the Mood Map has a spoken summary', async () => {
    await renderSummary({ loggedHoleCount: 3 });
    expect(screen.getByLabelText('Mood by hole: hole 1 Calm, hole 2 Calm, hole 3 Calm.')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('completes a fully logged round without a question', async () => {
    const { readRound } = await renderSummary();
    await pressButtons('Finish');
    expect((await readRound()).status).toBe('completed');
  });

  test('a double tap acts once', async () => {
    const { repository } = await renderSummary();
    const finishRound = jest.spyOn(repository, 'finishRound');
    await doubleTapButton('Finish');
    expect(finishRound).toHaveBeenCalledTimes(1);
  });

  test('a partial round says so', async () => {
    await renderSummary({ loggedHoleCount: 12 });
    expect(screen.getByText('12 of 18 holes logged')).toBeOnTheScreen();
  });

  test('names unlogged holes and drafts, and discards the drafts on confirmation', async () => {
    const { readRound } = await renderLogger({ loggedHoleCount: 12 });
    await chooseOptions('Commitment: 3');
    await pressButtons('Hole menu', 'Round summary', 'Finish');
    expect(
      screen.getByText(/^Holes 13–18 are not logged\..* hole 13 will be discarded\.$/),
    ).toBeOnTheScreen();
    expect((await readRound()).status).toBe('in_progress');
    await pressButtons('Finish round');
    expect(await readRound()).toMatchObject({ status: 'completed', drafts: [] });
  });

  test('offers to discard a round with no logged hole', async () => {
    const { readRound } = await renderSummary({ loggedHoleCount: 0 });
    await pressButtons('Finish', 'Discard round');
    expect(await readRound()).toBeNull();
  });
});
