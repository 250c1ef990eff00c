import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { formatClockTime } from '../../core/text/quantities';
import { useRuntime } from '../../live/runtime-context';
import { Notice } from '../../ui/notice';
import { getEndMessage, getFailureMessage } from './outcome-messages';
import { SavedTakeCard, type TakePlayProps } from './saved-take-card';

function RecoveryNotice(playProps: TakePlayProps): ReactNode {
  const { recoveryStore, dismissRecovery } = useRuntime().takeLibrary;
  const { recoveredTakes } = useStore(recoveryStore);
  if (recoveredTakes.length === 0) return null;
  if (recoveredTakes.length > 1) {
    return (
      <Notice
        message={`${recoveredTakes.length} takes were recovered after the app closed unexpectedly.`}
        action={{ label: 'Show', onPress: () => router.navigate('/recordings') }}
        onDismiss={dismissRecovery}
      />
    );
  }
  const [take] = recoveredTakes;
  return (
    <SavedTakeCard
      take={take}
      title={`Take recovered · ${formatClockTime(take.durationSec)}`}
      message="The app closed before this take was saved. It is safe in Recordings."
      {...playProps}
      onDismiss={dismissRecovery}
    />
  );
}

function OutcomeNotice(playProps: TakePlayProps): ReactNode {
  const { store, dismissOutcome } = useRuntime().recorder;
  const outcome = useStore(store, (state) => state.outcome);
  if (outcome === null) return null;
  const { reason, take } = outcome;
  if (take === null) {
    const message = getFailureMessage(reason);
    return message && <Notice severity="error" message={message} onDismiss={dismissOutcome} />;
  }
  return (
    <SavedTakeCard
      take={take}
      title={`Take saved · ${formatClockTime(take.durationSec)}`}
      message={getEndMessage(reason, take) ?? 'Tap to see how you sang'}
      {...playProps}
      onDismiss={dismissOutcome}
    />
  );
}

/** Says how the last take ended and what launch recovered, until the user leaves the screen. */
export function TakeNotices(playProps: TakePlayProps): ReactNode {
  const { recorder, takeLibrary } = useRuntime();
  const isFocused = useIsFocused();
  useFocusEffect(useCallback(() => recorder.dismissOutcome, [recorder]));
  useFocusEffect(useCallback(() => takeLibrary.dismissRecovery, [takeLibrary]));
  if (!isFocused) return null;
  return (
    <>
      <RecoveryNotice {...playProps} />
      <OutcomeNotice {...playProps} />
    </>
  );
}
