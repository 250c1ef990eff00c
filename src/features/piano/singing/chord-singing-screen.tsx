import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import type { MidiRange } from '../../../core/graph/midi-range';
import { getProgressionKey, type Progression } from '../../../core/model/progression';
import { getChordIndexAtBeat } from '../../../core/piano/arrangement';
import { getChordToneNames } from '../../../core/piano/chord-tones';
import { Button } from '../../../ui/button';
import { SplitLayout } from '../../../ui/split-layout';
import { ComfortableNoteScreen } from '../../../widgets/comfortable-note-screen';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { useSingingRange } from '../../../widgets/use-singing-range';
import { useVoiceSession } from '../../../widgets/voice-tool/use-voice-session';
import { VoiceToolScreen } from '../../../widgets/voice-tool/voice-tool-screen';
import { ProgressionLoader } from '../progression-loader';
import { ChordToneGraph } from './chord-tone-graph';
import { ChordToneReadout } from './chord-tone-readout';
import { HeadphoneRequest } from './headphone-request';
import { useChordLoop } from './use-chord-loop';
import { type PianoLeakStatus, usePianoLeak } from './use-piano-leak';

interface ChordSingingProps {
  progression: Progression;
  range: MidiRange;
}

interface ChordLoopProps extends ChordSingingProps {
  status: PianoLeakStatus | 'stopped';
  onInterruption: () => void;
}

/** Renders on every beat, so it is separate from the screen's frame. */
function ChordLoop({ progression, range, status, onInterruption }: ChordLoopProps): ReactNode {
  const isPlaying = status !== 'stopped' && status !== 'unknown';
  const position = useChordLoop(progression, isPlaying, onInterruption);
  const chordIndex = getChordIndexAtBeat(progression, position?.wholeBeat ?? 0);
  const chord = progression.chords[chordIndex];
  const toneNames = getChordToneNames(chord, getProgressionKey(progression));
  const chordProps = { progression, toneNames };
  return (
    <SplitLayout
      summary={<ChordToneReadout {...chordProps} chordIndex={chordIndex} status={status} />}
    >
      <ChordToneGraph {...chordProps} range={range} position={position} />
    </SplitLayout>
  );
}

function ChordSinging({ progression, range }: ChordSingingProps): ReactNode {
  const session = useVoiceSession({ startsAutomatically: false });
  const { isListening, startListening, stopListening } = session;
  const key = getProgressionKey(progression);
  const leak = usePianoLeak(session, key.root);

  return (
    <VoiceToolScreen
      session={session}
      tool="progressions"
      title={`Sing over ${progression.name}`}
      parentHref="/progressions"
      isInputHintHidden={leak.status !== 'no-leak'}
      footer={
        <Button
          label={isListening ? 'Stop' : 'Start'}
          icon={isListening ? Square : Play}
          variant={isListening ? 'secondary' : 'primary'}
          onPress={isListening ? stopListening : startListening}
        />
      }
    >
      <SoundFailureNotice />
      <HeadphoneRequest {...leak} />
      <ChordLoop
        progression={progression}
        range={range}
        status={isListening ? leak.status : 'stopped'}
        onInterruption={stopListening}
      />
    </VoiceToolScreen>
  );
}

export function ChordSingingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const range = useSingingRange();
  return (
    <ProgressionLoader id={id}>
      {(progression) =>
        range ? (
          <ChordSinging progression={progression} range={range} />
        ) : (
          <ComfortableNoteScreen title={progression.name} parentHref="/progressions" />
        )
      }
    </ProgressionLoader>
  );
}
