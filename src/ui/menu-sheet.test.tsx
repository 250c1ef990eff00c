import { fireEvent, render, screen } from '@testing-library/react-native';
import Share from 'lucide-react-native/icons/share';
import { Platform } from 'react-native';

import { MenuSheet } from './menu-sheet';

function selectExport(onPress: () => unknown, onClose = jest.fn()) {
  const actions = [{ label: 'Export', icon: Share, onPress }];
  render(<MenuSheet title="Warmup" actions={actions} onClose={onClose} />);
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
}

it('closes before it runs the selected action, once', () => {
  const events: string[] = [];
  selectExport(
    () => events.push('action'),
    jest.fn(() => events.push('close')),
  );
  expect(events).toEqual(['close', 'action']);
});

it('defers the action until the native dismissal on iOS only', () => {
  const checkIsDismissed = jest.fn(() => screen.queryByText('Warmup') === null);
  selectExport(checkIsDismissed);
  expect(checkIsDismissed).toHaveReturnedWith(Platform.OS === 'ios');
});
