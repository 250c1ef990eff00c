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
} from '../../src/storage/results';
import { openStorage } from '../../src/storage/storage';
import { createFakeDatabase } from '../stand-ins/fake-database';
import { buildLongTone, buildPitchMatch, buildRange, buildScale } from './result-builders';

const PRACTICE_DAYS_PER_YEAR = 300;

/** Returns the database entries of an improving singer: 300 takes and 3,000 results a year. */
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
      tools: ['longtone', 'range', 'match', 'scale'],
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
