import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createProgressionDraft, duplicateProgression } from '../../../core/model/progression';
import { useDocument } from '../../../live/storage/use-document';
import { pianoSetupDocument } from '../../../storage/piano-setup';
import { ProgressionLoader } from '../progression-loader';
import { ProgressionEditor } from './progression-editor';

/** Starts empty, or as a copy of the progression in the `sourceId` parameter. */
export function NewProgressionScreen(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const [{ key }] = useDocument(pianoSetupDocument);
  if (sourceId === undefined) {
    return <ProgressionEditor initialDraft={createProgressionDraft(key)} />;
  }
  return (
    <ProgressionLoader id={sourceId}>
      {(source) => <ProgressionEditor initialDraft={duplicateProgression(source)} />}
    </ProgressionLoader>
  );
}
