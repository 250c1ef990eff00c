import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { LevelMeter } from '../../widgets/live-readout/level-meter';
import { MicrophoneGate } from '../../widgets/voice-tool/microphone-gate';
import { isAccessProblem } from '../../widgets/voice-tool/problem-messages';
import { useVoiceSession } from '../../widgets/voice-tool/use-voice-session';

const SENSITIVITY_STEP = 0.05;

function MicrophoneTest(): ReactNode {
  const session = useVoiceSession({ startsAutomatically: false });
  const { problem, isListening } = session;
  if (isAccessProblem(problem) && problem !== 'needs-permission') {
    return <MicrophoneGate problem={problem} onRequestAccess={session.startListening} />;
  }
  return (
    <>
      <Column gap="xs">
        <Text variant="caption" aria-hidden>
          Microphone level
        </Text>
        <LevelMeter />
      </Column>
      <Text variant="caption" color="textMuted">
        Sound below the mark counts as silence. Set it so that your softest singing passes the mark
        and the room does not.
      </Text>
      <Button
        variant="secondary"
        label={isListening ? 'Stop test' : 'Test microphone'}
        icon={isListening ? Square : Mic}
        onPress={isListening ? session.stopListening : session.startListening}
      />
    </>
  );
}

export function SensitivityCard(): ReactNode {
  const { settings } = useRuntime().storage;
  const { sensitivity } = useSettings();
  const valueText = `${Math.round(100 * sensitivity)}%`;
  return (
    <Card title="Input sensitivity" accessory={<Text variant="label">{valueText}</Text>}>
      <Slider
        label="Input sensitivity"
        value={sensitivity}
        valueText={valueText}
        min={0}
        max={1}
        step={SENSITIVITY_STEP}
        onChange={(value) => settings.update({ sensitivity: value })}
      />
      <MicrophoneTest />
    </Card>
  );
}
