import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { clamp } from '../../core/math/numbers';
import { formatClockTime } from '../../core/text/quantities';
import { Adjustable } from '../adjustable';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { Waveform, type WaveformProps } from './waveform';

const MIN_STEP_COUNT = 10;
const MAX_STEP_SEC = 5;

interface SeekBarProps extends WaveformProps {
  /** Must be stable. The position can change on every frame, so it is not a prop. */
  subscribeToPosition: (listener: (positionSec: number) => void) => () => void;
  onSeek: (positionSec: number) => void;
}

/** A drag previews the position, and seeks when it ends. */
export function SeekBar({ subscribeToPosition, onSeek, ...waveform }: SeekBarProps): ReactNode {
  const { durationSec } = waveform;
  // A move of less than a point would cost a frame's work and not be seen.
  const resolutionSec = Math.max(durationSec, 1) / useWindowDimensions().width;
  const positionSec = useSharedValue(0);
  const [wholeSec, setWholeSec] = useState(0);
  const isDragging = useRef(false);

  const showPosition = useCallback(
    (valueSec: number) => {
      positionSec.set(valueSec - (valueSec % resolutionSec));
      setWholeSec(Math.floor(valueSec));
    },
    [positionSec, resolutionSec],
  );

  useEffect(
    () =>
      subscribeToPosition((valueSec) => {
        if (!isDragging.current) showPosition(valueSec);
      }),
    [subscribeToPosition, showPosition],
  );

  function previewSeek(valueSec: number): void {
    isDragging.current = true;
    showPosition(valueSec);
  }

  function commitSeek(valueSec: number): void {
    isDragging.current = false;
    onSeek(valueSec);
  }

  const times = [wholeSec, durationSec].map(formatClockTime);
  return (
    <Column gap="xs">
      <Adjustable
        label="Position"
        value={wholeSec}
        valueText={times.join(' of ')}
        min={0}
        max={durationSec}
        step={clamp(Math.floor(durationSec / MIN_STEP_COUNT), 1, MAX_STEP_SEC)}
        onChange={previewSeek}
        onChangeEnd={commitSeek}
      >
        <Waveform {...waveform} positionSec={positionSec} />
      </Adjustable>
      <Row aria-hidden justify="space-between">
        {times.map((time, index) => (
          <Text key={index} variant="caption" color="textMuted">
            {time}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
