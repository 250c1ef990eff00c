import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { isInTargetRange } from '../../core/exercises/target-notes';
import {
  describeWeaknesses,
  findWeakestNote,
  type NoteAssessment,
} from '../../core/history/weaknesses';
import { formatNote } from '../../core/music/note-names';
import { useSettings } from '../../live/storage/use-settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { IntonationKeyboard } from '../../widgets/intonation-keyboard';

export const WeaknessesCard = memo(function WeaknessesCard({
  notes,
}: {
  notes: NoteAssessment[];
}): ReactNode {
  const { naming } = useSettings();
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
