import type { Page } from '@playwright/test';

/** Makes Chromium refuse to store more than `quotaSize` bytes for the page's origin. */
export async function setStorageQuota(page: Page, quotaSize: number) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}
