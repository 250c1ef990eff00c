import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Column } from './layout';
import { SectionHeader } from './section-header';
import { RADIUS, SPACING, useColors } from './theme';

/** For a card that is another component, such as a `Touchable`. */
export function useCardStyle(): StyleProp<ViewStyle> {
  return [styles.card, { backgroundColor: useColors().card }];
}

interface CardProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, accessory, style, children }: CardProps): ReactNode {
  return (
    <Column style={[useCardStyle(), style]}>
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, padding: SPACING.lg } });
