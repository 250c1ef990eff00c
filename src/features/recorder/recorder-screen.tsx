import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import List from 'lucide-react-native/icons/list';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SplitLayout } from '../../ui/split-layout';
import { LivePitchGraph } from '../../widgets/live-pitch-graph';
import { LevelMeter } from '../../widgets/live-readout/level-meter';
import { TakeNotices } from '../../widgets/recorder/take-notices';
import { useRecordToggle } from '../../widgets/recorder/use-record-toggle';
import { useVoiceSession } from '../../widgets/voice-tool/use-voice-session';
import { VoiceToolScreen } from '../../widgets/voice-tool/voice-tool-screen';
import { RecorderClock } from './recorder-clock';

export function RecorderScreen(): ReactNode {
  const session = useVoiceSession();
  const { isRecording, toggleRecording } = useRecordToggle({ sourceTool: 'recorder' });

  function startRecording(): void {
    session.startListening();
    toggleRecording();
  }

  return (
    <VoiceToolScreen
      session={session}
      tool="recorder"
      title="Recorder"
      actions={
        <IconButton
          label="Recordings"
          icon={List}
          onPress={() => router.dismissTo('/recordings')}
        />
      }
      footer={
        isRecording ? (
          <Button
            label="Stop recording"
            icon={Square}
            variant="secondary"
            onPress={toggleRecording}
          />
        ) : (
          <Button label="Record" icon={CircleDot} variant="danger" onPress={startRecording} />
        )
      }
    >
      {!isRecording && <TakeNotices onPlay={session.stopListening} />}
      <SplitLayout
        summary={
          <>
            <RecorderClock />
            <LevelMeter />
          </>
        }
      >
        <LivePitchGraph />
      </SplitLayout>
    </VoiceToolScreen>
  );
}
