import { buildSync } from 'esbuild';

import { SPEAKER_CONTRACT } from '../contracts/speaker-contract';
import { expect, test } from './fixtures';
import type * as Measurements from './offline-audio/measurements';

declare const measurements: typeof Measurements;

const { outputFiles } = buildSync({
  entryPoints: [require.resolve('./offline-audio/measurements')],
  bundle: true,
  globalName: 'measurements',
  loader: { '.mp3': 'binary' },
  write: false,
});

test.beforeEach(({ page }) => page.addScriptTag({ content: outputFiles[0].text }));

test('the speaker meets its contract in the browser', async ({ page }) => {
  for (const [caseIndex, { title, expected }] of SPEAKER_CONTRACT.entries()) {
    const output = await page.evaluate((index) => measurements.runContractCase(index), caseIndex);
    expect.soft(output, title).toMatchObject(expected);
  }
});

for (const rateHz of [44_100, 48_000]) {
  for (const a4Hz of [440, 442]) {
    test(`every key is within 3 cents at A4 = ${a4Hz} in a ${rateHz} Hz context`, async ({
      page,
    }) => {
      const errors = await page.evaluate((tuning) => measurements.measureTuning(tuning), {
        a4Hz,
        rateHz,
      });
      expect(errors.filter(({ cents }) => !(Math.abs(cents) < 3))).toEqual([]);
    });
  }
}

test('the densest arrangement leaves the limiter almost idle', async ({ page }) => {
  const levels = await page.evaluate(() => measurements.measureArrangementLevels([]));
  expect(levels.peak).toBeGreaterThan(0.3);
  expect(levels.limitedRatio).toBeLessThan(0.0001);
});

test('ten fingers over the densest arrangement do not clip', async ({ page }) => {
  const levels = await page.evaluate(() =>
    measurements.measureArrangementLevels([60, 62, 64, 65, 67, 72, 74, 76, 77, 79]),
  );
  expect(levels.peak).toBeLessThan(1);
  expect(levels.limitedRatio).toBeLessThan(0.01);
});

test('700 rendered beats at 140 BPM with 200 ms stalls end at 300 s within 1 ms', async ({
  page,
}) => {
  const onsetsSec = await page.evaluate(() => measurements.measureStalledOnsetsSec(300.25));
  const errorsSec = onsetsSec.map((timeSec, beat) => timeSec - onsetsSec[0] - (beat * 60) / 140);
  expect(onsetsSec).toHaveLength(701);
  expect(Math.max(...errorsSec.map(Math.abs))).toBeLessThan(0.001);
});
