import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/app';
import { storeHistory } from '@/dev/history';

import { buildCatalogCourse, buildCourse, buildRound } from './builders';
import { createInMemoryRepository } from './in-memory-repository';

export const SAVE_ERROR_TEXT = "Couldn't save – try again";

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const getNow = () => new Date();

/** Advances the fake clock, and lets promises and renders complete. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Renders the whole app with stand-ins. `services` overrides any of them. */
export async function renderApp({
  courses = [buildCourse()],
  rounds = [],
  settings,
  catalogCourses = [buildCatalogCourse()],
  repository = createInMemoryRepository(getNow),
  pointedRoundId = null,
  services: serviceOverrides,
} = {}) {
  await storeHistory(repository, { courses, rounds });
  if (settings) await repository.saveSettings({ autoAdvance: true, haptics: true, ...settings });
  let idCount = 0;
  const services = {
    openRepository: async () => repository,
    roundPointer: {
      read: async () => pointedRoundId,
      write: async (roundId) => void (pointedRoundId = roundId),
    },
    catalog: { version: '1', loadRecords: async () => catalogCourses },
    triggerHaptic: jest.fn(async () => undefined),
    KeepAwake: () => <View testID="keep-awake" />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    getNow,
    createId: () => `id-${++idCount}`,
    appVersion: '1.2.3',
    textScale: 1,
    ...serviceOverrides,
  };

  async function launchApp() {
    render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <App services={services} />
      </SafeAreaProvider>,
    );
    await advanceTime();
    // Covers the delay before the catalog loads.
    await advanceTime(300);
  }

  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { repository, services, restartApp };
}

/** Renders the app and resumes round-1, which `roundOverrides` describes. */
export async function renderLogger(roundOverrides = {}, appOptions = {}) {
  const round = buildRound({ status: 'in_progress', loggedHoleCount: 0, ...roundOverrides });
  const app = await renderApp({ rounds: [round], ...appOptions });
  await pressButtons('Resume');
  return { ...app, readRound: () => app.repository.getRound(round.id) };
}

/** Presses each element in turn by its accessible name, which is exact text or a regular expression. */
async function pressByRole(role, names) {
  for (const name of names) {
    const elements = screen.getAllByRole(role).filter((element) => hasLabel(element, name));
    if (elements.length === 0) throw new Error(`no ${role} is named ${name}`);
    fireEvent.press(elements[0]);
    await advanceTime();
  }
}

function hasLabel({ props }, name) {
  const label = props['aria-label'] ?? props.accessibilityLabel ?? '';
  return typeof name === 'string' ? label === name : name.test(label);
}

export const pressButtons = (...names) => pressByRole('button', names);
export const chooseOptions = (...names) => pressByRole('radio', names);
export const toggleSwitch = (name) => pressByRole('switch', [name]);

/** Both taps arrive before the app renders again. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await advanceTime();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime();
  await advanceTime(50);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export const fillRequiredFields = () => chooseOptions('Commitment: 5', 'Emotion: Calm', 'Expectation: Met');

export const getHeading = (name) => screen.getByRole('heading', { name });
export const getOption = (name) => screen.getByRole('radio', { name });

/** Returns the card with this title. */
export const getCard = (title) =>
  screen.getAllByLabelText(title).find(({ props }) => props.role === 'region');
