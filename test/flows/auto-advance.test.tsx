import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseOptions,
  doubleTapButton,
  fillRequiredFields,
  getHeading,
  pressButtons,
  renderLogger,
  toggleSwitch,
} from '@/test/support/render-app';

test('acceptance 3: hole 2 appears 0.8 s after hole 1 is saved', async () => {
  await renderLogger();
  await fillRequiredFields();
  await advanceTime(790);
  expect(getHeading('Hole 1')).toBeOnTheScreen();
  await advanceTime(10);
  expect(getHeading('Hole 2')).toBeOnTheScreen();
});

test('acceptance 4: with auto-advance off, the logger stays until the next arrow is tapped', async () => {
  await renderLogger();
  await pressButtons('Close logger', 'Settings');
  await toggleSwitch('Auto-advance');
  await pressButtons('Back', 'Resume');
  await fillRequiredFields();
  await advanceTime(5000);
  expect(getHeading('Hole 1')).toBeOnTheScreen();
  await pressButtons('Next: Hole 2');
  expect(getHeading('Hole 2')).toBeOnTheScreen();
});

test('a tap on Next that just misses the advance does not skip a hole', async () => {
  await renderLogger();
  await fillRequiredFields();
  await advanceTime(820);
  await pressButtons('Next: Hole 3');
  expect(getHeading('Hole 2')).toBeOnTheScreen();
});

test('a further tap restarts the delay', async () => {
  await renderLogger();
  await fillRequiredFields();
  await advanceTime(600);
  await toggleSwitch('Routine completed');
  await advanceTime(600);
  expect(getHeading('Hole 1')).toBeOnTheScreen();
  await advanceTime(200);
  expect(getHeading('Hole 2')).toBeOnTheScreen();
});

test.each([
  ['an invalid edit', ['Increase putts', 'Increase putts'], 'Hole 1'],
  ['changing hole', [/^Hole 7 /], 'Hole 7'],
])('%s cancels it', async (_name, buttonNames, expectedHeading) => {
  await renderLogger();
  await fillRequiredFields();
  await pressButtons(...buttonNames);
  await advanceTime(2000);
  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

test('the menu acts on the hole that it was opened on', async () => {
  const { readRound } = await renderLogger();
  await fillRequiredFields();
  await pressButtons('Hole menu');
  await advanceTime(2000);
  await pressButtons('Correct par', 'Par 5');
  expect((await readRound()).entries).toMatchObject([{ holeNumber: 1, par: 5 }]);
});

test('Let It Go suspends it, and returning restarts it', async () => {
  await renderLogger();
  await fillRequiredFields();
  await pressButtons('Let It Go');
  await advanceTime(3000);
  await pressButtons('Skip');
  expect(getHeading('Hole 1')).toBeOnTheScreen();
  await advanceTime(800);
  expect(getHeading('Hole 2')).toBeOnTheScreen();
});

test('correcting a hole that was logged on arrival does not advance', async () => {
  await renderLogger({ loggedHoleCount: 1 });
  await pressButtons('Previous hole');
  await chooseOptions('Commitment: 2');
  await advanceTime(2000);
  expect(getHeading('Hole 1')).toBeOnTheScreen();
});

test('from the 10th tee, hole 18 leads to hole 1', async () => {
  await renderLogger({ startHole: 10, loggedHoleCount: 8 });
  await fillRequiredFields();
  await advanceTime(800);
  expect(getHeading('Hole 1')).toBeOnTheScreen();
});

test('from the 10th tee, the summary follows hole 9 and recaps it', async () => {
  await renderLogger({ startHole: 10, loggedHoleCount: 17 });
  await fillRequiredFields();
  await advanceTime(800);
  expect(getHeading('Round summary')).toBeOnTheScreen();
  expect(screen.getByText('Hole 9: par, 2 putts, no routine')).toBeOnTheScreen();
});

test('returning from the summary does not advance again', async () => {
  await renderLogger({ loggedHoleCount: 17 });
  await fillRequiredFields();
  await advanceTime(800);
  await pressButtons('Edit hole 18');
  await advanceTime(2000);
  expect(getHeading('Hole 18')).toBeOnTheScreen();
});

test('a double tap on the summary’s Edit stays in the logger', async () => {
  await renderLogger({ loggedHoleCount: 17 });
  await fillRequiredFields();
  await advanceTime(800);
  await doubleTapButton('Edit hole 18');
  expect(getHeading('Hole 18')).toBeOnTheScreen();
});

describe('the recap', () => {
  beforeEach(async () => {
    await renderLogger();
    await fillRequiredFields();
    await advanceTime(800);
  });

  test('states the defaults for a few seconds', async () => {
    expect(screen.getByText('Hole 1: par, 2 putts, no routine')).toBeOnTheScreen();
    await advanceTime(6000);
    expect(screen.queryByText(/^Hole 1: /)).toBeNull();
  });

  test('does not return after a stroke error is corrected', async () => {
    await advanceTime(6000);
    await pressButtons('Increase putts', 'Increase putts', 'Decrease putts');
    expect(screen.queryByText(/^Hole 1: /)).toBeNull();
  });

  test('Edit returns to the recapped hole', async () => {
    await pressButtons('Edit hole 1');
    expect(getHeading('Hole 1')).toBeOnTheScreen();
  });
});
