import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/lib/data/sqlite/prepare-database';
import { createInMemoryRepository } from '@/test/support/in-memory-repository';
import { openTab, pressButtons, renderApp } from '@/test/support/render-app';

const createPendingPromise = () => new Promise(() => undefined);

test('a database that cannot be opened gets the error screen, and Try again opens it', async () => {
  const openRepository = jest
    .fn(async () => createInMemoryRepository(() => new Date()))
    .mockRejectedValueOnce(new Error('file is not a database'));
  await renderApp({ services: { openRepository } });
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
  await pressButtons('Try again');
  expect(screen.getByText('No rounds yet – start your first.')).toBeOnTheScreen();
});

test('a newer database asks for an update', async () => {
  await renderApp({ services: { openRepository: () => Promise.reject(new NewerDatabaseError('format 2')) } });
  expect(screen.getByText('Fairmind needs an update.')).toBeOnTheScreen();
});

describe('errors after startup', () => {
  // React reports each error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => console.error.mockRestore());

  test('a failed read gets the error screen, and Try again recovers', async () => {
    const { repository } = await renderApp();
    jest.spyOn(repository, 'listRounds').mockRejectedValueOnce(new Error('disk I/O error'));
    await openTab('Trends');
    expect(screen.getByText('Details: disk I/O error')).toBeOnTheScreen();
    await pressButtons('Try again');
    expect(screen.getByLabelText('Start round')).toBeOnTheScreen();
  });

  test('a render error gets the error screen', async () => {
    function DatePicker() {
      throw new Error('render failed');
    }
    await renderApp({ services: { DatePicker } });
    await pressButtons('Start round', /^Alder Creek/, /^Date/);
    expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
  });
});

test('Play shows while the catalog is still loading', async () => {
  await renderApp({ services: { catalog: { version: '1', loadRecords: createPendingPromise } } });
  expect(screen.getByLabelText('Start round')).toBeOnTheScreen();
});

test('no empty state shows before the data arrives', async () => {
  const repository = {
    ...createInMemoryRepository(() => new Date()),
    listRecentRounds: createPendingPromise,
  };
  await renderApp({ repository });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(/No rounds yet/)).toBeNull();
});
