import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, confirmDialog, pressButton, renderApp } from '../../../test/render-app';
import { createFakePremiumGate } from '../../../test/stand-ins/fake-premium-gate';
import {
  buildLongTone,
  buildPitchMatch,
  buildRange,
  buildScale,
  buildWarmUp,
} from '../../../test/support/result-builders';
import { createServicesWithData } from '../../../test/support/stored-data';
import { practiceDaysTable } from '../../storage/practice-days';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
  warmUpResultsTable,
} from '../../storage/results';

// The fake clock starts on Friday 8 January 2027.
function createServicesWithHistory() {
  return createServicesWithData(({ getMonthlyTable }) => {
    const days = getMonthlyTable(practiceDaysTable);
    days.putRow({ date: '2026-12-30', minutes: 7, tools: ['longtone'] });
    days.putRow({ date: '2027-01-04', minutes: 50, tools: ['piano', 'monitor'] });
    days.putRow({ date: '2027-01-07', minutes: 20, tools: ['longtone'] });
    const tones = getMonthlyTable(longToneResultsTable);
    tones.putRow(buildLongTone('2026-12-30T09:00:00Z', { durationSec: 9, stdCents: 11 }));
    tones.putRow(buildLongTone('2027-01-07T23:30:00-08:00', { durationSec: 14.2 }));
    getMonthlyTable(rangeResultsTable).putRow(buildRange('2027-01-05T10:00:00Z'));
    getMonthlyTable(pitchMatchResultsTable).putRow(buildPitchMatch('2027-01-05T10:05:00Z'));
    getMonthlyTable(scaleResultsTable).putRow(buildScale('2027-01-02T10:00:00Z'));
  });
}

async function renderHistory({ owned = false } = {}) {
  const services = await createServicesWithHistory();
  await renderApp('/history', {
    ...services,
    createPremiumGate: () => createFakePremiumGate({ owned }),
  });
  await advanceTime();
}

function listResults() {
  return screen
    .queryAllByLabelText(/^Delete .*:/)
    .map(({ props }) => props.accessibilityLabel.replace('Delete ', ''));
}

const getChartText = (name: RegExp) => screen.getByLabelText(name).props['aria-valuetext'];

describe('calendar', () => {
  it("totals the month's practice", async () => {
    await renderHistory();
    expect(screen.getByText('2 days · 1 h 10 min')).toBeOnTheScreen();
  });

  it('goes back month by month', async () => {
    await renderHistory();
    await pressButton('Previous month');
    expect(screen.getByLabelText('Wednesday 30 December, 7 min · 1 result')).toBeOnTheScreen();
    expect(listResults()).toEqual(['A3 · 9.0 s, 30 Dec 2026, 09:00']);
  });

  it("shows a day's tools", async () => {
    await renderHistory();
    await pressButton('Monday 4 January, 50 min');
    expect(screen.getByText('Pitch Monitor, Piano')).toBeOnTheScreen();
  });

  it('loads a month again after a failure', async () => {
    const { services } = await renderApp('/history', await createServicesWithHistory());
    services.database.faults.failReads = true;
    await pressButton('Previous month');
    services.database.faults.failReads = false;
    await pressButton('Try again');
    expect(screen.getByText('1 day · 7 min')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('lists them newest first, at the local time when they were sung', async () => {
    await renderHistory();
    expect(listResults()).toEqual([
      'A3 · 14.2 s, Yesterday, 23:30',
      'G3 · matched, 5 Jan, 10:05',
      'A2–E4 · baritone, 5 Jan, 10:00',
      'G major · 8 of 8, 2 Jan, 10:00',
    ]);
  });

  it('filters them by exercise', async () => {
    await renderHistory();
    await pressButton('Range Check');
    expect(listResults()).toEqual(['A2–E4 · baritone, 5 Jan, 10:00']);
  });

  it('lists ten until more are requested', async () => {
    const services = await createServicesWithData(({ getMonthlyTable }) => {
      for (let minute = 10; minute < 22; minute++) {
        getMonthlyTable(scaleResultsTable).putRow(buildScale(`2027-01-02T10:${minute}:00Z`));
      }
    });
    await renderApp('/history', services);
    expect(listResults()).toHaveLength(10);
    await pressButton('Show more');
    expect(listResults()).toHaveLength(12);
  });

  it('corrects the longest tone when it is deleted', async () => {
    await renderHistory();
    await pressButton(/^Delete A3 · 14.2 s/);
    await confirmDialog('Delete');
    expect(screen.queryByText(/14\.2 s/)).toBeNull();
    expect(screen.getByText('9.0 s')).toBeOnTheScreen();
  });

  it('keeps a result when the delete is canceled', async () => {
    await renderHistory();
    await pressButton(/^Delete A3 · 14.2 s/);
    await pressButton('Cancel');
    expect(listResults()).toHaveLength(4);
  });
});

describe('charts', () => {
  it('leads a free user from the locked preview to Premium', async () => {
    await renderHistory();
    expect(screen.queryByLabelText(/Longest tone each/)).toBeNull();
    await pressButton('Unlock with Premium');
    expect(screen).toHavePathname('/premium');
  });

  it('shows a Premium user the range', async () => {
    await renderHistory({ owned: true });
    expect(getChartText(/Latest range each day/)).toBe('A2–E4, 5 Jan 2027');
  });

  it('lets a screen reader step through the points', async () => {
    await renderHistory({ owned: true });
    fireEvent(screen.getByLabelText(/Longest tone each day/), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(getChartText(/Longest tone/)).toBe('9.0 s, 30 Dec 2026');
  });

  it('switches from duration to stability', async () => {
    await renderHistory({ owned: true });
    await pressButton('Stability');
    expect(getChartText(/^Average stability/)).toBe('±6 cents, 7 Jan 2027');
  });
});

describe('What to work on', () => {
  /** Stores one warm-up with six attempts at each note of `centsByMidi`. */
  async function renderWithWarmUp(centsByMidi: Record<number, number>) {
    const notes = Object.entries(centsByMidi).flatMap(([midi, settledCents]) =>
      Array(6).fill({ targetMidi: Number(midi), settledCents, isHit: false }),
    );
    const services = await createServicesWithData(({ getMonthlyTable }) =>
      getMonthlyTable(warmUpResultsTable).putRow(buildWarmUp('2027-01-05T10:00:00Z', { notes })),
    );
    await renderApp('/history', services);
    await advanceTime();
  }

  it('is absent until there is enough evidence', async () => {
    await renderHistory();
    expect(screen.queryByText('What to work on')).toBeNull();
  });

  it('tells an accurate singer of no weakness', async () => {
    await renderWithWarmUp({ 60: 4, 62: -6 });
    expect(screen.getByText(/^No note runs flat or sharp/)).toBeVisible();
  });

  it('names the flat notes, and starts the weakest in Pitch Match', async () => {
    await renderWithWarmUp({ 60: 0, 62: 0, 64: -35, 65: -25 });
    expect(screen.getByText('Above D4 you tend to sing about 30 cents flat.')).toBeVisible();
    await pressButton('Practise E4 in Pitch Match');
    expect(screen).toHavePathnameWithParams('/match?note=64&start=now');
    expect(screen.getByText('Listen…')).toBeVisible();
  });

  it('drops the evidence of a deleted result', async () => {
    await renderWithWarmUp({ 64: -35 });
    await pressButton(/^Delete Triad/);
    await confirmDialog('Delete');
    expect(screen.queryByText('What to work on')).toBeNull();
  });
});
