import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCourse, buildEntry } from '@/test/support/builders';
import {
  chooseOptions,
  fillRequiredFields,
  getHeading,
  getOption,
  openTab,
  pressButtons,
  renderLogger,
  toggleSwitch,
} from '@/test/support/render-app';

describe('saving a hole', () => {
  test('a two-putt par takes 3 taps', async () => {
    const { readRound } = await renderLogger();
    await fillRequiredFields();
    expect((await readRound()).entries).toEqual([buildEntry({ commitment: 5 })]);
  });

  test('a two-putt par with every field takes 6 taps', async () => {
    const { readRound } = await renderLogger();
    await chooseOptions('Tee shot: Fairway', 'Approach: Green');
    await toggleSwitch('Routine completed');
    await fillRequiredFields();
    expect((await readRound()).entries).toEqual([
      buildEntry({ commitment: 5, teeShot: 'fairway', approachMiss: 'green', routineDone: true }),
    ]);
  });

  test('a later change is saved too', async () => {
    const { readRound } = await renderLogger();
    await fillRequiredFields();
    await pressButtons('Increase score');
    expect((await readRound()).entries).toMatchObject([{ score: 5 }]);
  });

  test('the mental fields are not carried to the next hole', async () => {
    await renderLogger();
    await fillRequiredFields();
    await pressButtons('Next: Hole 2');
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });

  test('tapping the selected tee shot clears it', async () => {
    await renderLogger();
    await chooseOptions('Tee shot: Left', 'Tee shot: Left');
    expect(getOption('Tee shot: Left')).not.toBeChecked();
  });

  test('a par 3 has no tee shot', async () => {
    await renderLogger({}, { courses: [buildCourse({ pars: Array(18).fill(3) })] });
    expect(screen.queryByLabelText('Tee shot: Fairway')).toBeNull();
  });

  test('the header shows the running score to par', async () => {
    await renderLogger({ loggedHoleCount: 3, getOverrides: () => ({ score: 5 }) });
    expect(screen.getByLabelText('+3 through 3')).toBeOnTheScreen();
  });

  test('every tap triggers a haptic', async () => {
    const { services } = await renderLogger();
    services.triggerHaptic.mockClear();
    await fillRequiredFields();
    expect(services.triggerHaptic).toHaveBeenCalledTimes(3);
  });

  test('a haptic that fails does not block the tap', async () => {
    const { readRound } = await renderLogger(
      {},
      { services: { triggerHaptic: () => Promise.reject(new Error('no motor')) } },
    );
    await fillRequiredFields();
    expect((await readRound()).entries).toHaveLength(1);
  });
});

describe('an impossible hole', () => {
  test('acceptance 5: score 4 with 4 putts is not saved', async () => {
    const { readRound } = await renderLogger();
    await pressButtons('Increase putts', 'Increase putts');
    await fillRequiredFields();
    expect(screen.getByText('Putts exceed strokes')).toBeOnTheScreen();
    expect((await readRound()).entries).toEqual([]);
  });

  test('putts and penalties that reach the score get their message', async () => {
    await renderLogger();
    await pressButtons('Increase penalties', 'Increase penalties');
    expect(screen.getByText('Putts and penalties exceed strokes')).toBeOnTheScreen();
  });

  test('an invalid edit is kept as a draft over the saved entry', async () => {
    const { readRound } = await renderLogger({ loggedHoleCount: 1, getOverrides: () => ({ putts: 3 }) });
    await pressButtons('Previous hole', 'Increase putts', 'Next: Hole 2');
    expect(await readRound()).toMatchObject({ entries: [{ putts: 3 }], drafts: [{ putts: 4 }] });
    expect(screen.getByLabelText('Hole 1 · needs attention')).toBeOnTheScreen();
  });

  test('Discard edit restores the saved entry', async () => {
    const { readRound } = await renderLogger({ loggedHoleCount: 1, getOverrides: () => ({ putts: 3 }) });
    await pressButtons('Previous hole', 'Increase putts', 'Discard edit');
    expect(screen.getByLabelText('Putts: 3')).toBeOnTheScreen();
    expect((await readRound()).drafts).toEqual([]);
  });
});

describe('drafts', () => {
  test('the hole strip marks a draft', async () => {
    await renderLogger();
    await chooseOptions('Commitment: 3');
    await pressButtons('Next: Hole 2');
    expect(screen.getByLabelText('Hole 1 · draft')).toBeOnTheScreen();
  });

  test('Resume after a restart opens the last edited draft with every tap', async () => {
    const { restartApp } = await renderLogger();
    await pressButtons(/^Hole 5 /, 'Increase score', /^Hole 3 /, 'Increase putts');
    await chooseOptions('Emotion: Neutral');
    await restartApp();
    await pressButtons('Resume');
    expect(getHeading('Hole 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Putts: 3')).toBeOnTheScreen();
    expect(getOption('Emotion: Neutral')).toBeChecked();
  });
});

describe('the menu', () => {
  test('Correct par changes the entry and the course', async () => {
    const { readRound } = await renderLogger({ loggedHoleCount: 1 });
    await pressButtons('Previous hole', 'Hole menu', 'Correct par', 'Par 5');
    const round = await readRound();
    expect(round.entries).toMatchObject([{ par: 5, score: 4, putts: 2 }]);
    expect(round.course.holes[0].par).toBe(5);
  });

  test('the score of an untouched hole follows its corrected par', async () => {
    await renderLogger();
    await pressButtons('Hole menu', 'Correct par', 'Par 3');
    expect(screen.getByLabelText('Score: 3')).toBeOnTheScreen();
  });

  test('Clear hole removes the entry after a confirmation', async () => {
    const { readRound } = await renderLogger({ loggedHoleCount: 1 });
    await pressButtons('Previous hole', 'Hole menu', 'Clear hole');
    expect((await readRound()).entries).toHaveLength(1);
    await pressButtons('Clear');
    expect((await readRound()).entries).toEqual([]);
    expect(screen.getByLabelText('Hole 1 · not logged')).toBeOnTheScreen();
  });
});

test('closing the logger keeps the round in progress', async () => {
  await renderLogger({ loggedHoleCount: 2 });
  await pressButtons('Close logger');
  expect(screen.getByText(/through 2 of 18/)).toBeOnTheScreen();
});

test('logging a hole reads no round history, with Trends mounted', async () => {
  const { repository } = await renderLogger();
  await pressButtons('Close logger');
  await openTab('Trends');
  await openTab('Play');
  await pressButtons('Resume');
  const listRounds = jest.spyOn(repository, 'listRounds');
  await fillRequiredFields();
  expect(listRounds).not.toHaveBeenCalled();
});

test('a screen reader hears each stepped value and the stroke error', async () => {
  await renderLogger();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressButtons('Increase putts', 'Increase putts');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Putts: 3',
    'Putts: 4',
    'Putts exceed strokes',
  ]);
});
