import type { Page } from '@playwright/test';

export class MonitorPage {
  constructor(private readonly page: Page) {}

  getNote(name: string) {
    return this.page.getByRole('img', { name, exact: true });
  }

  getIntonation() {
    return this.page.getByText(/^(Flat|In tune|Sharp) · /);
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }
}
