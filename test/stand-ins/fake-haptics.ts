export function createFakeHaptics() {
  let successCount = 0;
  return {
    signalSuccess() {
      successCount++;
    },
    getSuccessCount: () => successCount,
  };
}
