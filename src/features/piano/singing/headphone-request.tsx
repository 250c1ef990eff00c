import { type ReactNode, useEffect, useState } from 'react';

import { useRuntime } from '../../../live/runtime-context';
import type { AudioOutput } from '../../../ports/audio-route';
import { Notice } from '../../../ui/notice';

/** Asks for headphones unless they are known to be connected. `onDisconnect` must be stable. */
export function HeadphoneRequest({ onDisconnect }: { onDisconnect: () => void }): ReactNode {
  const { audioRoute } = useRuntime().services;
  const [output, setOutput] = useState<AudioOutput | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  useEffect(
    () => audioRoute.subscribeToOutput({ onOutput: setOutput, onDisconnect }),
    [audioRoute, onDisconnect],
  );

  if (output === null || output === 'headphones' || isDismissed) return null;
  return (
    <Notice
      severity="warning"
      message="Please wear headphones, or the piano will be mistaken for your voice."
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
