import {
  describeLongTone,
  describePitchMatch,
  describeRange,
  describeScale,
  describeWarmUp,
  type ResultDescription,
} from '../../core/history/result-descriptions';
import type { PracticeTool } from '../../core/model/practice-day';
import type { NoteNaming } from '../../core/music/note-names';
import type { Query } from '../../live/storage/use-query';
import type { MonthlyTableDefinition } from '../../storage/monthly-table';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
  warmUpResultsTable,
} from '../../storage/results';

/** A result of any exercise, as History lists it. */
export interface ResultEntry {
  id: string;
  date: string;
  tool: PracticeTool;
  describeResult: (naming: NoteNaming) => ResultDescription;
  deleteResult: () => void;
}

interface ResultKind {
  tool: PracticeTool;
  createQuery: (monthKey: string) => Query<ResultEntry[]>;
}

function defineResultKind<Row extends { id: string; date: string }, Summary>(
  tool: PracticeTool,
  definition: MonthlyTableDefinition<Row, Summary>,
  describeRow: (row: Row, naming: NoteNaming) => ResultDescription,
): ResultKind {
  return {
    tool,
    createQuery: (monthKey) => async (storage, watchTable) => {
      const table = watchTable(storage.getMonthlyTable(definition));
      return (await table.loadRows(monthKey)).map((row) => ({
        id: `${tool}/${row.id}`,
        date: row.date,
        tool,
        describeResult: (naming) => describeRow(row, naming),
        deleteResult: () => table.deleteRow(row),
      }));
    },
  };
}

export const RESULT_KINDS = [
  defineResultKind('longtone', longToneResultsTable, describeLongTone),
  defineResultKind('range', rangeResultsTable, describeRange),
  defineResultKind('match', pitchMatchResultsTable, describePitchMatch),
  defineResultKind('scale', scaleResultsTable, describeScale),
  defineResultKind('warmup', warmUpResultsTable, describeWarmUp),
];
