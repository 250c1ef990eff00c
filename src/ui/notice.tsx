import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** With less room than this for the message, the action moves under it. */
const MIN_MESSAGE_WIDTH = 140;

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
  const { fontScale } = useWindowDimensions();
  usePhoneAnnouncement(message);
  return (
    <Row
      gap="none"
      style={[styles.notice, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Icon aria-hidden size={20} color={colors[color]} />
      <View style={styles.content}>
        <Text
          // In a browser, only an alert is reliably spoken when it is inserted.
          role={severity === 'info' ? 'status' : 'alert'}
          variant="caption"
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Text>
        {action && <Button {...action} variant="text" />}
      </View>
      {onDismiss && <IconButton label="Dismiss" icon={X} color="textMuted" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.md, borderRadius: RADIUS.small, borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
});
