import type { VoiceSegment } from '../../../dev/synthetic-voice';
import { trackVoice } from '../../../test/support/track-pitch';
import { findSungNotes } from './sung-notes';

const singNotes = (segments: VoiceSegment[]) => findSungNotes(trackVoice(segments));

test('finds the start, end and center of each note of a legato phrase', () => {
  const midis = [60, 62, 63, 70];

  const notes = singNotes(midis.map((midi) => ({ midi, durationSec: 0.5 })));

  expect(notes).toEqual(
    midis.map((midi, index) => ({
      startSec: expect.closeTo(0.5 * index, 1),
      endSec: expect.closeTo(0.5 * (index + 1), 1),
      centerMidi: expect.closeTo(midi, 2),
    })),
  );
});

test('a note with wide vibrato is one note at its center', () => {
  const notes = singNotes([{ midi: 69.2, durationSec: 2, vibrato: { rateHz: 5, widthCents: 90 } }]);

  expect(notes).toMatchObject([{ centerMidi: expect.closeTo(69.2, 1) }]);
});

test('a rest separates two notes of the same pitch', () => {
  const note = { midi: 57, durationSec: 0.4 };

  expect(singNotes([note, { midi: null, durationSec: 0.15 }, note])).toHaveLength(2);
});

test('a fast slide contains no notes', () => {
  expect(singNotes([{ midi: 55, endMidi: 67, durationSec: 0.5 }])).toEqual([]);
});
