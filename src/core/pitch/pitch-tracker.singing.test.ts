import { listDisplayedNotes, trackVoice } from '../../../test/support/track-pitch';

const ROOM = { noiseRms: 0.004 };
const FORTISSIMO_RMS = 0.35;
const PIANISSIMO_RMS = 0.013;
const HUMMED = [1, 0.2, 0.05];
const vibrato = { rateHz: 5.5, widthCents: 70 };

const createRest = (durationSec: number) => ({ midi: null, durationSec });

describe.each([
  ['silence', [createRest(2)]],
  ['a loud low note', [{ midi: 43, rms: FORTISSIMO_RMS, durationSec: 1.85 }, createRest(0.15)]],
  ['a loud high note', [{ midi: 79, rms: FORTISSIMO_RMS, durationSec: 1.85 }, createRest(0.15)]],
  ['a loud note with no rest', [{ midi: 62, rms: FORTISSIMO_RMS, durationSec: 2 }]],
])('after %s', (_, earlierSegments) => {
  const listNotesOfNext = (note: { midi: number }, room = ROOM) =>
    listDisplayedNotes(
      trackVoice([...earlierSegments, { ...note, durationSec: 1 }], room),
      2.3,
      2.95,
    );

  test.each([38, 48, 60, 86])('detects MIDI %i sung pianissimo with vibrato', (midi) => {
    const note = { midi, rms: PIANISSIMO_RMS, vibrato };

    expect(listNotesOfNext(note)).toEqual([midi]);
  });

  test.each([40, 57])('detects MIDI %i hummed pianissimo', (midi) => {
    const note = { midi, rms: PIANISSIMO_RMS, timbre: HUMMED };

    expect(listNotesOfNext(note)).toEqual([midi]);
  });

  test.each([48, 72])(
    'detects MIDI %i sung softly in broadband noise like that of breath',
    (midi) => {
      const note = { midi, rms: 0.02 };

      expect(listNotesOfNext(note, { noiseRms: 0.012 })).toEqual([midi]);
    },
  );
});

test.each([38, 60, 86])('follows MIDI %i through a diminuendo to the silence gate', (midi) => {
  const frames = trackVoice([{ midi, rms: 0.1, endRms: 0.01, durationSec: 3 }], ROOM);

  expect(listDisplayedNotes(frames, 0.05, 2.97)).toEqual([midi]);
});

describe.each([40, 57, 74])('from MIDI %i', (tonicMidi) => {
  test('draws every note of a run at 12 notes a second', () => {
    const midis = [0, 2, 4, 5, 7, 9, 11, 12, 11, 9, 7, 5].map((step) => tonicMidi + step);

    const frames = trackVoice(
      midis.map((midi) => ({ midi, durationSec: 0.08 })),
      ROOM,
    );

    const drawnMidis = midis.map((_, index) => frames[8 * index + 4].pitch?.midi);
    expect(drawnMidis).toEqual(midis.map((midi) => expect.closeTo(midi, 0.5)));
  });

  test('names every note of a staccato arpeggio', () => {
    const midis = [0, 4, 7, 12, 7, 4, 0].map((step) => tonicMidi + step);

    const frames = trackVoice(
      midis.flatMap((midi) => [{ midi, durationSec: 0.08 }, createRest(0.12)]),
      ROOM,
    );

    expect(listDisplayedNotes(frames, 0.03)).toEqual(midis.flatMap((midi) => [midi, null]));
  });
});

test.each([
  [40, 76],
  [88, 52],
])('follows a one-second siren from MIDI %i to %i', (midi, endMidi) => {
  const frames = trackVoice([{ midi, endMidi, timbre: [1, 0.6, 0.4], durationSec: 1 }], ROOM).slice(
    3,
    -3,
  );

  expect(frames.map(({ pitch }) => pitch?.midi)).toEqual(
    frames.map(({ timeSec }) => expect.closeTo(midi + (endMidi - midi) * timeSec, 0.3)),
  );
});
