import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { AppProviders } from '../src/features/shell/app-providers';
import { useRuntime } from '../src/live/runtime-context';
import { createFakeServices } from './stand-ins/fake-services';

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Finds each button by its label, which is faster than by role on a screen with a keyboard. */
export async function pressButtons(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime();
  }
}

/** Presses a button of a confirmation dialog, late enough not to count as a double tap. */
export async function confirmDialog(name: string) {
  await advanceTime(500);
  await pressButton(name);
}

function RuntimeObserver({ onRuntime }) {
  const runtime = useRuntime();
  useEffect(() => void onRuntime(runtime), [onRuntime, runtime]);
  return null;
}

/** Renders the whole app at `url` over fake services, and turns on Jest's fake timers. */
export async function renderApp(url: string, services = createFakeServices()) {
  const onRuntime = jest.fn();
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <RuntimeObserver onRuntime={onRuntime} />
        {children}
      </AppProviders>
    ),
  });
  // The fonts load first, then storage opens, then the screen loads its own data.
  for (let stage = 0; stage < 3; stage++) await advanceTime();
  const [runtime] = onRuntime.mock.lastCall ?? [];
  return { services, runtime, storage: runtime?.storage };
}
