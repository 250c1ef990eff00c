import type { ReactNode } from 'react';

import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" canWrap>
      <Text role="heading" aria-level={2} variant="label" style={{ flexShrink: 1 }}>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}
