import { useState, type ReactNode } from 'react';

import { MAX_OUTPUT_DELAY_MS } from '../../core/model/settings';
import { OUTPUT_DELAY_STEP_MS } from '../../core/playback/output-delay';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { TapAlongSheet } from './tap-along-sheet';

export function OutputDelayCard(): ReactNode {
  const { services, storage } = useRuntime();
  const { outputDelayMs } = useSettings();
  const [phase, setPhase] = useState<'idle' | 'tapping' | 'measured' | 'failed'>('idle');

  function startTapping(): void {
    services.speaker.resume().then(
      () => setPhase('tapping'),
      () => setPhase('failed'),
    );
  }

  function saveDelay(delayMs: number, nextPhase: 'idle' | 'measured'): void {
    storage.settings.update({ outputDelayMs: delayMs });
    setPhase(nextPhase);
  }

  return (
    <Card>
      <Stepper
        label="Output delay"
        value={outputDelayMs}
        valueText={`${outputDelayMs} ms`}
        min={0}
        max={MAX_OUTPUT_DELAY_MS}
        step={OUTPUT_DELAY_STEP_MS}
        onChange={(delayMs) => saveDelay(delayMs, 'idle')}
      />
      <Text variant="caption" color="textMuted">
        Bluetooth headphones play late, often by 150 to 300 ms. This keeps tones, guide lines and
        takes in step with what you hear. Leave it at 0 for wired headphones or the loudspeaker.
      </Text>
      {phase === 'measured' && (
        <Notice severity="success" message={`The delay is now ${outputDelayMs} ms.`} />
      )}
      {phase === 'failed' && (
        <Notice severity="error" message="The clicks can't play. End any call and try again." />
      )}
      <Button label="Set by ear" variant="secondary" onPress={startTapping} />
      {phase === 'tapping' && (
        <TapAlongSheet
          onMeasure={(delayMs) => saveDelay(delayMs, 'measured')}
          onClose={() => setPhase('idle')}
        />
      )}
    </Card>
  );
}
