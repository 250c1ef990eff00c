import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useRuntime } from '../live/runtime-context';
import { useSettings } from '../live/storage/use-settings';
import type { AdSlot } from '../ports/ad-slot';
import { Column } from '../ui/layout';
import { SPACING, useColors } from '../ui/theme';

function CollapsingAd({ adSlot }: { adSlot: AdSlot }): ReactNode {
  const colors = useColors();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => adSlot.subscribe((event) => setIsLoaded(event === 'loaded')), [adSlot]);
  // Home stays mounted, so a load on mount alone would never be retried.
  useFocusEffect(useCallback(() => void adSlot.load(), [adSlot]));

  if (!isLoaded) return null;
  return (
    <Column
      role="complementary"
      aria-label="Advertisement"
      align="center"
      style={{ paddingVertical: SPACING.xs, backgroundColor: colors.background }}
    >
      <adSlot.BannerView />
    </Column>
  );
}

/** Takes no space unless a free user's ad has loaded. */
export function Banner(): ReactNode {
  const { adSlot } = useRuntime().services;
  const { isPremium } = useSettings();
  return adSlot && !isPremium ? <CollapsingAd adSlot={adSlot} /> : null;
}
