import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from './theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View {...viewProps} style={[layout, style]} />;
}

interface RowProps extends ColumnProps {
  canWrap?: boolean;
}

export function Row({ canWrap = false, style, ...columnProps }: RowProps): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...columnProps}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
