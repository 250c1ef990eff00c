import type { Page } from '@playwright/test';

import { expect } from '../fixtures';
import { Singer } from './singer';
import { waitForSaves } from './stored-entries';

const VIBRATO = { rateHz: 6, widthCents: 70 };

/** Any of the four exercise screens, with a scripted singer. */
export class ExercisePage {
  readonly singer: Singer;

  constructor(private readonly page: Page) {
    this.singer = new Singer(page);
  }

  async open(path: string, parameters: Record<string, string> = {}) {
    await this.page.goto(`${path}?${new URLSearchParams({ ...parameters, scripted: '' })}`);
  }

  async pressButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text, { exact: true }).last()).toBeVisible();
  }

  /** Sings one note with a trained singer's vibrato, and then takes a breath. */
  async singNote(midi: number, durationSec: number) {
    await this.singer.singFast([
      { midi, durationSec, vibrato: VIBRATO },
      { midi: null, durationSec: 0.4 },
    ]);
  }

  async singAfterTone(midi: number, durationSec: number) {
    await this.expectText('Your turn: sing it');
    await this.singNote(midi, durationSec);
  }

  /** Reloads the app on History, once Home's summary shows the result and it is durable. */
  async reloadOnHistory(homeSummary: string | RegExp) {
    await this.pressButton('Back');
    await expect(this.page.getByText(homeSummary)).toBeVisible();
    await waitForSaves(this.page);
    await this.page.goto('/history');
  }
}
