import { screen } from '@testing-library/react-native';

import { buildRounds } from '@/test/support/builders';
import {
  advanceTime,
  openTab,
  pressButtons,
  renderApp,
  renderLogger,
  toggleSwitch,
  typeText,
} from '@/test/support/render-app';

test.each(['Play', 'Rounds', 'Trends', 'Patterns'])('opens from the header of %s', async (tabName) => {
  await renderApp();
  await openTab(tabName);
  await pressButtons('Settings');
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test('ends with the version and the attribution', async () => {
  await renderApp();
  await pressButtons('Settings');
  expect(screen.getByText('Fairmind 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText(/^Contains data from OpenGolfAPI \(opengolfapi\.org\)/)).toBeOnTheScreen();
});

test('a setting survives a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButtons('Settings');
  await toggleSwitch('Haptics');
  await restartApp();
  await pressButtons('Settings');
  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('haptics off silences taps, tabs and breathing pulses', async () => {
  const { services } = await renderLogger({}, { settings: { haptics: false } });
  await pressButtons('Let It Go');
  await advanceTime(4000);
  await pressButtons('Skip', 'Close logger');
  await openTab('Rounds');
  expect(services.triggerHaptic).not.toHaveBeenCalled();
});

describe('Delete all data', () => {
  async function renderConfirmation() {
    const app = await renderApp({
      rounds: buildRounds([{}, { status: 'in_progress' }]),
      settings: { autoAdvance: false },
    });
    await pressButtons('Settings', 'Delete all data');
    return app;
  }

  test('names what is lost', async () => {
    await renderConfirmation();
    expect(screen.getByText(/^This removes 2 rounds and 1 course for good/)).toBeOnTheScreen();
  });

  test('is disabled until the word is typed', async () => {
    await renderConfirmation();
    await typeText('Type DELETE to confirm', 'delet');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('removes the rounds, the pointer and the settings, in any letter case', async () => {
    const { services } = await renderConfirmation();
    await typeText('Type DELETE to confirm', 'Delete');
    await pressButtons('Delete everything');
    expect(screen.getByText('No rounds yet – start your first.')).toBeOnTheScreen();
    expect(await services.roundPointer.read()).toBeNull();
    await pressButtons('Settings');
    expect(screen.getByRole('switch', { name: 'Auto-advance' })).toBeChecked();
  });
});
