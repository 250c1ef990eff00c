export function createFakeWakeLock() {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount++;
      return () => {
        lockCount--;
      };
    },
    isHeld: () => lockCount > 0,
  };
}
