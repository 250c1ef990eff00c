import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import interBold from '../../assets/fonts/inter-bold.ttf';
import interRegular from '../../assets/fonts/inter-regular.ttf';
import interSemibold from '../../assets/fonts/inter-semibold.ttf';
import { FONTS } from './theme';

/** Delays `children` until the typeface has loaded, or has failed and left the system's. */
export function FontLoader({ children }: { children: ReactNode }): ReactNode {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: interRegular,
    [FONTS.semibold]: interSemibold,
    [FONTS.bold]: interBold,
  });
  return isLoaded || error !== null ? children : null;
}
