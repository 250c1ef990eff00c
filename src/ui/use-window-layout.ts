import { useWindowDimensions } from 'react-native';

const MIN_LANDSCAPE_WIDTH = 560;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_SIZE = 740;

interface WindowLayout {
  /** The window has room for two columns. */
  isLandscape: boolean;
  /** The window is low: a small phone, or any phone on its side. */
  isCompact: boolean;
  /** A tablet or a desktop window. */
  isLarge: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height && width >= MIN_LANDSCAPE_WIDTH,
    isCompact: height < MIN_REGULAR_HEIGHT,
    isLarge: Math.min(width, height) >= MIN_LARGE_SIZE,
  };
}
