import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { MusicalKey } from '../../core/music/keys';
import { formatNote, type NoteNaming } from '../../core/music/note-names';
import { getPitchClass } from '../../core/music/tuning';
import { findKeyAt, layOutKeys } from '../../core/piano/keyboard-layout';
import { Column } from '../layout';
import { useLayoutSize } from '../use-layout-size';
import { ComputerKeys } from './computer-keys';
import { PianoKey, type KeyMark } from './piano-key';
import { usePressedKeys, type NoteHandlers } from './use-pressed-keys';

/** A screen reader's activation has no release event. */
const ACTIVATION_DURATION_MS = 500;

interface KeyboardProps extends NoteHandlers {
  lowMidi: number;
  highMidi: number;
  naming: NoteNaming;
  musicalKey?: MusicalKey;
  marks?: KeyMark[];
  /** Keys that show a ring. */
  upcomingMidis?: number[];
  /** Listens to the whole browser window, so enable it only on the focused screen. */
  hasComputerKeys?: boolean;
}

/** Fills its parent. Supports multi-touch and slides. */
export function Keyboard({
  lowMidi,
  highMidi,
  naming,
  musicalKey,
  marks = [],
  upcomingMidis = [],
  hasComputerKeys = false,
  ...noteHandlers
}: KeyboardProps): ReactNode {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const { pressedMidis, setInputKey, releaseTouches } = usePressedKeys(noteHandlers);
  const keys = useMemo(() => layOutKeys(lowMidi, highMidi), [lowMidi, highMidi]);
  const names = useMemo(
    () => keys.map(({ midi }) => formatNote(midi, { naming, key: musicalKey })),
    [keys, naming, musicalKey],
  );

  function pressTouchedKeys({ changedTouches }: GestureTouchEvent): void {
    for (const { id, x, y } of changedTouches)
      setInputKey(id, findKeyAt(keys, x / width, y / height));
  }

  function activateKey(midi: number): void {
    const inputId = `activation-${midi}`;
    setInputKey(inputId, null);
    setInputKey(inputId, midi);
    setTimeout(() => setInputKey(inputId, null), ACTIVATION_DURATION_MS);
  }

  // A pan that activates at once keeps an enclosing scroll view from taking the touches.
  const gesture = Gesture.Pan()
    .withTestId('keyboard')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(pressTouchedKeys)
    .onTouchesMove(pressTouchedKeys)
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(({ id }) => setInputKey(id, null)))
    .onFinalize(releaseTouches);

  return (
    <Column gap="xs" style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View role="group" aria-label="Piano keyboard" style={styles.fill} onLayout={handleLayout}>
          {keys.map((layout, index) => (
            <PianoKey
              key={layout.midi}
              layout={layout}
              name={names[index]}
              octaveLabel={
                getPitchClass(layout.midi) === 0 ? formatNote(layout.midi, { naming }) : null
              }
              mark={marks.find((mark) => mark.midi === layout.midi)}
              isPressed={pressedMidis.includes(layout.midi)}
              isUpcoming={upcomingMidis.includes(layout.midi)}
              onActivate={() => activateKey(layout.midi)}
            />
          ))}
        </View>
      </GestureDetector>
      {hasComputerKeys && (
        <ComputerKeys lowMidi={lowMidi} highMidi={highMidi} setInputKey={setInputKey} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
