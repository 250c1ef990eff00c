/** Registers the worker that `scripts/build-service-worker.ts` adds to an exported site. */
export function registerOfflineCache(): void {
  // Insecure pages and some private windows have no service workers.
  if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/service-worker.js');
}
