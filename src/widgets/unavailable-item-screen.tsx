import { type Href, router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import type { TableState } from '../live/storage/use-table';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/spinner';
import { LoadFailureNotice } from './load-failure-notice';
import { StackScreen } from './stack-screen';

interface UnavailableItemScreenProps<Row> {
  /** The kind of item, capitalized, such as `Track`. */
  itemType: string;
  tableState: TableState<Row>;
  listHref: Href;
  /** Label of the button that leads to `listHref`. */
  listLabel: string;
}

/** Replaces a detail screen while its table loads, if that fails, or if it has no such row. */
export function UnavailableItemScreen<Row>(props: UnavailableItemScreenProps<Row>): ReactNode {
  const { itemType, tableState, listHref, listLabel } = props;
  const noun = itemType.toLowerCase();
  return (
    <StackScreen title={itemType} parentHref={listHref}>
      {tableState.status === 'loading' && <Spinner label={`Loading the ${noun}`} />}
      {tableState.status === 'failed' && (
        <LoadFailureNotice subject={`This ${noun}`} onRetry={tableState.retry} />
      )}
      {tableState.status === 'ready' && (
        <EmptyState
          icon={SearchX}
          title={`This ${noun} isn’t here`}
          message="It was deleted, or it is on another device."
          action={{ label: listLabel, onPress: () => router.dismissTo(listHref) }}
        />
      )}
    </StackScreen>
  );
}
