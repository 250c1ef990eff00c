import type { ReactNode } from 'react';

import { Row } from './layout';
import { Text } from './text';

/** A visible label with its control opposite it, or under it when they do not fit on one line. */
export function LabeledRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" canWrap>
      <Text variant="label">{label}</Text>
      {children}
    </Row>
  );
}
