import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DEFAULT_RANGE } from '../core/exercises/target-notes';
import { useDocument } from '../live/storage/use-document';
import { warmUpSetupDocument } from '../storage/warm-ups';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { SplitLayout } from '../ui/split-layout';
import { Text } from '../ui/text';
import { CaptionedNote } from './exercise/captioned-note';
import { PromptText } from './exercise/prompt-text';
import { ToneFailureNotice } from './exercise/tone-failure-notice';
import { NotePicker } from './note-picker';
import { StackScreen } from './stack-screen';

interface ComfortableNoteScreenProps {
  title: string;
  parentHref: Href;
}

/** Shown in place of a tool for as long as `useSingingRange` returns null. */
export function ComfortableNoteScreen(props: ComfortableNoteScreenProps): ReactNode {
  const [, updateSetup] = useDocument(warmUpSetupDocument);
  const [midi, setMidi] = useState(DEFAULT_RANGE.lowMidi);
  const summary = (
    <>
      <PromptText>Which note feels easy?</PromptText>
      <Text color="textMuted" align="center">
        Tap the keys and hum along. We’ll stay near the note you choose until you’ve done a Range
        Check.
      </Text>
      <Row>
        <CaptionedNote caption="Comfortable note" midi={midi} />
      </Row>
    </>
  );
  return (
    <StackScreen
      isWide
      {...props}
      footer={
        <Button label="Use this note" onPress={() => updateSetup({ comfortableMidi: midi })} />
      }
    >
      <ToneFailureNotice />
      <SplitLayout summary={summary}>
        <NotePicker midi={midi} onChange={setMidi} />
      </SplitLayout>
    </StackScreen>
  );
}
