import { act, fireEvent, screen } from 'expo-router/testing-library';

import { synthesizeVoice } from '../../../dev/synthetic-voice';
import { advanceTime, confirmDialog, pressButton, renderApp } from '../../../test/render-app';
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { killProcess, launchTakeHarness } from '../../../test/support/take-harness';
import { getPitchLinePath } from '../../core/takes/take-paths';
import { recordingsTable } from '../../storage/recordings';

const MELODY = [
  { midi: 57, durationSec: 2 },
  { midi: 51.7, durationSec: 1 },
];

/** Launches the app with one stored take, `id-1`, named Étude. */
async function renderWithTake(url: string, changeServices = (_services) => {}) {
  const harness = await launchTakeHarness();
  const take = await harness.recordTake(MELODY);
  (await harness.loadTakeTable()).updateRow(take.id, { name: 'Étude' });
  await harness.storage.flush();
  const services = { ...createFakeServices(), ...killProcess(harness.services) };
  changeServices(services);
  const app = await renderApp(url, services);
  await advanceTime();
  return { ...app, take };
}

async function startTakeInMonitor() {
  const app = await renderApp('/monitor');
  await pressButton('Record');
  act(() => app.services.microphone.pushSamples(synthesizeVoice(MELODY, { sampleRate: 44_100 })));
  return app;
}

describe('recording in a voice tool', () => {
  test('shows the elapsed and the remaining time', async () => {
    await startTakeInMonitor();

    expect(screen.getByText('Recording 0:03')).toBeOnTheScreen();
    expect(screen.getByText('5:57 left')).toBeOnTheScreen();
  });

  test('playing the take at once closes the microphone', async () => {
    const { services } = await startTakeInMonitor();
    await pressButton('Stop recording');

    await pressButton(/^Play /);

    expect(services.playerFactory.getActivePlayers()).toHaveLength(1);
    expect(services.microphone.isOpen()).toBe(false);
  });

  test('leaving the tool saves the take and says so', async () => {
    const { services } = await startTakeInMonitor();

    await pressButton('Back');

    expect(screen.getByText('Take saved · 0:03')).toBeOnTheScreen();
    expect(services.microphone.isOpen()).toBe(false);
  });
});

test('the Recorder offers no recovered take to play during a new one', async () => {
  const harness = await launchTakeHarness();
  await harness.startTake();
  harness.singSegments(MELODY);
  await renderApp('/record', { ...createFakeServices(), ...killProcess(harness.services) });
  await screen.findByRole('button', { name: /^Play / });

  await pressButton('Record');

  expect(screen.queryByRole('button', { name: /^Play / })).toBeNull();
});

describe('the list', () => {
  async function chooseAction(label: string) {
    await pressButton('More for Étude');
    await pressButton(label);
  }

  test('acceptance check 8: Export opens Premium for a free user', async () => {
    const { services } = await renderWithTake('/recordings');

    await chooseAction('Export');

    expect(screen).toHavePathname('/premium');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('acceptance check 8: Export shares the audio file for a Premium user', async () => {
    const { services, storage, take } = await renderWithTake('/recordings');
    act(() => storage.settings.update({ isPremium: true }));

    await chooseAction('Export');

    expect(services.sharing.sharedFiles).toEqual([
      { url: expect.stringContaining(take.fileUri), fileName: 'Étude.wav', mimeType: 'audio/wav' },
    ]);
  });

  test('a damaged row is rebuilt from its file', async () => {
    await renderWithTake('/recordings', ({ database: { entries } }) => {
      entries.set('recordings', entries.get('recordings').replace('durationSec', 'damaged'));
    });

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: /^More for 8 Jan 2027/ })).toBeOnTheScreen();
  });

  test('a take that lost both its row and its marker is listed again', async () => {
    await renderWithTake('/recordings', ({ database }) => database.entries.delete('recordings'));

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: /^More for 8 Jan 2027/ })).toBeOnTheScreen();
  });

  test('a failed export is reported', async () => {
    const { services, storage } = await renderWithTake('/recordings');
    act(() => storage.settings.update({ isPremium: true }));
    services.sharing.failNextShare();

    await chooseAction('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be exported/);
  });

  test.each([
    ['  ', /Type a name/],
    ['x'.repeat(61), /up to 60 characters/],
  ])('the name "%s" is refused with a message', async (name, message) => {
    await renderWithTake('/recordings');
    await chooseAction('Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('takes that failed to load are listed on retry', async () => {
    const { services } = await renderWithTake('/recordings', ({ database }) => {
      const readEntry = database.read;
      jest.spyOn(database, 'read').mockImplementation(async (name) => {
        if (name === recordingsTable.name) throw new Error('Simulated failure to read');
        return readEntry(name);
      });
    });
    expect(screen.getByText(/^Your takes could not be opened/)).toBeOnTheScreen();

    jest.mocked(services.database.read).mockRestore();
    await pressButton('Try again');

    expect(screen.getByText('Étude')).toBeOnTheScreen();
  });

  test('deleting a take that is playing stops it', async () => {
    const { services } = await renderWithTake('/recordings');
    await pressButton('Play Étude');

    await chooseAction('Delete');
    await confirmDialog('Delete');

    expect(screen.getByText('No takes yet — tap record')).toBeOnTheScreen();
    expect(services.playerFactory.getActivePlayers()).toEqual([]);
  });
});

describe('review', () => {
  test('a tap on a flat note plays it with a lead-in', async () => {
    const { services } = await renderWithTake('/recordings/id-1');

    await pressButton(/^E3 was flat/);

    expect(services.playerFactory.getActivePlayers()[0].getPositionSec()).toBeCloseTo(1.3, 1);
  });

  test('a pitch line that did not fit in storage is computed on retry', async () => {
    const { services } = await renderWithTake('/recordings/id-1', ({ files }) => {
      files.disk.delete(getPitchLinePath('id-1'));
      files.disk.setFreeBytes(0);
    });

    services.files.disk.setFreeBytes(1e9);
    await pressButton('Try again');

    expect(screen.getByText('E3–A3')).toBeOnTheScreen();
  });

  test('an unknown take leads back to the list', async () => {
    await renderApp('/recordings/unknown');

    await pressButton('Show recordings');

    expect(screen).toHavePathname('/recordings');
  });
});
