import ChartLine from 'lucide-react-native/icons/chart-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

const BENEFITS = [
  { Icon: Timer, title: 'Takes of up to 30 minutes', detail: 'Free takes stop at 6 minutes.' },
  { Icon: ChartLine, title: 'Progress charts', detail: 'Watch your range and long tones grow.' },
  { Icon: Share, title: 'Export and share', detail: 'Send a take to your teacher or your choir.' },
  { Icon: EyeOff, title: 'No ads', detail: 'The banner goes for good.' },
];

export function BenefitList(): ReactNode {
  const colors = useColors();
  const { isLarge } = useWindowLayout();
  const spacing = isLarge ? SPACING.xl : SPACING.lg;
  return (
    <Card style={{ gap: spacing, padding: spacing }}>
      {BENEFITS.map(({ Icon, title, detail }) => (
        <Row key={title} gap="lg" accessible>
          <Icon aria-hidden size={isLarge ? 32 : 24} color={colors.accent} />
          <Column gap="none" flex={1}>
            <Text variant={isLarge ? 'heading' : 'label'}>{title}</Text>
            <Text variant={isLarge ? 'body' : 'caption'} color="textMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
