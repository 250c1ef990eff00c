import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import type { Recording } from '../../core/model/recording';
import type { TableState } from '../../live/storage/use-table';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/spinner';

/** Shown while the takes load, or if they cannot. */
export function TakesPlaceholder({ state }: { state: TableState<Recording> }): ReactNode {
  if (state.status !== 'failed') return <Spinner label="Loading your takes" />;
  return (
    <EmptyState
      icon={CircleAlert}
      title="Your takes couldn’t be opened"
      message="Nothing has been deleted. Try again, or restart the app."
      action={{ label: 'Try again', onPress: state.retry }}
    />
  );
}
