export function registerOfflineCache(): void {
  // The phone app contains all of its files.
}
