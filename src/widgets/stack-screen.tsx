import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../ui/screen';
import { useDocumentTitle } from './use-document-title';

export interface StackScreenProps extends Omit<ScreenProps, 'onBack'> {
  /** Where Back leads when the screen was opened directly by its address. */
  parentHref?: Href;
}

export function navigateBack(parentHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}

/** A screen above the tabs, with a way back. */
export function StackScreen({ parentHref, ...screenProps }: StackScreenProps): ReactNode {
  useDocumentTitle(screenProps.title);
  return <Screen {...screenProps} onBack={() => navigateBack(parentHref)} />;
}
