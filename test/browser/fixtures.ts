import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

/** Collects console warnings and errors, uncaught exceptions and requests to other hosts. */
export function collectProblems(page: Page) {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(message.text());
  });
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') problems.push(request.url());
  });
  return problems;
}

/** Playwright's `test`, which also fails on anything that `collectProblems` finds. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = collectProblems(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export async function waitForPaint(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Runs axe in both themes; fails on a WCAG A or AA violation, or any serious finding. */
export async function expectAccessiblePage(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const findings = violations
      .filter(
        ({ impact, tags }) =>
          impact === 'serious' ||
          impact === 'critical' ||
          tags.some((tag) => /^wcag2\d?aa?$/.test(tag)),
      )
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
    expect(findings, `axe findings in the ${colorScheme} theme`).toEqual([]);
  }
}

export { expect };
