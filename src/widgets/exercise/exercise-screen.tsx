import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Column } from '../../ui/layout';
import { TouchGuard } from '../../ui/touch-guard';
import { useWindowLayout } from '../../ui/use-window-layout';
import { VoiceToolScreen } from '../voice-tool/voice-tool-screen';
import { ToneFailureNotice } from './tone-failure-notice';
import { useIsNarrow } from './use-is-narrow';

const RESULT_GUARD_MS = 800;

export interface ExerciseButtons {
  secondary?: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

interface ExerciseScreenProps extends Omit<ComponentProps<typeof VoiceToolScreen>, 'footer'> {
  /** The buttons stay mounted from phase to phase, so keyboard focus is kept. */
  buttons: ExerciseButtons;
  /** Actions that come and go, shown above the buttons, or beside them in landscape. */
  offers?: ReactNode;
  /** A result can appear just before a tap meant for Stop, which must not discard or close it. */
  isShowingResult?: boolean;
}

export function ExerciseScreen({
  buttons: { secondary, primary },
  offers,
  isShowingResult = false,
  children,
  ...screenProps
}: ExerciseScreenProps): ReactNode {
  const iconOverride = useIsNarrow() && secondary ? { icon: undefined } : {};
  const { isLandscape } = useWindowLayout();
  const footer = (
    <Column style={isLandscape && { flexDirection: 'row' }}>
      {offers}
      <Column flex={isLandscape ? 1 : undefined}>
        <TouchGuard isTriggered={isShowingResult} durationMs={RESULT_GUARD_MS}>
          <ButtonRow>
            {secondary && <Button variant="secondary" {...secondary} {...iconOverride} />}
            <Button {...primary} {...iconOverride} />
          </ButtonRow>
        </TouchGuard>
      </Column>
    </Column>
  );
  return (
    <VoiceToolScreen {...screenProps} footer={footer}>
      <ToneFailureNotice />
      {children}
    </VoiceToolScreen>
  );
}
