import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE } from './theme';
import { useWindowLayout } from './use-window-layout';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** The number of icon buttons in `actions`. The title leaves their width free on both sides. */
  actionCount?: number;
}

/** Space between an icon and the edge of its touch target. */
const ICON_INSET = 10;

export function ScreenHeader({
  title,
  onBack,
  actions,
  actionCount = 1,
}: ScreenHeaderProps): ReactNode {
  const heightStyle = { minHeight: useWindowLayout().isCompact ? 52 : 64 };
  if (onBack === undefined) {
    return (
      <Row justify="space-between" canWrap style={[heightStyle, styles.tabHeader]}>
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        <Row>{actions}</Row>
      </Row>
    );
  }
  return (
    <Row gap="xs" style={[heightStyle, styles.stackHeader]}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <Text
        role="heading"
        aria-level={1}
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={{ flex: 1, marginLeft: (actionCount - 1) * MIN_TOUCH_SIZE }}
      >
        {title}
      </Text>
      <Row gap="none" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { alignContent: 'center' },
  stackHeader: { marginHorizontal: -ICON_INSET },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
