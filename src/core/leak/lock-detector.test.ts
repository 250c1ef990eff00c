import { createLockDetector } from './lock-detector';

/** What subtracting a solo piano achieves under a voice. */
const SOLO_BENEFIT = 0.18;

function judgeThreeBlocks({ isEchoMasked }: { isEchoMasked: boolean }) {
  const detector = createLockDetector();
  return Array.from({ length: 3 }, () => detector.judgeBenefit(SOLO_BENEFIT, isEchoMasked));
}

test('a small benefit confirms the offset of a masked echo', () => {
  expect(judgeThreeBlocks({ isEchoMasked: true })).toContain('locked');
});

test('a small benefit does not prove a leak', () => {
  expect(judgeThreeBlocks({ isEchoMasked: false })).not.toContain('locked');
});
