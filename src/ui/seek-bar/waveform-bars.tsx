import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { fitPeaks } from '../../core/sound/waveform-peaks';
import { mapSignal, type Signal } from '../signals/signal';
import { SignalPath } from '../signals/signal-path';
import type { Size } from '../use-layout-size';

const BAR_WIDTH = 3;
const BAR_SPACING = 5;
const PLAIN_BAR_THICKNESS = 6;

/** The loop region shows above and below the tallest bar. */
const MAX_HEIGHT_SHARE = 0.64;

interface WaveformBarsProps extends Size {
  peaks: ArrayLike<number> | undefined;
  color: string;
}

function buildBarsPath(peaks: ArrayLike<number>, { width, height }: Size): string {
  const barCount = Math.floor(width / BAR_SPACING);
  const firstX = Math.round((width - (barCount - 1) * BAR_SPACING) / 2);
  const centerY = Math.round(height / 2);
  return fitPeaks(peaks, barCount)
    .map((level, index) => {
      // Integers, because a live waveform formats them 20 times a second and fractions are slow.
      const x = firstX + index * BAR_SPACING;
      const halfLength = Math.round(level * MAX_HEIGHT_SHARE * centerY);
      // A line of no length is not drawn on every platform.
      return `M${x} ${centerY - halfLength}v${Math.max(0.1, 2 * halfLength)}`;
    })
    .join('');
}

/** Without `peaks`, this draws a plain horizontal bar. */
export const WaveformBars = memo(function WaveformBars({
  peaks,
  color,
  ...size
}: WaveformBarsProps): ReactNode {
  const inset = PLAIN_BAR_THICKNESS / 2;
  return (
    <Svg {...size}>
      <Path
        d={
          peaks ? buildBarsPath(peaks, size) : `M${inset} ${size.height / 2}H${size.width - inset}`
        }
        stroke={color}
        strokeWidth={peaks ? BAR_WIDTH : PLAIN_BAR_THICKNESS}
        strokeLinecap="round"
      />
    </Svg>
  );
});

interface SignalWaveformBarsProps extends Size {
  peaks: Signal<ArrayLike<number>>;
  color: string;
}

export function SignalWaveformBars({ peaks, color, ...size }: SignalWaveformBarsProps): ReactNode {
  return (
    <Svg {...size}>
      <SignalPath
        pathData={mapSignal(peaks, (levels) => buildBarsPath(levels, size))}
        stroke={color}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
