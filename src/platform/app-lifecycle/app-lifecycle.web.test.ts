import { setDocumentHidden } from '../../../test/native/browser-document';
import { createAppLifecycle } from './app-lifecycle.web';

it('reports a hidden tab as hidden, not as in the background', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToState(listener);
  setDocumentHidden(true);
  setDocumentHidden(false);
  expect(listener.mock.calls).toEqual([['hidden'], ['foreground']]);
});

it('reports nothing after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribeToState(listener);
  unsubscribe();
  setDocumentHidden(true);
  expect(listener).not.toHaveBeenCalled();
});
