import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProgressionLoader } from '../progression-loader';
import { ProgressionEditor } from './progression-editor';

export function EditProgressionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProgressionLoader id={id}>
      {(progression) =>
        progression.builtIn ? (
          <Redirect href={{ pathname: '/progressions/new', params: { sourceId: id } }} />
        ) : (
          <ProgressionEditor existingId={id} initialDraft={progression} />
        )
      }
    </ProgressionLoader>
  );
}
