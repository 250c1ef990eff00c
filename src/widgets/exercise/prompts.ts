import { describeOctaveOffset, formatDistance, getGuidance } from '../../core/exercises/guidance';
import type { NoteAttempt } from '../../core/exercises/note-attempt';
import type { OwnSoundPhase } from '../../core/exercises/own-sound';
import { classifyIntonation } from '../../core/music/tuning';
import { type ColorName, INTONATION_COLORS } from '../../ui/theme';

export interface Prompt {
  text: string;
  color?: ColorName;
  /** What a screen reader says, if it persists. */
  announcement?: string;
}

interface GuidanceOptions {
  /** Offset from the target; null in silence. */
  cents: number | null;
  toleranceCents: number;
  ownSoundPhase: OwnSoundPhase;
  silenceText: string;
  silenceAnnouncement?: string;
}

/** What the singer should do now, such as `A little higher · −32 cents`. */
export function getGuidancePrompt(options: GuidanceOptions): Prompt {
  const { cents, toleranceCents, ownSoundPhase, silenceText, silenceAnnouncement } = options;
  if (cents === null) {
    const text = ownSoundPhase === 'playing' ? 'Listen…' : silenceText;
    return { text, color: 'accent', announcement: silenceAnnouncement };
  }
  const guidance = getGuidance(cents, toleranceCents);
  return {
    text: [guidance, formatDistance(cents)].filter(Boolean).join(' · '),
    color: INTONATION_COLORS[classifyIntonation(cents, toleranceCents)],
    announcement: guidance,
  };
}

export function getAttemptPrompt(attempt: NoteAttempt): Prompt {
  const { cents, toleranceCents, ownSoundPhase, octaveOffset } = attempt;
  const silenceText =
    octaveOffset === 0 ? 'Your turn: sing it' : describeOctaveOffset(octaveOffset);
  return getGuidancePrompt({ cents, toleranceCents, ownSoundPhase, silenceText });
}
