import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { isInTargetRange } from '../../core/exercises/target-notes';
import { assessNotes, describeWeaknesses, findWeakestNote } from '../../core/history/weaknesses';
import { mergeNoteOffsets } from '../../core/model/note-offsets';
import { formatNote } from '../../core/music/note-names';
import { useSettings } from '../../live/storage/use-settings';
import { useSummary } from '../../live/storage/use-summary';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  scaleResultsTable,
  warmUpResultsTable,
} from '../../storage/results';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { IntonationKeyboard } from '../../widgets/intonation-keyboard';

/** Reads only the tables' total summaries, so its cost does not depend on the number of results. */
export const WeaknessesCard = memo(function WeaknessesCard(): ReactNode {
  const { naming } = useSettings();
  const offsets = [
    useSummary(longToneResultsTable),
    useSummary(pitchMatchResultsTable),
    useSummary(scaleResultsTable),
    useSummary(warmUpResultsTable),
  ].flatMap((summary) => summary?.noteOffsets ?? []);
  const notes = assessNotes(mergeNoteOffsets(offsets));
  if (notes.length === 0) return null;

  const descriptions = describeWeaknesses(notes, naming);
  const weakestNote = findWeakestNote(notes.filter(({ midi }) => isInTargetRange(midi)));
  return (
    <Card title="What to work on">
      <Text>
        {descriptions.length > 0
          ? descriptions.join(' ')
          : 'No note runs flat or sharp so far. Keep it up!'}
      </Text>
      <IntonationKeyboard notes={notes} marksOnlyErrors={descriptions.length > 0} />
      {weakestNote && (
        <Button
          label={`Practise ${formatNote(weakestNote.midi, { naming })} in Pitch Match`}
          variant="secondary"
          onPress={() => router.navigate(`/match?note=${weakestNote.midi}&start=now`)}
        />
      )}
    </Card>
  );
});
