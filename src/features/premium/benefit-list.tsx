import ChartLine from 'lucide-react-native/icons/chart-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';

const BENEFITS = [
  { Icon: Timer, title: 'Takes of up to 30 minutes', detail: 'Free takes stop at 6 minutes.' },
  { Icon: ChartLine, title: 'Progress charts', detail: 'Watch your range and long tones grow.' },
  { Icon: Share, title: 'Export and share', detail: 'Send a take to your teacher or your choir.' },
  { Icon: EyeOff, title: 'No ads', detail: 'The banner goes for good.' },
];

export function BenefitList(): ReactNode {
  const colors = useColors();
  return (
    <Card style={{ gap: SPACING.lg }}>
      {BENEFITS.map(({ Icon, title, detail }) => (
        <Row key={title} gap="lg" accessible>
          <Icon aria-hidden size={24} color={colors.accent} />
          <Column gap="none" flex={1}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
