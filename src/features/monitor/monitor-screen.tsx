import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../live/runtime-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SplitLayout } from '../../ui/split-layout';
import { useWindowLayout } from '../../ui/use-window-layout';
import { LivePitchGraph } from '../../widgets/live-pitch-graph';
import { LiveIntonation } from '../../widgets/live-readout/live-intonation';
import { LiveNote } from '../../widgets/live-readout/live-note';
import { useVoiceSession } from '../../widgets/voice-tool/use-voice-session';
import { VoiceToolScreen } from '../../widgets/voice-tool/voice-tool-screen';
import { CentsGauge } from './cents-gauge';
import { NoteAnnouncement } from './note-announcement';
import { PitchDetails } from './pitch-details';

export function MonitorScreen(): ReactNode {
  const { listening, recorder } = useRuntime();
  const session = useVoiceSession();
  const { startListening } = session;
  const { isLarge } = useWindowLayout();
  const isRecording = useStore(recorder.store, ({ status }) => status === 'recording');
  // Also true while the microphone is opening.
  const isListening = useStore(listening.statusStore, (status) => status.phase !== 'closed');

  // Starting a take after Stop or an interruption also restarts the monitor.
  useEffect(() => {
    if (isRecording) startListening();
  }, [isRecording, startListening]);

  function handleStop(): void {
    // A take in progress would otherwise keep the microphone open.
    recorder.stop();
    session.stopListening();
  }

  const footer = isListening ? (
    <Button label="Stop" icon={Square} variant="secondary" onPress={handleStop} />
  ) : (
    <Button label="Start" icon={Mic} onPress={startListening} />
  );
  const readout = (
    <>
      <Column gap="none" align="center">
        <LiveNote variant={isLarge ? 'poster' : undefined} />
        <LiveIntonation
          variant={isLarge ? 'title' : undefined}
          silenceText={isListening ? 'Sing a note' : 'Not listening'}
        />
        <PitchDetails
          silenceText={isListening ? 'Any vowel will do' : 'Tap Start when you are ready'}
        />
        <NoteAnnouncement />
      </Column>
      <CentsGauge />
    </>
  );

  return (
    <VoiceToolScreen session={session} tool="monitor" title="Pitch Monitor" footer={footer}>
      <SplitLayout summary={readout}>
        <LivePitchGraph />
      </SplitLayout>
    </VoiceToolScreen>
  );
}
