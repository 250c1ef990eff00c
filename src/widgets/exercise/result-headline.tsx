import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useHeadlineVariant } from '../../ui/use-headline-variant';
import { PromptText } from './prompt-text';

interface ResultHeadlineProps {
  caption: string;
  value: string;
  outcome: string;
  outcomeColor: ColorName;
}

export function ResultHeadline({
  caption,
  value,
  outcome,
  outcomeColor,
}: ResultHeadlineProps): ReactNode {
  return (
    <Column gap="none" align="center">
      <Text color="textMuted" align="center">
        {caption}
      </Text>
      <Text variant={useHeadlineVariant()}>{value}</Text>
      <PromptText color={outcomeColor}>{outcome}</PromptText>
    </Column>
  );
}
