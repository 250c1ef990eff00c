import type { ReactNode } from 'react';

import type { PracticeTool } from '../../core/model/practice-day';
import { usePracticeMinutes } from '../../live/practice/use-practice-minutes';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { StackScreen, type StackScreenProps } from '../stack-screen';
import { InputHintNotice } from './input-hint-notice';
import { MicrophoneGate } from './microphone-gate';
import { INTERRUPTION_MESSAGES, isAccessProblem } from './problem-messages';
import type { VoiceSession } from './use-voice-session';

interface VoiceToolScreenProps extends StackScreenProps {
  session: VoiceSession;
  tool: Exclude<PracticeTool, 'piano' | 'progressions'>;
}

/** The frame of every tool that listens. */
export function VoiceToolScreen(props: VoiceToolScreenProps): ReactNode {
  const { session, tool, footer, children, ...screenProps } = props;
  const { problem } = session;
  usePracticeMinutes(tool, session.isListening);

  if (isAccessProblem(problem)) {
    return (
      <StackScreen title={props.title} parentHref={props.parentHref}>
        <MicrophoneGate problem={problem} onRequestAccess={session.requestAccess} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      isWide
      {...screenProps}
      footer={
        <Column>
          <InputHintNotice />
          {footer}
        </Column>
      }
    >
      {problem !== null && (
        <Notice
          message={INTERRUPTION_MESSAGES[problem]}
          action={{ label: 'Resume', onPress: session.startListening }}
        />
      )}
      {children}
    </StackScreen>
  );
}
