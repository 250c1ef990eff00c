import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { estimateOutputDelayMs, REQUIRED_TAP_COUNT } from '../../core/playback/output-delay';
import { startClicks } from '../../live/playback/click-track';
import { useRuntime } from '../../live/runtime-context';
import { ProgressBar } from '../../ui/progress-bar';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** react-native-web otherwise delays `onPressIn` by 50 ms. */
const IMMEDIATE_PRESS_PROPS = { delayPressIn: 0 };

interface TapAlongSheetProps {
  onMeasure: (delayMs: number) => void;
  onClose: () => void;
}

export function TapAlongSheet({ onMeasure, onClose }: TapAlongSheetProps): ReactNode {
  const { speaker } = useRuntime().services;
  const colors = useColors();
  const [tapTimesSec, setTapTimesSec] = useState<number[]>([]);
  const touchTimeSec = useRef<number | null>(null);

  useEffect(() => startClicks(speaker), [speaker]);
  useEffect(() => speaker.onInterruption(onClose), [speaker, onClose]);

  function recordTap(): void {
    // A screen reader presses without a touch.
    const timesSec = [...tapTimesSec, touchTimeSec.current ?? speaker.getTimeSec()];
    touchTimeSec.current = null;
    const delayMs = estimateOutputDelayMs(timesSec);
    if (delayMs === null) setTapTimesSec(timesSec);
    else onMeasure(delayMs);
  }

  const tapCount = Math.min(tapTimesSec.length, REQUIRED_TAP_COUNT - 1);
  return (
    <Sheet title="Set the delay by ear" onClose={onClose}>
      <Text color="textMuted">
        {tapTimesSec.length < REQUIRED_TAP_COUNT
          ? 'Put your headphones on, listen to a few clicks, then tap in time with them.'
          : 'Keep tapping, as evenly as you can, right on each click.'}
      </Text>
      <Touchable
        {...IMMEDIATE_PRESS_PROPS}
        label="Tap on each click"
        onPressIn={() => (touchTimeSec.current = speaker.getTimeSec())}
        onPress={recordTap}
        style={[styles.pad, { backgroundColor: colors.accent }]}
      >
        <Text variant="heading" color="onAccent" align="center">
          Tap on each click
        </Text>
      </Touchable>
      <ProgressBar label="Taps" fraction={tapCount / REQUIRED_TAP_COUNT} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: { minHeight: 140, justifyContent: 'center', borderRadius: RADIUS.card },
});
