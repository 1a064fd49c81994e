import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import {
  advanceTime,
  chooseOptions,
  getHeading,
  pressButtons,
  renderLogger,
} from '@/test/support/render-app';

const PHASES = ['Breathe in', 'Hold', 'Breathe out', 'Hold'];

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) await advanceTime(1000);
}

function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

test('acceptance 6: 4 cycles of 16 s play, and the frustrated hole shows its reset', async () => {
  const { readRound } = await renderLogger({
    loggedHoleCount: 1,
    getOverrides: () => ({ emotion: 'frustrated' }),
  });
  await pressButtons('Previous hole', 'Let It Go');
  for (let phaseIndex = 0; phaseIndex < 16; phaseIndex++) {
    expect(getHeading(PHASES[phaseIndex % 4])).toBeOnTheScreen();
    expect(screen.getByText(`Breath ${Math.floor(phaseIndex / 4) + 1} of 4`)).toBeOnTheScreen();
    await advanceTime(4000);
  }
  await pressButtons('Done');
  expect((await readRound()).entries).toMatchObject([{ resetUsed: true }]);
  expect(screen.getByLabelText('Hole 1 · score 4 · Let It Go used')).toBeOnTheScreen();
});

test('each phase has a haptic pulse and is announced', async () => {
  const { services } = await renderLogger();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressButtons('Let It Go');
  await advanceSeconds(15);
  expect(services.triggerHaptic.mock.calls.filter(([kind]) => kind === 'pulse')).toHaveLength(4);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(PHASES);
});

test('the phase follows the clock when timers are late', async () => {
  await renderLogger();
  await pressButtons('Let It Go');
  jest.setSystemTime(Date.now() + 8000);
  await advanceTime(1000);
  expect(getHeading('Breathe out')).toBeOnTheScreen();
});

test('leaving the app pauses the exercise', async () => {
  await renderLogger();
  await pressButtons('Let It Go');
  await advanceTime(3000);
  setAppState('background');
  await advanceTime(60_000);
  setAppState('active');
  await advanceTime(1000);
  expect(getHeading('Hold')).toBeOnTheScreen();
  expect(screen.getByText('Breath 1 of 4')).toBeOnTheScreen();
});

test('the screen stays awake during the exercise only', async () => {
  await renderLogger();
  await pressButtons('Let It Go');
  expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
  await pressButtons('Skip');
  expect(screen.queryByTestId('keep-awake')).toBeNull();
});

test('Skip records the reset on a hole that is not saved yet', async () => {
  const { readRound } = await renderLogger();
  await pressButtons('Let It Go', 'Skip');
  expect((await readRound()).drafts).toMatchObject([{ holeNumber: 1, resetUsed: true }]);
});

test('the reset survives the app being killed during the exercise', async () => {
  const { restartApp } = await renderLogger();
  await pressButtons('Let It Go');
  await restartApp();
  await pressButtons('Resume');
  expect(screen.getByLabelText('Hole 1 · draft · Let It Go used')).toBeOnTheScreen();
});

test('the menu removes an accidental reset', async () => {
  const { readRound } = await renderLogger({ loggedHoleCount: 1, getOverrides: () => ({ resetUsed: true }) });
  await pressButtons('Previous hole', 'Hole menu', 'Remove Let It Go');
  expect((await readRound()).entries).toMatchObject([{ resetUsed: false }]);
});

test('removing the reset of an otherwise untouched hole leaves no draft', async () => {
  const { readRound } = await renderLogger();
  await pressButtons('Let It Go', 'Skip', 'Hole menu', 'Remove Let It Go');
  expect((await readRound()).drafts).toEqual([]);
});

describe('after a frustrated hole', () => {
  const round = { loggedHoleCount: 6, getOverrides: () => ({ emotion: 'frustrated' }) };

  test('an untouched hole records the reset on the previous hole', async () => {
    const { readRound } = await renderLogger(round);
    await pressButtons('Let It Go · Hole 6', 'Skip');
    const { entries, drafts } = await readRound();
    expect(entries.filter((entry) => entry.resetUsed)).toMatchObject([{ holeNumber: 6 }]);
    expect(drafts).toEqual([]);
  });

  test('the menu removes a reset just recorded on the previous hole', async () => {
    const { readRound } = await renderLogger(round);
    await pressButtons('Let It Go · Hole 6', 'Skip', 'Hole menu', 'Remove Let It Go · Hole 6');
    expect((await readRound()).entries[5].resetUsed).toBe(false);
  });

  test('a touched hole records the reset on itself', async () => {
    const { readRound } = await renderLogger(round);
    await chooseOptions('Commitment: 3');
    await pressButtons('Let It Go', 'Skip');
    expect((await readRound()).drafts).toMatchObject([{ holeNumber: 7, resetUsed: true }]);
  });
});
