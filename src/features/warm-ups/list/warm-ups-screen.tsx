import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PRACTICE_TOOL_LABELS } from '../../../core/model/practice-day';
import { formatMinutes } from '../../../core/text/quantities';
import { ROUTINES } from '../../../core/warm-ups/routines';
import { WARM_UPS } from '../../../core/warm-ups/warm-ups';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { StackScreen } from '../../../widgets/stack-screen';
import { StartRoutineButton } from '../../../widgets/start-routine-button';
import { OwnPatterns } from './own-patterns';

export function WarmUpsScreen(): ReactNode {
  return (
    <StackScreen title={PRACTICE_TOOL_LABELS.warmup}>
      <Column gap="sm">
        <SectionHeader title="Routines" />
        {Object.values(ROUTINES).map((routine) => (
          <ListRow
            key={routine.id}
            title={routine.name}
            subtitle={`${formatMinutes(routine.minutes)} · hands free`}
            onPress={() => router.navigate(`/warm-ups/${routine.id}`)}
            trailing={<StartRoutineButton routine={routine} />}
          />
        ))}
      </Column>
      <Column gap="sm">
        <SectionHeader title="One at a time" />
        {WARM_UPS.map(({ id, name, purpose }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={purpose}
            onPress={() => router.navigate(`/warm-ups/${id}`)}
          />
        ))}
      </Column>
      <Column gap="sm">
        <SectionHeader title="Your patterns" />
        <OwnPatterns />
      </Column>
    </StackScreen>
  );
}
