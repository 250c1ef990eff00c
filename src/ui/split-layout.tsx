import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { SPACING } from './theme';
import { useWindowLayout } from './use-window-layout';

interface SplitLayoutProps {
  /** Shown above `children` in portrait and beside them in landscape. */
  summary: ReactNode;
  /** Keeps `summary` above `children` in landscape too. */
  isStacked?: boolean;
  /** Set if `children` scroll in a low window, where a centered `summary` would be out of view. */
  hasTallContent?: boolean;
  children: ReactNode;
}

/** Rotation changes only styles, so neither side is remounted. */
export function SplitLayout({
  summary,
  isStacked = false,
  hasTallContent = false,
  children,
}: SplitLayoutProps): ReactNode {
  const { isLandscape, isCompact, isLarge } = useWindowLayout();
  const isSideBySide = isLandscape && !isStacked;
  const summaryStyle = [styles.sideSummary, hasTallContent && isCompact && styles.topAligned];
  return (
    <Column
      gap={isSideBySide || isLarge ? 'xl' : 'md'}
      style={[styles.growing, isSideBySide && styles.sideBySide]}
    >
      <Column style={isSideBySide && summaryStyle}>{summary}</Column>
      <Column style={isSideBySide ? styles.sideContent : styles.growing}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  sideSummary: { flex: 2, justifyContent: 'center' },
  sideContent: { flex: 3, justifyContent: 'center' },
  topAligned: { justifyContent: 'flex-start', paddingTop: SPACING.xl },
});
