import { describeWakeLockContract } from '../../../test/contracts/wake-lock-contract';
import { setDocumentHidden } from '../../../test/native/browser-document';
import { flushPromises } from '../../../test/support/flush-promises';
import { createWakeLock } from './wake-lock.web';

const sentinels = new Set();

async function requestSentinel() {
  await Promise.resolve();
  if (document.hidden) throw new DOMException('The page is not visible', 'NotAllowedError');
  const sentinel = { release: async () => sentinels.delete(sentinel) };
  sentinels.add(sentinel);
  return sentinel;
}

beforeEach(() => {
  sentinels.clear();
  const value = { wakeLock: { request: requestSentinel } };
  Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
});

describeWakeLockContract(createWakeLock, () => sentinels.size > 0);

it('requests the lock again when the tab becomes visible', async () => {
  setDocumentHidden(true);
  createWakeLock().acquireLock();
  await flushPromises();
  setDocumentHidden(false);
  await flushPromises();
  expect(sentinels.size).toBe(1);
});
