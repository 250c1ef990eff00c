import type { Page } from '@playwright/test';

/** Writes `entries` to the app's IndexedDB database. They take effect at the next navigation. */
export async function writeStoredEntries(page: Page, entries: Record<string, string>) {
  await page.goto('/');
  await page.getByText('today').waitFor();
  await page.evaluate(async (jsonByName) => {
    const request = indexedDB.open('vocal-pitch-practice');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('stores', 'readwrite');
    for (const [name, json] of Object.entries(jsonByName))
      transaction.objectStore('stores').put(json, name);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
}
