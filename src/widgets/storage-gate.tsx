import { hide as hideSplashScreen } from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactNode, useEffect, useState } from 'react';

import { InsecureContextError } from '../core/errors/insecure-context-error';
import type { Database } from '../ports/database';
import { NewerFormatError } from '../storage/format-version';
import { openStorage, type Storage } from '../storage/storage';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { Spinner } from '../ui/spinner';
import { ThemeProvider } from '../ui/theme-provider';

const PROBLEMS = {
  'other-tab': {
    icon: AppWindow,
    title: 'Already open in another tab',
    message:
      'To keep your takes safe, the app runs in one tab at a time. Carry on there, or close that tab and this one will open by itself.',
  },
  'newer-format': {
    icon: Download,
    title: 'Please update the app',
    message:
      'Your takes and history were saved by a newer version. They are untouched, and will open once you update.',
  },
  'insecure-context': {
    icon: ShieldAlert,
    title: 'This page is not secure',
    message:
      'Browsers allow the microphone and saved takes only on secure pages. Open the app at an https:// address, or on localhost.',
  },
  'load-failed': {
    icon: CircleAlert,
    title: 'Your practice could not be opened',
    message:
      'Nothing has been changed or erased. Check that this device has some free space, then try again.',
  },
};

type Problem = keyof typeof PROBLEMS;

function classifyError(error: unknown): Problem {
  if (error instanceof NewerFormatError) return 'newer-format';
  return error instanceof InsecureContextError ? 'insecure-context' : 'load-failed';
}

interface StorageGateProps {
  database: Database;
  children: (storage: Storage) => ReactNode;
}

/** Renders `children` once this instance holds the lock and the launch store has loaded. */
export function StorageGate({ database, children }: StorageGateProps): ReactNode {
  const [storage, setStorage] = useState<Storage | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    database
      .acquireLock(() => setProblem('other-tab'))
      .then(() => openStorage(database))
      .then(setStorage, (error: unknown) => setProblem(classifyError(error)));
  }, [database, retryCount]);

  const isOpening = storage === null && problem === null;
  useEffect(() => {
    if (!isOpening) hideSplashScreen();
  }, [isOpening]);

  function retryOpening(): void {
    setProblem(null);
    setRetryCount(retryCount + 1);
  }

  if (storage !== null) return children(storage);
  const retryAction = { label: 'Try again', onPress: retryOpening };
  return (
    // The stored theme is unknown until storage has opened.
    <ThemeProvider theme="system">
      {problem === null ? (
        <Spinner label="Opening" />
      ) : (
        <Screen title="Vocal Pitch Practice">
          <EmptyState
            {...PROBLEMS[problem]}
            action={problem === 'load-failed' ? retryAction : undefined}
          />
        </Screen>
      )}
    </ThemeProvider>
  );
}
