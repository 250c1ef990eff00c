import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeDatabase } from '../../test/stand-ins/fake-database';
import { editStore } from '../../test/support/stored-data';
import { InsecureContextError } from '../core/errors/insecure-context-error';
import { StorageGate } from './storage-gate';

async function renderGate(database) {
  render(<StorageGate database={database}>{() => <Text>Opened</Text>}</StorageGate>);
  await act(async () => {});
}

it('opens on a retry after a failed load', async () => {
  const database = createFakeDatabase();
  database.faults.failReads = true;
  await renderGate(database);
  expect(screen.getByText('Your practice could not be opened')).toBeOnTheScreen();
  database.faults.failReads = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await act(async () => {});
  expect(screen.getByText('Opened')).toBeOnTheScreen();
});

it('asks for an update when the stored format is newer', async () => {
  const database = createFakeDatabase();
  editStore(database, 'launch', (store) => store.setValue('formatVersion', 99));
  await renderGate(database);
  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
});

it('explains a page that is not served securely', async () => {
  const database = createFakeDatabase();
  jest.spyOn(database, 'acquireLock').mockRejectedValue(new InsecureContextError('locks'));
  await renderGate(database);
  expect(screen.getByText('This page is not secure')).toBeOnTheScreen();
});

it('reads nothing until another tab releases the lock', async () => {
  const database = createFakeDatabase();
  const read = jest.spyOn(database, 'read');
  const releaseLock = database.holdLock();
  await renderGate(database);
  expect(screen.getByText('Already open in another tab')).toBeOnTheScreen();
  expect(read).not.toHaveBeenCalled();
  await act(async () => releaseLock());
  expect(screen.getByText('Opened')).toBeOnTheScreen();
});
