import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeOctaveOffset } from '../../../core/exercises/guidance';
import { formatKey } from '../../../core/music/note-names';
import { formatClockTime } from '../../../core/text/quantities';
import { formatPattern } from '../../../core/warm-ups/pattern-text';
import { getTotalDurationSec } from '../../../core/warm-ups/plan';
import { getCurrentTargetMidi, getRoundStage } from '../../../core/warm-ups/round-display';
import { findSungOctaveOffset } from '../../../core/warm-ups/sung-octave';
import { getRemainingSec } from '../../../core/warm-ups/warm-up-run';
import { useSettings } from '../../../live/storage/use-settings';
import { Announcement } from '../../../ui/announcement';
import { LabeledRow } from '../../../ui/labeled-row';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { CaptionedNote } from '../../../widgets/exercise/captioned-note';
import { PromptText } from '../../../widgets/exercise/prompt-text';
import { RoundAnnouncement } from './round-announcement';
import type { WarmUpRunner } from './use-warm-up';

export function RunReadout({ runner }: { runner: WarmUpRunner }): ReactNode {
  const { naming } = useSettings();
  const progress = useStore(
    runner.store,
    useShallow(
      ({ phase, run }) =>
        run && {
          parts: run.settings.parts,
          partIndex: run.partIndex,
          roundIndex: run.roundIndex,
          stage: phase === 'paused' ? phase : getRoundStage(run.attempt),
          targetMidi: getCurrentTargetMidi(run.attempt),
          octaveOffset: findSungOctaveOffset(run.attempt.notes.slice(-1)),
          remainingSec: Math.floor(getRemainingSec(run)),
        },
    ),
  );
  if (progress === null) return null;

  const { parts, partIndex, roundIndex, stage, targetMidi, octaveOffset, remainingSec } = progress;
  const { warmUp, rounds } = parts[partIndex];
  const { key } = rounds[roundIndex];
  const totalSec = getTotalDurationSec(parts.flatMap((part) => part.rounds));
  const partText = parts.length > 1 ? `${partIndex + 1} of ${parts.length} · ` : '';
  const verb = { stepped: 'Sing', gliding: 'Slide on', sustained: 'Hold' }[warmUp.articulation];
  const instruction = `${verb} “${warmUp.vowel}”`;
  const prompts = {
    preparing: `Get ready to sing “${warmUp.vowel}”`,
    listening: 'Listen…',
    breathing: 'Breathe in',
    singing: octaveOffset === 0 ? instruction : describeOctaveOffset(octaveOffset),
    paused: 'Paused',
  };

  return (
    <Column gap="sm">
      <Announcement message={`${warmUp.name}. ${instruction}.`} />
      <RoundAnnouncement runner={runner} />
      <Column gap="xs">
        <LabeledRow label={parts.length > 1 ? warmUp.name : formatPattern(warmUp.degrees, '  ')}>
          <Text variant="caption" color="textMuted">
            {`${partText}${formatClockTime(remainingSec)} left`}
          </Text>
        </LabeledRow>
        <ProgressBar label="Progress" fraction={1 - remainingSec / totalSec} />
        <Text variant="caption" color="textMuted">
          {warmUp.purpose}
        </Text>
      </Column>
      <Row>
        <CaptionedNote
          caption={`Round ${roundIndex + 1} of ${rounds.length} · ${formatKey(key, naming)}`}
          midi={targetMidi}
          musicalKey={key}
        />
      </Row>
      <PromptText color={stage === 'singing' ? 'text' : 'accent'}>{prompts[stage]}</PromptText>
    </Column>
  );
}
