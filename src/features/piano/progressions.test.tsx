import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, confirmDialog, pressButtons, renderApp } from '../../../test/render-app';
import { recordAnnouncements } from '../../../test/support/announcements';
import { getPianoMidis } from '../../../test/support/piano';
import { activateKeys, getFingering } from '../../../test/support/piano-screen';
import { progressionsTable } from '../../storage/progressions';

async function renderSavedCopyOfPop() {
  const app = await renderApp('/progressions');
  await pressButtons(/^Pop,/, 'Duplicate', 'Save', /^Pop copy,/);
  return { ...app, table: await app.storage.loadTable(progressionsTable) };
}

describe('player', () => {
  test('shows the sounding chord and the next one', async () => {
    await renderApp('/progressions/pop');
    await pressButtons('Play');
    await advanceTime(3200);
    expect(getFingering()).toEqual(['G4, finger 1', 'B4, finger 3', 'D5, finger 5']);
    expect(screen.getByText('Next: Am')).toBeVisible();
  });

  test('plays in another key', async () => {
    const { services } = await renderApp('/progressions/pop');
    await pressButtons('Key: C major', 'E flat major', 'Play');
    expect(getPianoMidis(services.speaker.getActiveSounds())).toEqual([63, 67, 70, 39]);
  });

  test('shows the beat within the chord', async () => {
    await renderApp('/progressions/pop');
    await pressButtons('Play');
    await advanceTime(4000);
    expect(screen.getByLabelText('Beat 2 of 4')).toBeVisible();
  });

  test('remembers the key and tempo at the next visit', async () => {
    await renderApp('/progressions/pop');
    await pressButtons('Key: C major', 'E flat major', 'Increase Tempo', 'Back', /^Pop,/);
    expect(screen.getByLabelText('Key: E flat major')).toBeVisible();
    expect(screen.getByText('81 BPM')).toBeVisible();
  });

  test('leaves a saved progression unedited by a change of key', async () => {
    const { table } = await renderSavedCopyOfPop();
    const expected = table.getRows();
    await pressButtons('Key: C major', 'D minor');
    expect(table.getRows()).toEqual(expected);
  });

  test('does not restart on a change of tempo', async () => {
    const { services } = await renderApp('/progressions/pop');
    await pressButtons('Play');
    await advanceTime(1000);
    await pressButtons('Increase Tempo');
    expect(services.speaker.getPlayedSounds()).toHaveLength(4);
  });

  test('stops after one pass when Loop is off', async () => {
    const { services } = await renderApp('/progressions/pop');
    await pressButtons('Loop', 'Play');
    await advanceTime(12_200);
    expect(screen.getByLabelText('Play')).toBeVisible();
    expect(services.wakeLock.isHeld()).toBe(false);
  });

  test.each(['Stop', 'Back', 'Duplicate'])('%s silences playback', async (label) => {
    const { speaker } = (await renderApp('/progressions/pop')).services;
    await pressButtons('Play');
    await advanceTime(1000);
    expect(speaker.getActiveSounds()).toHaveLength(4);
    await pressButtons(label);
    await advanceTime(400);
    expect(speaker.getActiveSounds()).toEqual([]);
  });

  test('offers Play again after an interruption', async () => {
    const { services } = await renderApp('/progressions/pop');
    await pressButtons('Play');
    act(() => services.speaker.emitInterruption());
    expect(screen.getByLabelText('Play')).toBeVisible();
  });

  test('explains output that cannot start', async () => {
    const { services } = await renderApp('/progressions/pop');
    services.speaker.setResumeError(new Error('Session activation failed'));
    await pressButtons('Play');
    expect(screen.getByText(/The piano can’t sound/)).toBeVisible();
  });

  test('names a wrong key in practice mode', async () => {
    await renderApp('/progressions/pop');
    await pressButtons('Practise');
    activateKeys('C4', 'F4');
    expect(screen.getByText('That was F4. Try the numbered keys.')).toBeVisible();
  });

  test('explains an unknown id', async () => {
    await renderApp('/progressions/unknown');
    expect(screen.getByText('This progression isn’t here')).toBeVisible();
  });
});

describe('editor', () => {
  test.each([
    ['an empty progression', 'Mine', 'Add at least one chord first.'],
    ['a blank name', '  ', 'Type a name first.'],
    ['a name of 41 characters', 'x'.repeat(41), /up to 40 characters/],
  ])('rejects %s', async (_description, name, message) => {
    await renderApp('/progressions/new');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButtons('Save');
    expect(screen.getByText(message)).toBeVisible();
  });

  test('plays a chord as it is added', async () => {
    const { services } = await renderApp('/progressions/new');
    await pressButtons('ii, D minor');
    expect(getPianoMidis(services.speaker.getActiveSounds())).toEqual([62, 65, 69]);
  });

  test('saves a move, a removal and a change of quality in place', async () => {
    const { table } = await renderSavedCopyOfPop();
    await pressButtons(
      'Edit, duplicate or delete',
      'Edit',
      /^Move down chord 1/,
      /^Remove chord 3/,
    );
    await pressButtons(/^Change chord 1/, 'sus4', 'Close', 'Save');
    const chords = [
      { degree: 5, quality: 'sus4' },
      { degree: 1, quality: 'maj' },
      { degree: 4, quality: 'maj' },
    ];
    expect(table.getRows()).toEqual([expect.objectContaining({ builtIn: false, chords })]);
  });

  test.each([
    [/^Move down chord 1/, 'C major is now chord 2 of 4'],
    [/^Remove chord 3/, 'Removed A minor, 3 left'],
  ])('tells a screen reader the outcome of %s', async (label, expected) => {
    await renderApp('/progressions/new?sourceId=pop');
    const listAnnouncements = recordAnnouncements();
    await pressButtons(label);
    expect(listAnnouncements()).toEqual([expected]);
  });

  test('plays the unsaved progression', async () => {
    const { speaker } = (await renderApp('/progressions/new?sourceId=pop')).services;
    await pressButtons(/^Remove chord 1/, 'Play');
    expect(getPianoMidis(speaker.getActiveSounds())).toEqual([67, 71, 74, 43]);
  });

  test('stops playing when the last chord is removed', async () => {
    await renderApp('/progressions/new');
    await pressButtons('I, C major', 'Play', /^Remove chord 1/);
    expect(screen.getByLabelText('Play')).toBeDisabled();
  });

  test('a saved tempo replaces the one that the player remembered', async () => {
    await renderSavedCopyOfPop();
    await pressButtons('Increase Tempo', 'Edit, duplicate or delete', 'Edit');
    await pressButtons('Increase Tempo', 'Save');
    expect(screen.getByText('82 BPM')).toBeVisible();
  });

  test('stays open when the save fails', async () => {
    const { services } = await renderApp('/progressions/new?sourceId=pop');
    services.database.faults.failWrites = true;
    await pressButtons('Save');
    expect(screen.getByText(/isn’t saved yet/)).toBeVisible();
  });

  test('asks before discarding changes', async () => {
    await renderApp('/progressions');
    await pressButtons('New progression', 'I, C major', 'Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await confirmDialog('Discard');
    expect(screen.getByText('Build your first progression')).toBeVisible();
  });

  test('deletes only after confirmation', async () => {
    const { table } = await renderSavedCopyOfPop();
    await pressButtons('Edit, duplicate or delete', 'Delete');
    expect(table.getRows()).toHaveLength(1);
    await confirmDialog('Delete');
    expect(table.getRows()).toEqual([]);
  });
});
