import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { ModalShownContext } from './modal-shown-context';
import { SlideIn } from './slide-in';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { TouchGuard } from './touch-guard';

export interface ModalProps {
  title: string;
  /** Shown first, and spoken with the title when a browser opens the panel. */
  description?: string;
  /** Called for the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Ignores taps on the backdrop, so that a stray one cannot discard typed text. */
  hasUnsavedInput?: boolean;
  /** Set it to false, instead of unmounting, to receive `onDismiss`. */
  isVisible?: boolean;
  /** Called when iOS has removed the panel's view controller. */
  onDismiss?: () => void;
  children: ReactNode;
}

interface ModalPanelProps extends ModalProps {
  placement: 'center' | 'bottom';
  maxWidth: number;
}

/** The base of `Sheet` and `Dialog`. It is open for as long as it is mounted. */
export function ModalPanel({
  title,
  description,
  onClose,
  hasUnsavedInput = false,
  isVisible = true,
  onDismiss,
  placement,
  maxWidth,
  children,
}: ModalPanelProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  const descriptionId = useId();
  const isAtBottom = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-describedby={description && descriptionId}
      visible={isVisible}
      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.root, styles[placement], { paddingTop: insets.top + SPACING.lg }]}
        >
          <TouchGuard
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => !hasUnsavedInput}
            onResponderRelease={onClose}
          />
          <SlideIn
            style={[
              styles.panel,
              { maxWidth, backgroundColor: colors.card },
              isAtBottom
                ? [styles.bottomPanel, { paddingBottom: insets.bottom }]
                : { marginBottom: insets.bottom + SPACING.lg },
            ]}
            onAccessibilityEscape={onClose}
          >
            <Row style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.root}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} color="textMuted" onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {description !== undefined && (
                <Text id={descriptionId} color="textMuted">
                  {description}
                </Text>
              )}
              <ModalShownContext value={isShown}>{children}</ModalShownContext>
            </ScrollView>
          </SlideIn>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  center: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  bottom: { justifyContent: 'flex-end' },
  panel: { width: '100%', flexShrink: 1, alignSelf: 'center', borderRadius: RADIUS.sheet },
  bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
