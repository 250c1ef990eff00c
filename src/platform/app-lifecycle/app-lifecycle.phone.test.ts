import { AppState } from 'react-native';

import { createAppLifecycle } from './app-lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', [['foreground']]],
  ['background', [['background']]],
  ['inactive', []],
])('reports the native state "%s" as %j', (nativeState, expectedCalls) => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToState(listener);
  const [, emitChange] = addEventListener.mock.lastCall;
  emitChange(nativeState);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppLifecycle().subscribeToState(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
