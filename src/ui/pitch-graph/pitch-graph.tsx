import { scaleLinear } from 'd3-scale';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

import { mergeRanges } from '../../core/graph/midi-range';
import type { GraphScale } from '../../core/graph/segment-shape';
import { SEGMENT_DURATION_SEC, type TraceHead, type TraceSegment } from '../../core/graph/trace';
import {
  fitViewport,
  type GraphTarget,
  INITIAL_VIEWPORT,
  selectVisibleContent,
} from '../../core/graph/viewport';
import type { MusicalKey } from '../../core/music/keys';
import type { NoteNaming } from '../../core/music/note-names';
import { compositedStyle, layoutBoundaryStyle } from '../compositing';
import { RADIUS, useColors } from '../theme';
import { type Size, useLayoutSize } from '../use-layout-size';
import { LABEL_WIDTH, Lanes } from './lanes';
import { NewestSegmentLine } from './newest-segment-line';
import { Playhead } from './playhead';
import { SegmentLine } from './segment-line';
import { TargetBar } from './target-bar';
import { InTuneBand, VoiceDot } from './trace-head';
import { type GraphClock, useScrollStyle } from './use-scroll-style';
import { useViewportStyle } from './use-viewport-style';

export interface PitchGraphProps extends GraphClock {
  /** Accessible description. */
  label: string;
  /** Time shown left of the playhead. */
  pastSec: number;
  /** Time shown right of the playhead. */
  futureSec?: number;
  segments: readonly TraceSegment[];
  targets?: readonly GraphTarget[];
  /** For a growing line: updates the last of `segments`, and a dot, without rendering the rest. */
  headStore?: StoreApi<TraceHead>;
  /** Marks the held note of `headStore` with the ±10 cent band. */
  hasInTuneBand?: boolean;
  naming: NoteNaming;
  musicalKey?: MusicalKey;
  hasPlayhead?: boolean;
}

/** Room for the voice dot when the playhead is at the right edge. */
const RIGHT_MARGIN = 20;

/** The tracker's highest note, plus what a viewport centered on it shows above it. */
const HIGHEST_VISIBLE_MIDI = 97;

function Plot({
  width,
  height,
  pastSec,
  futureSec = 0,
  segments,
  targets = [],
  headStore,
  hasInTuneBand = false,
  naming,
  musicalKey,
  hasPlayhead = true,
  ...clock
}: PitchGraphProps & Size): ReactNode {
  const { timeSec } = clock;
  const timeScale = useMemo(
    () => scaleLinear([-pastSec, futureSec], [0, width - LABEL_WIDTH - RIGHT_MARGIN]),
    [pastSec, futureSec, width],
  );
  const lastVisibleSec = timeSec + timeScale.invert(width - LABEL_WIDTH);
  const content = selectVisibleContent(
    { timeSec, segments, targets },
    timeSec - pastSec,
    lastVisibleSec + SEGMENT_DURATION_SEC,
  );

  const [[previousViewport, viewport], setViewports] = useState([
    INITIAL_VIEWPORT,
    INITIAL_VIEWPORT,
  ]);
  const fittedViewport = fitViewport(viewport, content);
  if (fittedViewport !== viewport) setViewports([viewport, fittedViewport]);

  const semitoneCount = Math.round(viewport.highMidi - viewport.lowMidi);
  const scale = useMemo<GraphScale>(
    () => ({
      pixelsPerSec: timeScale(1) - timeScale(0),
      pixelsPerSemitone: scaleLinear([0, semitoneCount], [0, height])(1),
    }),
    [timeScale, semitoneCount, height],
  );
  const playheadX = timeScale(0);
  const viewportStyle = useViewportStyle(viewport, scale);
  const scrollStyle = useScrollStyle(clock, scale);
  const fixedSegments = content.segments.filter(
    (segment) => !headStore || segment !== segments.at(-1),
  );

  function renderTarget(target: GraphTarget): ReactNode {
    return <TargetBar key={`${target.startSec}:${target.midi}`} {...target} scale={scale} />;
  }

  return (
    <Animated.View
      style={[
        styles.origin,
        compositedStyle,
        { top: Math.round(height / 2), width },
        viewportStyle,
      ]}
    >
      <Lanes
        {...mergeRanges(previousViewport, viewport)}
        pixelsPerSemitone={scale.pixelsPerSemitone}
        naming={naming}
        keyRoot={musicalKey?.root}
        keyMode={musicalKey?.mode}
      />
      {headStore && hasInTuneBand && <InTuneBand store={headStore} scale={scale} />}
      {content.targets.filter((target) => target.startSec === undefined).map(renderTarget)}
      <View style={[styles.clip, { height: HIGHEST_VISIBLE_MIDI * scale.pixelsPerSemitone }]}>
        <Animated.View
          style={[
            styles.origin,
            compositedStyle,
            { left: playheadX, top: '100%', width },
            scrollStyle,
          ]}
        >
          {content.targets.filter((target) => target.startSec !== undefined).map(renderTarget)}
          {fixedSegments.map((segment) => (
            <SegmentLine key={segment.startSec} segment={segment} scale={scale} />
          ))}
          {headStore && <NewestSegmentLine store={headStore} scale={scale} />}
        </Animated.View>
        {hasPlayhead && <Playhead x={playheadX} />}
      </View>
      {headStore && <VoiceDot x={LABEL_WIDTH + playheadX} store={headStore} scale={scale} />}
    </Animated.View>
  );
}

/** Pitch over time on note lanes. It grows to fill its parent's spare height. */
export function PitchGraph(props: PitchGraphProps): ReactNode {
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={props.label}
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: colors.card }]}
    >
      <View style={layoutBoundaryStyle}>{size.width > 0 && <Plot {...props} {...size} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Children are positioned in plot coordinates around this view's top left corner.
  origin: { position: 'absolute', height: 1 },
  clip: { position: 'absolute', left: LABEL_WIDTH, right: 0, bottom: '100%', overflow: 'hidden' },
});
