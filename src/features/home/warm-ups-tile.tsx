import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatNoteRange } from '../../core/history/result-descriptions';
import { PRACTICE_TOOL_LABELS } from '../../core/model/practice-day';
import { formatMinutes } from '../../core/text/quantities';
import { ROUTINES } from '../../core/warm-ups/routines';
import { useDocument } from '../../live/storage/use-document';
import { useSettings } from '../../live/storage/use-settings';
import { warmUpSetupDocument } from '../../storage/warm-ups';
import { ListRow } from '../../ui/list-row';
import { useWindowLayout } from '../../ui/use-window-layout';
import { useSavedRange } from '../../widgets/exercise/use-saved-range';
import { StartRoutineButton } from '../../widgets/start-routine-button';

export function WarmUpsTile(): ReactNode {
  const { naming } = useSettings();
  const { isLarge } = useWindowLayout();
  const range = useSavedRange();
  const [{ routineId }] = useDocument(warmUpSetupDocument);
  const routine = ROUTINES[routineId];
  const rangeText = range ? ` · fits ${formatNoteRange(range, naming)}` : '';
  return (
    <ListRow
      title={PRACTICE_TOOL_LABELS.warmup}
      subtitle={`${routine.name} · ${formatMinutes(routine.minutes)}${rangeText}`}
      onPress={() => router.navigate('/warm-ups')}
      trailing={<StartRoutineButton routine={routine} />}
      isLarge={isLarge}
      style={{ flexGrow: 1 }}
    />
  );
}
