import type { ReactNode } from 'react';

import type { SourceTool } from '../../core/model/recording';
import { usePracticeMinutes } from '../../live/practice/use-practice-minutes';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { RecordButton } from '../recorder/record-button';
import { RecorderStatus } from '../recorder/recorder-status';
import { StackScreen, type StackScreenProps } from '../stack-screen';
import { InputHintNotice } from './input-hint-notice';
import { MicrophoneGate } from './microphone-gate';
import { INTERRUPTION_MESSAGES, isAccessProblem } from './problem-messages';
import type { VoiceSession } from './use-voice-session';

interface VoiceToolScreenProps extends StackScreenProps {
  session: VoiceSession;
  tool: SourceTool;
  /** Set while the input level is not the singer's. */
  isInputHintHidden?: boolean;
}

const TOOLS_WITH_OWN_RECORD_BUTTON: SourceTool[] = ['track', 'recorder'];

/** The frame of every tool that listens. */
export function VoiceToolScreen(props: VoiceToolScreenProps): ReactNode {
  const { session, tool, isInputHintHidden, actions, footer, children, ...screenProps } = props;
  const { problem } = session;
  usePracticeMinutes(tool, session.isListening);

  const recorderStatus = tool !== 'recorder' && <RecorderStatus onPlay={session.stopListening} />;
  if (isAccessProblem(problem)) {
    return (
      <StackScreen isWide title={props.title} parentHref={props.parentHref}>
        {recorderStatus}
        <MicrophoneGate problem={problem} onRequestAccess={session.requestAccess} />
      </StackScreen>
    );
  }

  const hasRecordButton = !TOOLS_WITH_OWN_RECORD_BUTTON.includes(tool);
  return (
    <StackScreen
      isWide
      {...screenProps}
      actions={
        <>
          {actions}
          {hasRecordButton && <RecordButton source={{ sourceTool: tool }} />}
        </>
      }
      footer={
        <Column>
          {!isInputHintHidden && <InputHintNotice />}
          {footer}
        </Column>
      }
    >
      {recorderStatus}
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
