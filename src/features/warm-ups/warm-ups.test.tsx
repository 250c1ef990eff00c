import { addSeconds } from 'date-fns/addSeconds';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { VoiceSegment } from '../../../dev/synthetic-voice';
import { advanceTime, confirmDialog, pressButton, renderApp } from '../../../test/render-app';
import { recordAnnouncements } from '../../../test/support/announcements';
import { getPianoMidis } from '../../../test/support/piano';
import { buildRange } from '../../../test/support/result-builders';
import { createRest, LOUDSPEAKER_LEAK } from '../../../test/support/run-exercise';
import { type Leak, singInRoom } from '../../../test/support/simulated-room';
import { createServicesWithData } from '../../../test/support/stored-data';
import { readFrames } from '../../live/takes/pitch-line-file';
import { practiceDaysTable } from '../../storage/practice-days';
import { rangeResultsTable, warmUpResultsTable } from '../../storage/results';

const SCHEDULER_TICK_MS = 25;

/** The saved range is A2–E4 unless `range` replaces it. */
async function openWithRange(url: string, range = {}, leak?: Leak) {
  const services = await createServicesWithData(({ getMonthlyTable }) =>
    getMonthlyTable(rangeResultsTable).putRow(buildRange('2027-01-05T10:00:00Z', range)),
  );
  services.microphone.sampleRate = 16_000;
  const { runtime, storage } = await renderApp(url, services);
  return {
    services,
    runtime,
    storage,
    async sing(...segments: VoiceSegment[]) {
      await act(() => singInRoom(services, segments, { leak }));
      await advanceTime(SCHEDULER_TICK_MS);
    },
    async loadRows(table) {
      const rows = storage.getMonthlyTable(table).loadRows('2027-01');
      await advanceTime();
      return rows;
    },
  };
}

describe('a routine', () => {
  it('starts with one tap on Home', async () => {
    await openWithRange('/');
    expect(screen.getByText('Daily routine · 10 min · fits A2–E4')).toBeVisible();
    await pressButton('Start Daily routine');
    expect(screen.getByText('Get ready to sing “oh”')).toBeVisible();
  });

  it('first asks for a comfortable note if no range is saved', async () => {
    await renderApp('/');
    await pressButton('Start Daily routine');
    await pressButton('Use this note');
    expect(screen.getByText('Get ready to sing “oh”')).toBeVisible();
  });

  it('skips to its next part', async () => {
    await openWithRange('/warm-ups/quick-routine?start=now');
    await pressButton('Skip');
    expect(screen.getByText('Descending five')).toBeVisible();
  });

  it('counts its minutes, but not those of a pause', async () => {
    const { services, loadRows } = await openWithRange('/warm-ups/quick-routine?start=now');
    const { clock } = services;
    clock.setDate(addSeconds(clock.getDate(), 45));
    await pressButton('Pause');
    clock.setDate(addSeconds(clock.getDate(), 45));
    await pressButton('Finish');
    expect(await loadRows(practiceDaysTable)).toMatchObject([{ minutes: 0.75, tools: ['warmup'] }]);
  });
});

