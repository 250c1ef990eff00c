import { useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { MusicalKey } from '../../core/music/keys';
import { formatNote, type NoteNaming } from '../../core/music/note-names';
import { getPitchClass } from '../../core/music/tuning';
import { findKeyAt, layOutKeys } from '../../core/piano/keyboard-layout';
import { useLayoutSize } from '../use-layout-size';
import { PianoKey, type KeyMark } from './piano-key';
import { usePressedKeys, type KeyboardHandle, type NoteHandlers } from './use-pressed-keys';
import { useRovingFocus } from './use-roving-focus';

/** A screen reader's activation has no release event. */
const ACTIVATION_DURATION_MS = 500;
/** A touch must move this far past a key's edge to leave it, so a resting finger plays one note. */
const SLIDE_HYSTERESIS = 4;
const MAX_TAP_DISTANCE = 10;
const MIN_SIZE_FOR_LARGE_MARKS = { width: 600, height: 240 };

interface KeyboardProps extends NoteHandlers {
  lowMidi: number;
  highMidi: number;
  naming: NoteNaming;
  musicalKey?: MusicalKey;
  marks?: KeyMark[];
  /** Keys that show a ring. */
  upcomingMidis?: number[];
  /** Keys respond only to taps, so a swipe across them scrolls the screen. */
  isTapOnly?: boolean;
  ref?: Ref<KeyboardHandle>;
}

/** Fills its parent. Supports multi-touch and slides. */
export function Keyboard({
  lowMidi,
  highMidi,
  naming,
  musicalKey,
  marks = [],
  upcomingMidis = [],
  isTapOnly = false,
  ref,
  ...noteHandlers
}: KeyboardProps): ReactNode {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const { pressedMidisStore, getInputKey, setInputKey, releaseTouches } =
    usePressedKeys(noteHandlers);
  useImperativeHandle(ref, () => ({ setInputKey }));
  const hasLargeMarks =
    width >= MIN_SIZE_FOR_LARGE_MARKS.width && height >= MIN_SIZE_FOR_LARGE_MARKS.height;
  const keys = useMemo(() => layOutKeys(lowMidi, highMidi), [lowMidi, highMidi]);
  const names = useMemo(
    () => keys.map(({ midi }) => formatNote(midi, { naming, key: musicalKey })),
    [keys, naming, musicalKey],
  );
  const firstMarkedIndex = keys.findIndex((key) => marks.some((mark) => mark.midi === key.midi));
  const getFocusProps = useRovingFocus(keys.length, Math.max(0, firstMarkedIndex));

  const findKey = (x: number, y: number): number | null => findKeyAt(keys, x / width, y / height);

  function pressTouchedKeys({ changedTouches }: GestureTouchEvent): void {
    changedTouches.forEach(({ id, x, y }) => setInputKey(id, findKey(x, y)));
  }

  function slideTouches({ changedTouches }: GestureTouchEvent): void {
    for (const { id, x, y } of changedTouches) {
      const nearbyMidis = [-SLIDE_HYSTERESIS, SLIDE_HYSTERESIS].flatMap((offset) => [
        findKey(x + offset, y),
        findKey(x, y + offset),
      ]);
      if (!nearbyMidis.includes(getInputKey(id))) setInputKey(id, findKey(x, y));
    }
  }

  function activateKey(midi: number): void {
    const inputId = `activation-${midi}`;
    setInputKey(inputId, null);
    setInputKey(inputId, midi);
    setTimeout(() => setInputKey(inputId, null), ACTIVATION_DURATION_MS);
  }

  // A pan that activates at once keeps an enclosing scroll view from taking the touches.
  const pan = Gesture.Pan()
    .withTestId('keyboard')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(pressTouchedKeys)
    .onTouchesMove(slideTouches)
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(({ id }) => setInputKey(id, null)))
    .onFinalize(releaseTouches);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const midi = findKey(x, y);
      if (midi !== null) activateKey(midi);
    });

  return (
    <GestureDetector gesture={isTapOnly ? tap : pan} touchAction={isTapOnly ? 'pan-y' : 'none'}>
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
            hasLargeMark={hasLargeMarks}
            pressedMidisStore={pressedMidisStore}
            isUpcoming={upcomingMidis.includes(layout.midi)}
            focusProps={getFocusProps(index)}
            onActivate={() => activateKey(layout.midi)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
