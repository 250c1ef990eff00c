import { useMemo } from 'react';

import { assessNotes, type NoteAssessment } from '../../core/history/weaknesses';
import { mergeNoteOffsets } from '../../core/model/note-offsets';
import { useSummary } from '../../live/storage/use-summary';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  scaleResultsTable,
  warmUpResultsTable,
} from '../../storage/results';

/** Reads only the tables' total summaries, so its cost does not depend on the number of results. */
export function useAssessedNotes(): NoteAssessment[] {
  const longTones = useSummary(longToneResultsTable);
  const pitchMatches = useSummary(pitchMatchResultsTable);
  const scales = useSummary(scaleResultsTable);
  const warmUps = useSummary(warmUpResultsTable);
  return useMemo(() => {
    const summaries = [longTones, pitchMatches, scales, warmUps];
    return assessNotes(
      mergeNoteOffsets(summaries.flatMap((summary) => summary?.noteOffsets ?? [])),
    );
  }, [longTones, pitchMatches, scales, warmUps]);
}
