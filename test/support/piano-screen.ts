import { fireEvent, screen } from '@testing-library/react-native';

/** Plays keys as a screen reader does. */
export function activateKeys(...noteNames: string[]) {
  for (const name of noteNames) {
    fireEvent(screen.getByLabelText(new RegExp(`^${name}(,|$)`)), 'accessibilityAction');
  }
}

export const getFingering = () =>
  screen.getAllByLabelText(/, finger/).map((key) => key.props['aria-label']);