describe('a warm-up', () => {
  it('says so if it does not fit the range', async () => {
    await openWithRange('/warm-ups/siren?start=now', { lowMidi: 55, highMidi: 64 });
    expect(screen.getByText(/Siren doesn’t fit your range: it spans 12 semitones/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('names its target in movable do', async () => {
    const { storage } = await openWithRange('/warm-ups/descending-five?start=now');
    await act(async () => storage.settings.update({ naming: 'movable-do' }));
    expect(screen.getByText('Sol')).toBeVisible();
  });

  it('pauses and says why if the piano cannot sound', async () => {
    const { services } = await openWithRange('/warm-ups/triad');
    services.speaker.setResumeError(new Error('A call is in progress'));
    await pressButton('Start');
    expect(screen.getByText(/The piano can’t sound/)).toBeVisible();
    expect(screen.getByText('Paused')).toBeVisible();
  });

  it.each([
    ['nothing during a round', 0.6, []],
    ['which way to move after a round', 4, ['A little higher']],
  ])('tells a screen reader %s', async (_description, restSec, expected) => {
    const { sing } = await openWithRange('/warm-ups/triad?start=now');
    const listAnnouncements = recordAnnouncements();
    await sing(createRest(10), { midi: 44.3, durationSec: 1.2 }, createRest(restSec));
    expect(listAnnouncements()).toEqual(expected);
  });

  async function singAnOctaveHigher() {
    const { sing } = await openWithRange('/warm-ups/triad?start=now');
    await sing(createRest(10), { midi: 57, durationSec: 1.8 });
  }

  it('tells a singer who is in another octave so at once', async () => {
    await singAnOctaveHigher();
    expect(screen.getByText('Right note, an octave higher')).toBeVisible();
  });

  it('offers Range Check after a run in another octave', async () => {
    await singAnOctaveHigher();
    await pressButton('Finish');
    await pressButton('Check my range');
    expect(screen).toHavePathname('/range');
  });

  it('saves what was sung when the singer leaves', async () => {
    const { sing, loadRows } = await openWithRange('/warm-ups/triad?start=now');
    await sing(createRest(10), { midi: 45, durationSec: 1.8 });
    await pressButton('Back');
    expect(await loadRows(warmUpResultsTable)).toMatchObject([
      { name: 'Triad', notes: [{ targetMidi: 45, isHit: true }] },
    ]);
  });
});

describe('an own pattern', () => {
  async function typePattern(text: string) {
    const app = await openWithRange('/warm-ups');
    await pressButton('New pattern');
    fireEvent.changeText(screen.getByLabelText('Notes'), text);
    return app;
  }

  it('is heard before it is saved', async () => {
    const { services } = await typePattern('1-2-b3');
    await pressButton('Hear it');
    await advanceTime(3000);
    expect(getPianoMidis(services.speaker.getPlayedSounds())).toEqual([53, 55, 56]);
  });

  it('is refused with the position of its fault, and the text is kept', async () => {
    await typePattern('1 3 x');
    await pressButton('Save');
    expect(screen.getByText(/^Note 3, “x”/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1 3 x')).toBeOnTheScreen();
  });

  it('is edited in place', async () => {
    await typePattern('1 3');
    await pressButton('Save');
    await pressButton('Edit My pattern');
    fireEvent.changeText(screen.getByLabelText('Notes'), '1 5');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^My pattern/ })).toHaveAccessibleName(
      'My pattern, 1 5',
    );
  });

  it('is deleted after a confirmation', async () => {
    await typePattern('1 3');
    await pressButton('Save');
    await pressButton('Delete My pattern');
    await confirmDialog('Delete');
    expect(screen.queryByText('My pattern')).toBeNull();
  });
});

describe('singing over a progression', () => {
  it('names the role of a held note in each chord', async () => {
    const { sing } = await openWithRange('/progressions/pop/sing');
    await pressButton('Start');
    await sing({ midi: 55, durationSec: 2 });
    expect(screen.getByText('You’re singing the fifth')).toBeVisible();
    await sing({ midi: 55, durationSec: 2 });
    expect(screen.getByText('You’re singing the root')).toBeVisible();
  });

  /** Returns once the probe note, if the output needs one, has ended. */
  async function startOnOutput(output: string, leak?: Leak) {
    const app = await openWithRange('/progressions/pop/sing', {}, leak);
    await act(async () => app.services.audioRoute.setOutput(output));
    await pressButton('Start');
    await app.sing(createRest(0.2));
    await app.sing(createRest(2));
    return app;
  }

  it.each(['loudspeaker', 'unknown'])('names no note during a leak (%s)', async (output) => {
    const { sing } = await startOnOutput(output, LOUDSPEAKER_LEAK);
    await sing({ midi: 55, durationSec: 1, rms: 0.3 });
    expect(screen.getByText('Wear headphones to see your voice')).toBeVisible();
  });

  it('gives no advice about the input level during a leak', async () => {
    const { sing } = await startOnOutput('loudspeaker');
    await sing({ midi: 55, durationSec: 2, rms: 0.005 });
    expect(screen.queryByText(/^Too quiet/)).toBeNull();
  });

  it('names the sung note if an unknown output does not leak', async () => {
    const { sing } = await startOnOutput('unknown');
    await sing({ midi: 55, durationSec: 1 });
    expect(screen.getByText('You’re singing the fifth')).toBeVisible();
  });

  it('names the sung note once headphones have ended the leak', async () => {
    const { services } = await startOnOutput('unknown', LOUDSPEAKER_LEAK);
    await pressButton('I have them on');
    await act(() => singInRoom(services, [createRest(2)]));
    await act(() => singInRoom(services, [{ midi: 55, durationSec: 1 }]));
    expect(screen.getByText('You’re singing the fifth')).toBeVisible();
  });

  it('keeps the chord that rings on after Stop out of a take', async () => {
    const { services, runtime, sing } = await startOnOutput('loudspeaker', LOUDSPEAKER_LEAK);
    await pressButton('Record');
    const { takeId } = runtime.recorder.store.getState();

    await pressButton('Stop');
    await sing(createRest(1.5), { midi: 70, durationSec: 0.5 });
    await pressButton('Stop recording');

    const frames = await readFrames(services.files, takeId, { startSec: 0, endSec: 2 });
    expect(new Set(frames.flatMap(({ pitch }) => pitch?.noteMidi ?? []))).toEqual(new Set([70]));
  });

  it('stops and asks for headphones when they are unplugged', async () => {
    const { services } = await openWithRange('/progressions/pop/sing');
    await pressButton('Start');
    await act(async () => services.audioRoute.setOutput('loudspeaker'));
    await advanceTime(1000);
    expect(screen.getByText(/Please wear headphones/)).toBeVisible();
    expect(services.speaker.getActiveSounds()).toEqual([]);
  });
});
