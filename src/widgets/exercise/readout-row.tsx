import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../ui/layout';
import { useWindowLayout } from '../../ui/use-window-layout';

/** Keeps a note and the figure beside it together in a wide window. */
export function ReadoutRow({ children }: { children: ReactNode }): ReactNode {
  const { isLarge } = useWindowLayout();
  return <Row style={[styles.row, { maxWidth: isLarge ? 460 : 360 }]}>{children}</Row>;
}

const styles = StyleSheet.create({ row: { width: '100%', alignSelf: 'center' } });
