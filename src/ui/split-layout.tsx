import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { useWindowLayout } from './use-window-layout';

interface SplitLayoutProps {
  /** Shown above `children` in portrait and beside them in landscape. */
  summary: ReactNode;
  children: ReactNode;
}

/** Rotation changes only styles, so neither side is remounted. */
export function SplitLayout({ summary, children }: SplitLayoutProps): ReactNode {
  const { isLandscape } = useWindowLayout();
  return (
    <Column
      gap={isLandscape ? 'xl' : 'md'}
      style={[styles.growing, isLandscape && styles.landscape]}
    >
      <Column style={isLandscape && styles.landscapeSummary}>{summary}</Column>
      <Column style={isLandscape ? styles.landscapeMain : styles.growing}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  landscape: { flexDirection: 'row' },
  landscapeSummary: { flex: 2, justifyContent: 'center' },
  landscapeMain: { flex: 3, justifyContent: 'center' },
});
