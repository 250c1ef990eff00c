import { useRef, useState } from 'react';
import { Platform, type View } from 'react-native';

import { clamp } from '../../core/math/numbers';

interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/**
 * Makes `itemCount` items one tab stop in a browser. Tab enters at `entryIndex`, and the arrow keys,
 * Home and End move between items. Returns a function that gives the props of the item at an index.
 */
export function useRovingFocus(itemCount: number, entryIndex: number): (index: number) => object {
  const itemRefs = useRef<(View | null)[]>([]);
  // Set by key presses only, so that a click does not render every item.
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  // An item that is removed while focused reports no blur.
  const tabStopIndex = Math.min(focusedIndex ?? entryIndex, itemCount - 1);

  function handleKeyDown(event: KeyEvent, index: number): void {
    const indexByKey: Partial<Record<string, number>> = {
      ArrowLeft: index - 1,
      ArrowRight: index + 1,
      Home: 0,
      End: itemCount - 1,
    };
    if (event.key in indexByKey) event.preventDefault();
    const nextIndex = clamp(indexByKey[event.key] ?? index, 0, itemCount - 1);
    itemRefs.current[nextIndex]?.focus();
    setFocusedIndex(nextIndex);
  }

  return function getItemProps(index) {
    if (Platform.OS !== 'web') return {};
    return {
      ref: (view: View | null) => {
        itemRefs.current[index] = view;
      },
      tabIndex: index === tabStopIndex ? 0 : -1,
      onKeyDown: (event: KeyEvent) => handleKeyDown(event, index),
      onBlur: () => setFocusedIndex(null),
    };
  };
}
