import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../live/runtime-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SplitLayout } from '../../ui/split-layout';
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
  // Also true while the microphone is opening, and while only a take holds it.
  const isListening = useStore(listening.statusStore, (status) => status.phase !== 'closed');

  function handleStop(): void {
    // A take in progress would otherwise keep the microphone open.
    recorder.stop();
    session.stopListening();
  }

  const footer = isListening ? (
    <Button label="Stop" icon={Square} variant="secondary" onPress={handleStop} />
  ) : (
    <Button label="Start" icon={Mic} onPress={session.startListening} />
  );
  const readout = (
    <>
      <Column gap="none" align="center">
        <LiveNote />
        <LiveIntonation silenceText={isListening ? 'Sing a note' : 'Not listening'} />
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
