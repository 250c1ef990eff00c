import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePhoneAnnouncement } from './announcement';
import { type Action, Button } from './button';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

const APPEARANCE_BY_SEVERITY = {
  info: { Icon: Info, color: 'accent' },
  success: { Icon: CircleCheck, color: 'inTune' },
  warning: { Icon: TriangleAlert, color: 'sharp' },
  error: { Icon: CircleAlert, color: 'record' },
} as const;

export type NoticeSeverity = keyof typeof APPEARANCE_BY_SEVERITY;

interface NoticeProps {
  message: string;
  severity?: NoticeSeverity;
  action?: Action;
  onDismiss?: () => void;
}

export function Notice({ message, severity = 'info', action, onDismiss }: NoticeProps): ReactNode {
  const colors = useColors();
  const { Icon, color } = APPEARANCE_BY_SEVERITY[severity];
  usePhoneAnnouncement(message);
  return (
    <Row
      gap="none"
      style={[styles.notice, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Icon size={20} color={colors[color]} />
      <Row flex={1} gap="none" canWrap style={styles.content}>
        <Text
          role={severity === 'error' ? 'alert' : 'status'}
          variant="caption"
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button {...action} variant="text" />}
      </Row>
      {onDismiss && <IconButton label="Dismiss" icon={X} color="textMuted" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.md, borderRadius: RADIUS.small, borderWidth: 1 },
  content: { paddingHorizontal: SPACING.md, columnGap: SPACING.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: SPACING.md },
});
