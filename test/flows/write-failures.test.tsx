import { screen } from '@testing-library/react-native';

import { buildRound } from '@/test/support/builders';
import { createInMemoryRepository } from '@/test/support/in-memory-repository';
import {
  advanceTime,
  chooseOptions,
  fillRequiredFields,
  getHeading,
  getOption,
  pressButtons,
  renderApp,
  renderLogger,
  SAVE_ERROR_TEXT,
  toggleSwitch,
  typeText,
} from '@/test/support/render-app';

const completed = [buildRound()];
const inProgress = [buildRound({ status: 'in_progress', loggedHoleCount: 3 })];
const COURSE_ROW = /^Alder Creek · Millbrook/;
const ROUND_ROW = /^Alder Creek · Mon/;

/** For each write method: the taps that make it, and an element that shows the input was kept. */
const WRITES = {
  saveDraft: {
    rounds: inProgress,
    async makeWrite() {
      await pressButtons('Resume', 'Increase score');
    },
    getKeptInput: () => screen.getByLabelText('Score: 5'),
  },
  saveEntry: {
    rounds: inProgress,
    async makeWrite() {
      await pressButtons('Resume');
      await fillRequiredFields();
    },
    getKeptInput: () => screen.getByRole('radio', { name: 'Expectation: Met', checked: true }),
  },
  clearHole: {
    rounds: inProgress,
    makeWrite: () => pressButtons('Resume', 'Previous hole', 'Hole menu', 'Clear hole', 'Clear'),
    getKeptInput: () => screen.getByLabelText('Hole 3 · score 4'),
  },
  correctPar: {
    rounds: inProgress,
    makeWrite: () => pressButtons('Resume', 'Hole menu', 'Correct par', 'Par 5'),
    getKeptInput: () => screen.getByText('Par 4'),
  },
  finishRound: {
    rounds: inProgress,
    makeWrite: () => pressButtons('Resume', 'Hole menu', 'Round summary', 'Finish', 'Finish round'),
    getKeptInput: () => getHeading('Round summary'),
  },
  deleteRound: {
    rounds: inProgress,
    makeWrite: () => pressButtons('Start round', 'Abandon round'),
    getKeptInput: () => screen.getByText(/through 3 of 18/),
  },
  startRound: {
    rounds: completed,
    async makeWrite() {
      await pressButtons('Start round', COURSE_ROW);
      await chooseOptions('Holes: 9');
      await pressButtons('Start');
    },
    getKeptInput: () => screen.getByRole('radio', { name: 'Holes: 9', checked: true }),
  },
  updateRound: {
    rounds: completed,
    async makeWrite() {
      await pressButtons(ROUND_ROW, 'Edit date, tee and length');
      await chooseOptions(/^Blue/);
      await pressButtons('Save changes');
    },
    getKeptInput: () => screen.getByRole('radio', { name: /^Blue/, checked: true }),
  },
  saveCourse: {
    async makeWrite() {
      await pressButtons('Start round', 'Add course');
      await typeText('Name', 'Otter Run');
      await pressButtons('Save course');
    },
    getKeptInput: () => screen.getByDisplayValue('Otter Run'),
  },
  deleteCourse: {
    makeWrite: () => pressButtons('Start round', COURSE_ROW, 'Edit course', 'Delete course', 'Delete'),
    getKeptInput: () => screen.getByDisplayValue('Alder Creek'),
  },
  saveSettings: {
    async makeWrite() {
      await pressButtons('Settings');
      await toggleSwitch('Auto-advance');
    },
    getKeptInput: () => screen.getByRole('switch', { name: 'Auto-advance', checked: false }),
  },
  deleteAllData: {
    async makeWrite() {
      await pressButtons('Settings', 'Delete all data');
      await typeText('Type DELETE to confirm', 'delete');
      await pressButtons('Delete everything');
    },
    getKeptInput: () => screen.getByDisplayValue('delete'),
  },
};

test.each(Object.keys(WRITES))(
  'a failed %s shows the toast, keeps the input, and Retry repeats it',
  async (methodName) => {
    const { rounds, makeWrite, getKeptInput } = WRITES[methodName];
    const { repository } = await renderApp({ rounds });
    repository.failWrites(methodName);
    await makeWrite();
    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
    expect(getKeptInput()).toBeOnTheScreen();

    repository.allowWrites();
    const write = jest.spyOn(repository, methodName);
    await pressButtons('Retry');
    expect(write).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(SAVE_ERROR_TEXT)).toBeNull();
  },
);

test.each(['clearCatalog', 'addCatalogCourses', 'setCatalogVersion'])(
  'a failed %s shows the toast, and Retry loads the catalog',
  async (methodName) => {
    const repository = createInMemoryRepository(() => new Date());
    repository.failWrites(methodName);
    await renderApp({ repository });
    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
    repository.allowWrites();
    await pressButtons('Retry');
    await advanceTime(300);
    expect(await repository.getCatalogVersion()).toBe('1');
  },
);

describe('a hole whose write failed', () => {
  async function renderFailedHole() {
    const app = await renderLogger();
    app.repository.failWrites();
    await fillRequiredFields();
    return app;
  }

  test('does not advance', async () => {
    await renderFailedHole();
    await advanceTime(2000);
    expect(getHeading('Hole 1')).toBeOnTheScreen();
  });

  test('keeps its form across a change of hole', async () => {
    await renderFailedHole();
    await pressButtons('Next: Hole 2', 'Hole 1 · needs attention');
    expect(getOption('Commitment: 5')).toBeChecked();
  });

  test('can be saved again after the toast has gone', async () => {
    const { repository, readRound } = await renderFailedHole();
    await advanceTime(10_000);
    repository.allowWrites();
    await pressButtons('Save again');
    expect((await readRound()).entries).toHaveLength(1);
  });

  test('removes the toast when a later tap saves it', async () => {
    const { repository } = await renderFailedHole();
    repository.allowWrites();
    await toggleSwitch('Routine completed');
    expect(screen.queryByText(SAVE_ERROR_TEXT)).toBeNull();
  });

  test('makes closing the logger ask first', async () => {
    await renderFailedHole();
    await pressButtons('Close logger');
    expect(screen.getByText('Your latest taps on hole 1 could not be saved.')).toBeOnTheScreen();
  });

  test('keeps the summary from opening without it', async () => {
    await renderFailedHole();
    await pressButtons('Hole menu', 'Round summary');
    expect(screen.queryByLabelText('Finish')).toBeNull();
  });
});

test('a pointer that cannot be read or written does not stop a round', async () => {
  const rejectCall = () => Promise.reject(new Error('storage is unavailable'));
  await renderApp({ rounds: completed, services: { roundPointer: { read: rejectCall, write: rejectCall } } });
  await pressButtons('Start round', COURSE_ROW, 'Start', 'Close logger', 'Resume');
  expect(getHeading('Hole 1')).toBeOnTheScreen();
});

test('closing the logger waits for a slow write, and stays when it fails', async () => {
  const { repository } = await renderLogger();
  jest
    .spyOn(repository, 'saveDraft')
    .mockImplementation(() => new Promise((_, reject) => setTimeout(reject, 300, new Error('disk full'))));
  await pressButtons('Increase score', 'Close logger');
  await advanceTime(300);
  expect(screen.getByLabelText('Score: 5')).toBeOnTheScreen();
});

test('cancelling a failed Delete all data removes its Retry', async () => {
  const { repository } = await renderApp();
  repository.failWrites();
  await WRITES.deleteAllData.makeWrite();
  await pressButtons('Cancel');
  expect(screen.queryByLabelText('Retry')).toBeNull();
});
