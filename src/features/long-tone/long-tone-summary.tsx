import type { ReactNode } from 'react';

import { formatOctaveOffset, getOctaveOffset } from '../../core/exercises/guidance';
import type { LongToneDraft } from '../../core/exercises/long-tone';
import { getEndDriftCents, getTypicalVibrato } from '../../core/exercises/long-tone-analysis';
import { classifyAgainstTarget } from '../../core/exercises/note-attempt';
import { buildTrace, createTracePoint } from '../../core/graph/trace';
import { DEFAULT_TOLERANCE_CENTS } from '../../core/model/exercise-setups';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { formatCount, formatSeconds } from '../../core/text/quantities';
import { useSettings } from '../../live/storage/use-settings';
import { Notice } from '../../ui/notice';
import { PitchGraph } from '../../ui/pitch-graph/pitch-graph';
import { SplitLayout } from '../../ui/split-layout';
import { type Stat, StatTiles } from '../../ui/stat-tiles';
import { ResultHeadline } from '../../widgets/exercise/result-headline';
import { useNoteNames } from '../../widgets/use-note-names';

interface LongToneSummaryProps {
  result: LongToneDraft;
  frames: readonly PitchFrame[];
  previousBestSec?: number;
}

const MIN_MENTIONED_DRIFT_CENTS = 15;

function listStats({ result, frames }: LongToneSummaryProps): Stat[] {
  const vibrato = getTypicalVibrato(frames);
  return [
    { value: `±${Math.round(result.stdCents)}`, caption: 'cents stability' },
    { value: formatCount(Math.round(result.meanAbsCents), 'cent'), caption: 'average deviation' },
    vibrato
      ? {
          value: `${vibrato.rateHz.toFixed(1)} Hz`,
          caption: `vibrato, ±${Math.round(vibrato.widthCents)}\u00a0cents`,
        }
      : { value: 'Straight', caption: 'no vibrato' },
  ];
}

function EndingNotice({ driftCents }: { driftCents: number }): ReactNode {
  const cents = Math.round(Math.abs(driftCents));
  if (cents < MIN_MENTIONED_DRIFT_CENTS)
    return <Notice severity="success" message="The pitch stayed level to the end." />;
  return (
    <Notice
      message={
        driftCents < 0
          ? `The end sagged by ${cents} cents. Finish before the air runs out.`
          : `The end rose by ${cents} cents. Don’t push the last of the air.`
      }
    />
  );
}

function RunGraph({
  result: { targetMidi, durationSec },
  frames,
}: LongToneSummaryProps): ReactNode {
  const { naming } = useSettings();
  const target = { targetMidi, toleranceCents: DEFAULT_TOLERANCE_CENTS };
  const points = frames.map((frame) =>
    createTracePoint(frame, (pitch) => classifyAgainstTarget(pitch, target)),
  );
  return (
    <PitchGraph
      label="Graph of your pitch over the whole note"
      timeSec={frames[0].timeSec + durationSec}
      playbackRate={0}
      pastSec={durationSec}
      segments={buildTrace(points)}
      targets={[{ midi: targetMidi, toleranceCents: target.toleranceCents }]}
      naming={naming}
      hasPlayhead={false}
    />
  );
}

export function LongToneSummary(props: LongToneSummaryProps): ReactNode {
  const { result, frames, previousBestSec = 0 } = props;
  const { formatName } = useNoteNames();
  const isBest = result.durationSec > previousBestSec;
  const octaveOffset = getOctaveOffset(result.notes[0].settledCents ?? 0);
  const octaveSuffix = octaveOffset === 0 ? '' : `, sung ${formatOctaveOffset(octaveOffset)}`;
  const summary = (
    <>
      <ResultHeadline
        caption={`Your long tone on ${formatName(result.targetMidi)}${octaveSuffix}`}
        value={formatSeconds(result.durationSec)}
        outcome={
          isBest ? 'A new personal best!' : `Personal best: ${formatSeconds(previousBestSec)}`
        }
        outcomeColor={isBest ? 'inTune' : 'textMuted'}
      />
      <StatTiles stats={listStats(props)} />
    </>
  );
  return (
    <SplitLayout summary={summary}>
      <EndingNotice driftCents={getEndDriftCents(frames)} />
      <RunGraph {...props} />
    </SplitLayout>
  );
}
