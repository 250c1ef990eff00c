import type { Page } from '@playwright/test';

// Declares the `pendingDatabaseCallCount` global.
import type {} from '../../app/observed-database';

/** Without an icon, Chromium requests /favicon.ico and logs the 404. */
const EMPTY_PAGE = { contentType: 'text/html', body: '<link rel="icon" href="data:," />' };

/** Call before a reload, because the screen shows a change before it is durable. */
export async function waitForSaves(page: Page) {
  await page.waitForFunction(() => pendingDatabaseCallCount === 0);
}

/** Gives access to the app's storage without launching the app. */
export async function openEmptyPage(page: Page) {
  await page.route('/empty', (route) => route.fulfill(EMPTY_PAGE), { times: 1 });
  await page.goto('/empty');
}

/** Writes `entries` to the app's IndexedDB database. They take effect at the next navigation. */
export async function writeStoredEntries(page: Page, entries: Record<string, string>) {
  await openEmptyPage(page);
  await page.evaluate(async (jsonByName) => {
    const request = indexedDB.open('vocal-pitch-practice');
    request.onupgradeneeded = () => request.result.createObjectStore('stores');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('stores', 'readwrite');
    for (const [name, json] of Object.entries(jsonByName))
      transaction.objectStore('stores').put(json, name);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
}
