export const CHUNK_LENGTH = 512;

const TICK_INTERVAL_MS = 10;

/** Calls `onChunkDue` once per `CHUNK_LENGTH` samples of real time. Returns the stop function. */
export function startChunkTimer(sampleRate: number, onChunkDue: () => void): () => void {
  const chunkDurationMs = (1000 * CHUNK_LENGTH) / sampleRate;
  let nextDueMs = Date.now() + chunkDurationMs;
  let isRunning = true;
  const timer = setInterval(() => {
    const nowMs = Date.now();
    while (isRunning && nextDueMs <= nowMs) {
      nextDueMs += chunkDurationMs;
      onChunkDue();
    }
  }, TICK_INTERVAL_MS);
  return () => {
    isRunning = false;
    clearInterval(timer);
  };
}
