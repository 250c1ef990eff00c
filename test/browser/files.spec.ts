/** Runs the `Files` contract against the browser adapter, bundled into an empty page. */
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { FILES_CONTRACT } from '../contracts/files-contract';
import { expect, test } from './fixtures';
import { setStorageQuota } from './storage-quota';

function bundleModule(path: string, globalName?: string) {
  return buildSync({ entryPoints: [path], bundle: true, write: false, globalName }).outputFiles[0]
    .text;
}

async function openContractPage(page: Page) {
  await page.route('/contract', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('/writer-worker.web', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: bundleModule('src/platform/files/writer-worker.web.ts'),
    }),
  );
  await page.exposeFunction('fillStorage', () => setStorageQuota(page, 500_000));
  await page.goto('/contract');
  await page.addScriptTag({ content: bundleModule('src/platform/files/files.web.ts', 'adapter') });
  await page.addScriptTag({
    content: bundleModule('test/contracts/files-contract.ts', 'contract'),
  });
}

for (const [index, { name, expected }] of FILES_CONTRACT.entries()) {
  test(name, async ({ page }) => {
    await openContractPage(page);

    const actual = await page.evaluate(`contract.FILES_CONTRACT[${index}].run({
      files: adapter.createFiles(),
      pickFile: (bytes) => URL.createObjectURL(new Blob([bytes])),
      fillStorage,
    })`);

    expect(actual).toEqual(expected);
  });
}
