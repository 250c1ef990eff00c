import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useTable } from '../../../live/storage/use-table';
import { ownPatternsTable } from '../../../storage/warm-ups';
import { Button } from '../../../ui/button';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { LoadFailureNotice } from '../../../widgets/load-failure-notice';
import { OwnPatternRow } from './own-pattern-row';
import { PatternDialog } from './pattern-dialog';

export function OwnPatterns(): ReactNode {
  const patterns = useTable(ownPatternsTable);
  const [isAdding, setIsAdding] = useState(false);
  if (patterns.status === 'loading') return <Spinner label="Loading your patterns" />;
  if (patterns.status === 'failed') {
    return <LoadFailureNotice subject="Your patterns" onRetry={patterns.retry} />;
  }

  const { rows, table } = patterns;
  return (
    <>
      {rows.length === 0 && (
        <Text color="textMuted">Has your teacher given you an exercise? Type it in.</Text>
      )}
      {rows.map((pattern) => (
        <OwnPatternRow key={pattern.id} pattern={pattern} table={table} />
      ))}
      <Button
        label="New pattern"
        icon={Plus}
        variant="secondary"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <PatternDialog onSave={table.putRow} onClose={() => setIsAdding(false)} />}
    </>
  );
}
