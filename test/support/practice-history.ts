import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { createSeededRandom } from '../../dev/seeded-random';
import { formatDayKey, formatTimestamp } from '../../src/core/model/dates';
import { practiceDaysTable } from '../../src/storage/practice-days';
import { recordingsTable } from '../../src/storage/recordings';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
  warmUpResultsTable,
} from '../../src/storage/results';
import { openStorage } from '../../src/storage/storage';
import { createFakeDatabase } from '../stand-ins/fake-database';
import {
  buildLongTone,
  buildPitchMatch,
  buildRange,
  buildScale,
  buildWarmUp,
} from './result-builders';

const PRACTICE_DAYS_PER_YEAR = 300;

/** As many notes as a 10-minute routine has. */
const ROUTINE_NOTES = Array.from({ length: 200 }, (_, index) => ({
  targetMidi: 45 + (index % 20),
  settledCents: (index % 21) - 10,
  isHit: true,
}));

/** Returns the database entries of an improving singer: 300 takes and 3,300 results a year. */
export async function generatePracticeHistory(yearCount: number, endDate: Date) {
  const database = createFakeDatabase();
  const storage = await openStorage(database);
  const recordings = await storage.loadTable(recordingsTable);
  const getRandom = createSeededRandom(1);
  const dayCount = yearCount * PRACTICE_DAYS_PER_YEAR;

  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex++) {
    const day = subDays(
      endDate,
      Math.round(((dayCount - dayIndex) * 365) / PRACTICE_DAYS_PER_YEAR),
    );
    const getTimestamp = (minute: number) => formatTimestamp(addMinutes(day, minute - 10));
    const skill = (0.7 * dayIndex) / dayCount + 0.3 * getRandom();

    storage.getMonthlyTable(practiceDaysTable).putRow({
      date: formatDayKey(day),
      minutes: 10 + 10 * getRandom(),
      tools: ['longtone', 'range', 'match', 'scale', 'warmup'],
    });
    for (const minute of [0, 1, 2]) {
      const tone = { durationSec: 6 + 10 * skill + minute, stdCents: 16 - 12 * skill };
      storage
        .getMonthlyTable(longToneResultsTable)
        .putRow(buildLongTone(getTimestamp(minute), tone));
      storage
        .getMonthlyTable(pitchMatchResultsTable)
        .putRow(buildPitchMatch(getTimestamp(3 + minute)));
      storage.getMonthlyTable(scaleResultsTable).putRow(buildScale(getTimestamp(6 + minute)));
    }
    const range = { lowMidi: Math.round(48 - 4 * skill), highMidi: Math.round(58 + 8 * skill) };
    storage.getMonthlyTable(rangeResultsTable).putRow(buildRange(getTimestamp(9), range));
    const routine = buildWarmUp(getTimestamp(10), { name: 'Daily routine', notes: ROUTINE_NOTES });
    storage.getMonthlyTable(warmUpResultsTable).putRow(routine);
    recordings.putRow({
      id: `take-${dayIndex}`,
      name: `Take ${dayIndex}`,
      fileUri: `takes/take-${dayIndex}.wav`,
      durationSec: 60,
      createdAt: getTimestamp(9),
      sourceTool: 'recorder',
      trackId: null,
    });
  }
  storage.settings.update({ isPremium: true });
  await storage.flush();
  return database.takeSnapshot();
}
