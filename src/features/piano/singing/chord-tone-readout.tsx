import type { ReactNode } from 'react';

import { getProgressionKey, type Progression } from '../../../core/model/progression';
import { formatSpelling } from '../../../core/music/note-names';
import { getPitchClass } from '../../../core/music/tuning';
import { formatChordName, formatChordSymbol } from '../../../core/piano/chord-names';
import { describeSungTone } from '../../../core/piano/chord-tones';
import { getChordSpellings } from '../../../core/piano/chords';
import { useSettings } from '../../../live/storage/use-settings';
import { Column } from '../../../ui/layout';
import { SparseAnnouncement } from '../../../ui/sparse-announcement';
import { Text } from '../../../ui/text';
import { useHeadlineVariant } from '../../../ui/use-headline-variant';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { useLivePitch } from '../../../widgets/live-readout/use-live-pitch';
import type { PianoLeakStatus } from './use-piano-leak';

/** Shown while there is no pitch. */
const PROMPT_BY_STATUS = {
  stopped: 'Tap Start, then sing along',
  unknown: 'Stay quiet for a sound check…',
  leak: 'Wear headphones to see your voice',
  'no-leak': 'Sing any note of the chord',
};

interface ChordToneReadoutProps {
  status: PianoLeakStatus | 'stopped';
  progression: Progression;
  chordIndex: number;
  /** The tones of the chord at `chordIndex`, keyed by pitch class. */
  toneNames: Map<number, string>;
}

export function ChordToneReadout(props: ChordToneReadoutProps): ReactNode {
  const { status, progression, chordIndex, toneNames } = props;
  const options = { key: getProgressionKey(progression), naming: useSettings().naming };
  const { isLarge } = useWindowLayout();
  const toneVariant = useHeadlineVariant();
  const { chords } = progression;
  const [chord, nextChord] = [chords[chordIndex], chords[(chordIndex + 1) % chords.length]];
  const noteNames = getChordSpellings(chord, options.key).map((spelling) =>
    formatSpelling(spelling, options),
  );

  const sungPitchClass = useLivePitch(({ noteMidi }) => getPitchClass(noteMidi));
  const toneName = sungPitchClass === null ? undefined : toneNames.get(sungPitchClass);
  const advice =
    sungPitchClass === null
      ? PROMPT_BY_STATUS[status]
      : describeSungTone(toneNames, sungPitchClass);

  return (
    <Column gap="none" align="center">
      <Text variant={isLarge ? 'title' : 'heading'} align="center">
        {formatChordName(chord, options)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {`${noteNames.join(' ')} · next ${formatChordSymbol(nextChord, options)}`}
      </Text>
      <Text variant={toneVariant} color={toneName ? 'inTune' : 'textMuted'}>
        {toneName ?? '—'}
      </Text>
      <Text color="textMuted" align="center">
        {advice}
      </Text>
      <SparseAnnouncement message={toneName ?? ''} />
    </Column>
  );
}
