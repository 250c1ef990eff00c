import { router, useLocalSearchParams } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';

import { ROUTINES } from '../../../core/warm-ups/routines';
import { createOwnWarmUp, WARM_UPS } from '../../../core/warm-ups/warm-ups';
import { useTable } from '../../../live/storage/use-table';
import { ownPatternsTable } from '../../../storage/warm-ups';
import { EmptyState } from '../../../ui/empty-state';
import { Spinner } from '../../../ui/spinner';
import { ComfortableNoteScreen } from '../../../widgets/comfortable-note-screen';
import { LoadFailureNotice } from '../../../widgets/load-failure-notice';
import { StackScreen } from '../../../widgets/stack-screen';
import { useSingingRange } from '../../../widgets/use-singing-range';
import { RunScreen } from './run-screen';

/** Finds the routine or warm-up that the address names, and the range to sing it in. */
export function WarmUpScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const range = useSingingRange();
  const patterns = useTable(ownPatternsTable);
  const ownWarmUps = patterns.status === 'ready' ? patterns.rows.map(createOwnWarmUp) : [];
  const program = [...Object.values(ROUTINES), ...WARM_UPS, ...ownWarmUps].find(
    (candidate) => candidate.id === id,
  );

  if (program && range) return <RunScreen key={id} program={program} range={range} />;
  if (program) return <ComfortableNoteScreen title={program.name} parentHref="/warm-ups" />;
  return (
    <StackScreen title="Warm-up" parentHref="/warm-ups">
      {patterns.status === 'loading' && <Spinner label="Loading the pattern" />}
      {patterns.status === 'failed' && (
        <LoadFailureNotice subject="This pattern" onRetry={patterns.retry} />
      )}
      {patterns.status === 'ready' && (
        <EmptyState
          icon={ListMusic}
          title="This warm-up isn’t here"
          message="It may have been deleted."
          action={{ label: 'See all warm-ups', onPress: () => router.dismissTo('/warm-ups') }}
        />
      )}
    </StackScreen>
  );
}
