import { screen } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { advanceTime, pressButton, renderApp } from '../../test/render-app';
import { createFakeDatabase } from '../../test/stand-ins/fake-database';
import { createFakeServices } from '../../test/stand-ins/fake-services';
import { editStore } from '../../test/support/stored-data';
import { InsecureContextError } from '../core/errors/insecure-context-error';

jest.mock('expo-splash-screen');

const launchApp = (database) => renderApp('/', { ...createFakeServices(), database });

it('opens on a retry after a failed load', async () => {
  const database = createFakeDatabase();
  database.faults.failReads = true;
  await launchApp(database);
  expect(screen.getByText('Your practice could not be opened')).toBeOnTheScreen();
  database.faults.failReads = false;
  await pressButton('Try again');
  expect(screen.getByText('Pitch Monitor')).toBeOnTheScreen();
});

it.each([
  ['launch', '/', /Your settings were damaged/],
  ['recordings', '/recordings', /Your list of takes was damaged/],
  ['practice-days/2027-01', '/', /Part of your history was damaged/],
])('reports a damaged "%s" entry until dismissed', async (storeName, url, expectedMessage) => {
  const database = createFakeDatabase({ [storeName]: '[{"trunc' });
  await renderApp(url, { ...createFakeServices(), database });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText(expectedMessage)).toBeNull();
});

it('asks for an update when the stored format is newer', async () => {
  const database = createFakeDatabase();
  editStore(database, 'launch', (store) => store.setValue('formatVersion', 99));
  await launchApp(database);
  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
});

it('explains a page that is not served securely', async () => {
  const database = createFakeDatabase();
  jest.spyOn(database, 'acquireLock').mockRejectedValue(new InsecureContextError('locks'));
  await launchApp(database);
  expect(screen.getByText('This page is not secure')).toBeOnTheScreen();
});

it('reads nothing until another tab releases the lock', async () => {
  const database = createFakeDatabase();
  const read = jest.spyOn(database, 'read');
  const releaseLock = database.holdLock();
  await launchApp(database);
  expect(screen.getByText('Already open in another tab')).toBeOnTheScreen();
  expect(read).not.toHaveBeenCalled();
  releaseLock();
  await advanceTime();
  expect(screen.getByText('Pitch Monitor')).toBeOnTheScreen();
});

it.each([
  ['stays while the first read is pending', () => new Promise(() => undefined), 0],
  ['is hidden after the first read succeeds', () => Promise.resolve(null), 1],
  ['is hidden after the first read fails', () => Promise.reject(new Error('I/O error')), 1],
])('the splash screen %s', async (_, read, expectedCallCount) => {
  jest.mocked(hideSplashScreen).mockClear();
  await launchApp({ ...createFakeDatabase(), read });
  expect(hideSplashScreen).toHaveBeenCalledTimes(expectedCallCount);
});
