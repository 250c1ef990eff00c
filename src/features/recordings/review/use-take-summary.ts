import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Recording } from '../../../core/model/recording';
import type { TakeSummary } from '../../../core/takes/take-summary';
import { useRuntime } from '../../../live/runtime-context';

export type SummaryState =
  | { status: 'loading' }
  | { status: 'analyzing'; progress: number }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; summary: TakeSummary };

/** Analysis runs only while the screen has focus, and resumes where it stopped. */
export function useTakeSummary({ id, fileUri }: Recording): SummaryState {
  const { takeLibrary } = useRuntime();
  const [state, setState] = useState<SummaryState>({ status: 'loading' });
  const isPending = state.status === 'loading' || state.status === 'analyzing';

  useFocusEffect(
    useCallback(() => {
      if (!isPending) return undefined;
      let isCurrent = true;
      const retry = (): void => setState({ status: 'loading' });
      const request = takeLibrary.requestSummary({ id, fileUri }, (progress) =>
        setState({ status: 'analyzing', progress }),
      );
      request.summary.then(
        (summary) => isCurrent && setState({ status: 'ready', summary }),
        () => isCurrent && setState({ status: 'failed', retry }),
      );
      return () => {
        isCurrent = false;
        request.cancel();
      };
    }, [takeLibrary, id, fileUri, isPending]),
  );

  return state;
}
