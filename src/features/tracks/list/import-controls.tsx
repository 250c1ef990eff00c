import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Track } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import type { ImportResult } from '../../../live/tracks/import-track';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Notice } from '../../../ui/notice';
import { ProgressBar } from '../../../ui/progress-bar';
import { IMPORT_FAILURE_MESSAGES } from './import-messages';

interface ImportControlsProps {
  tracks: readonly Track[];
  onOpenTrack: (trackId: string) => void;
}

export function ImportControls({ tracks, onOpenTrack }: ImportControlsProps): ReactNode {
  const { trackLibrary } = useRuntime();
  const { isPicking, progress } = useStore(trackLibrary.importStore);
  const [result, setResult] = useState<ImportResult | null>(null);
  const dismissResult = (): void => setResult(null);
  useFocusEffect(useCallback(() => trackLibrary.cancelImport, [trackLibrary]));

  async function addTrack(): Promise<void> {
    dismissResult();
    const newResult = await trackLibrary.importTrack();
    if (newResult.status === 'imported') onOpenTrack(newResult.trackId);
    // A canceled import can end after the next one, whose result must stay.
    else if (newResult.status !== 'canceled') setResult(newResult);
  }

  if (progress !== null) {
    return (
      <Card
        title="Adding your track…"
        accessory={<Button label="Cancel" variant="text" onPress={trackLibrary.cancelImport} />}
      >
        <ProgressBar label="Adding your track" fraction={progress} />
      </Card>
    );
  }

  const duplicate =
    result?.status === 'duplicate' && tracks.find(({ id }) => id === result.trackId);
  return (
    <>
      {duplicate && (
        <Notice
          message={`You already have this track, as “${duplicate.displayName}”.`}
          action={{ label: 'Open', onPress: () => onOpenTrack(duplicate.id) }}
          onDismiss={dismissResult}
        />
      )}
      {result?.status === 'failed' && (
        <Notice
          severity="error"
          message={IMPORT_FAILURE_MESSAGES[result.failure]}
          onDismiss={dismissResult}
        />
      )}
      <Button label="Add a track" icon={Plus} isBusy={isPicking} onPress={() => void addTrack()} />
    </>
  );
}
