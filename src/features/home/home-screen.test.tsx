import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import {
  buildLongTone,
  buildPitchMatch,
  buildRange,
  buildScale,
} from '../../../test/support/result-builders';
import { createServicesWithData } from '../../../test/support/stored-data';
import { practiceDaysTable } from '../../storage/practice-days';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
} from '../../storage/results';

// The fake clock starts on Friday 8 January 2027.
function createServicesWithPractice() {
  return createServicesWithData((storage) => {
    for (const date of ['2027-01-03', '2027-01-04', '2027-01-08']) {
      storage.getMonthlyTable(practiceDaysTable).putRow({ date, minutes: 14, tools: ['scale'] });
    }
  });
}

it("shows today's minutes and this week's practice days", async () => {
  await renderApp('/', await createServicesWithPractice());
  expect(screen.getByText('14 min today')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week you practised on Monday, Friday')).toBeOnTheScreen();
});

it('starts a new day at midnight', async () => {
  const services = await createServicesWithPractice();
  services.clock.setDate(new Date(2027, 0, 8, 23, 50));
  await renderApp('/', services);
  await advanceTime(600_000);
  expect(screen.getByText('0 min today')).toBeOnTheScreen();
});

it('starts a new day on return from the background', async () => {
  const { services } = await renderApp('/', await createServicesWithPractice());
  services.clock.setDate(new Date(2027, 0, 11, 8));
  act(() => services.appLifecycle.setState('foreground'));
  await advanceTime();
  expect(screen.getByLabelText('No practice yet this week')).toBeOnTheScreen();
});

it("shows each exercise's result on its tile", async () => {
  const [older, newer] = ['2025-05-01T10:00:00Z', '2026-12-01T10:00:00Z'];
  const services = await createServicesWithData(({ getMonthlyTable }) => {
    getMonthlyTable(longToneResultsTable).putRow(buildLongTone(older, { durationSec: 14.2 }));
    getMonthlyTable(longToneResultsTable).putRow(buildLongTone(newer));
    getMonthlyTable(rangeResultsTable).putRow(buildRange(newer));
    getMonthlyTable(pitchMatchResultsTable).putRow(buildPitchMatch(older, { success: false }));
    getMonthlyTable(pitchMatchResultsTable).putRow(buildPitchMatch(newer));
    getMonthlyTable(scaleResultsTable).putRow(buildScale(newer, { notesHit: 7 }));
  });
  await renderApp('/', services);
  for (const name of [
    'Long Tone, Best 14.2 s',
    'Range Check, A2–E4 · baritone',
    'Pitch Match, 1 of last 2',
    'Scale, G major · 7 of 8',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('shows a failed save until a retry succeeds', async () => {
  const { services, storage } = await renderApp('/');
  services.database.faults.failWrites = true;
  act(() => storage.settings.update({ a4Hz: 442 }));
  await advanceTime();
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  services.database.faults.failWrites = false;
  await pressButton('Try now');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});
