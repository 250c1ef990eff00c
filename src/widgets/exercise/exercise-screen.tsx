import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { VoiceToolScreen } from '../voice-tool/voice-tool-screen';
import { ToneFailureNotice } from './tone-failure-notice';
import { useIsNarrow } from './use-is-narrow';

export interface ExerciseButtons {
  secondary?: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

interface ExerciseScreenProps extends Omit<ComponentProps<typeof VoiceToolScreen>, 'footer'> {
  /** The buttons stay mounted from phase to phase, so keyboard focus is kept. */
  buttons: ExerciseButtons;
  /** Notices with an action, shown above the buttons. */
  offers?: ReactNode;
}

export function ExerciseScreen({
  buttons: { secondary, primary },
  offers,
  children,
  ...screenProps
}: ExerciseScreenProps): ReactNode {
  const iconOverride = useIsNarrow() && secondary ? { icon: undefined } : {};
  const footer = (
    <>
      {offers}
      <ButtonRow>
        {secondary && <Button variant="secondary" {...secondary} {...iconOverride} />}
        <Button {...primary} {...iconOverride} />
      </ButtonRow>
    </>
  );
  return (
    <VoiceToolScreen {...screenProps} footer={footer}>
      <ToneFailureNotice />
      {children}
    </VoiceToolScreen>
  );
}
