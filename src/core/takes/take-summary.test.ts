import { trackVoice } from '../../../test/support/track-pitch';
import { createLevelOverview } from './level-overview';
import { createTakeSummarizer, decodeSummary, encodeSummary } from './take-summary';

function summarizeVoice(segments: Parameters<typeof trackVoice>[0]) {
  const summarizer = createTakeSummarizer();
  trackVoice(segments).forEach(summarizer.pushFrame);
  return summarizer.finishSummary();
}

/** Each note lasts 0.4 s and is followed by a rest of 0.2 s. */
function summarizeNotes(midis: number[]) {
  return summarizeVoice(
    midis.flatMap((midi) => [
      { midi, durationSec: 0.4 },
      { midi: null, durationSec: 0.2 },
    ]),
  );
}

test('reports the range, the share in tune and the mean offset', () => {
  expect(summarizeNotes([45, 51.7, 57, 62]).singing).toMatchObject({
    lowMidi: 45,
    highMidi: 62,
    inTuneFraction: expect.closeTo(0.75, 1),
    meanCents: expect.closeTo(-7.5, 0),
  });
});

test('a centered vibrato counts as in tune', () => {
  const vibrato = { rateHz: 5.5, widthCents: 70 };

  const { singing } = summarizeVoice([{ midi: 60, durationSec: 4, vibrato }]);

  expect(singing?.inTuneFraction).toBeGreaterThan(0.85);
  expect(singing?.tendencies).toEqual([]);
});

test('lists the most often missed note first', () => {
  expect(summarizeNotes([60.4, 51.8, 51.7, 52]).singing?.tendencies).toMatchObject([
    { noteMidi: 52, direction: 'flat', missCount: 2, meanCents: expect.closeTo(-25, 0) },
    { noteMidi: 60, direction: 'sharp', missCount: 1 },
  ]);
});

test('a note that is usually in tune is not a tendency', () => {
  expect(summarizeNotes([52, 51.7, 52]).singing?.tendencies).toEqual([]);
});

test('a note that is as often flat as sharp is not a tendency', () => {
  expect(summarizeNotes([51.7, 52.3]).singing?.tendencies).toEqual([]);
});

test('the example of a tendency is its longest occurrence', () => {
  const { singing } = summarizeVoice([
    { midi: 51.7, durationSec: 0.3 },
    { midi: null, durationSec: 0.3 },
    { midi: 51.7, durationSec: 0.6 },
  ]);

  expect(singing?.tendencies[0].example).toEqual({
    startSec: expect.closeTo(0.6, 1),
    endSec: expect.closeTo(1.2, 1),
  });
});

test('silence has no singing summary', () => {
  expect(summarizeVoice([{ midi: null, durationSec: 1 }]).singing).toBeNull();
});

test('a summary survives a round trip', () => {
  const summary = summarizeNotes([51.7]);

  expect(decodeSummary(encodeSummary(summary))).toEqual(summary);
});

test('a truncated summary decodes as null', () => {
  expect(decodeSummary(encodeSummary(summarizeNotes([52])).subarray(0, -1))).toBeNull();
});

test('the overview of a long take stays small and keeps a short peak in position', () => {
  const overview = createLevelOverview();
  for (let index = 0; index < 180_000; index++) overview.pushLevel(index === 135_000 ? 0.5 : 0);

  const peaks = overview.getPeaks();

  expect(peaks.length).toBeLessThanOrEqual(800);
  expect(peaks.indexOf(5000) / peaks.length).toBeCloseTo(0.75, 2);
});
