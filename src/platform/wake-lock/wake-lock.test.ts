import { describeWakeLockContract } from '../../../test/contracts/wake-lock-contract';
import { createWakeLock } from './wake-lock';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag: string) => Promise.resolve().then(() => mockActiveTags.add(tag)),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

describeWakeLockContract(createWakeLock, () => mockActiveTags.size > 0);
