import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from './confirm-dialog';

jest.useFakeTimers();

it.each([
  ['ignores the second half of a double tap', 200, 0],
  ['accepts a later tap', 500, 1],
])('%s', (_description, delayMs, expectedCount) => {
  const onConfirm = jest.fn();
  render(
    <ConfirmDialog
      title="Delete this take?"
      message="It will be gone for good."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
});
