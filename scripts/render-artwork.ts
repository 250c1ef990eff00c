// Renders the icons and the house banner. Run with `npx tsx scripts/render-artwork.ts`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { COLORS_BY_SCHEME } from '../src/ui/theme';
import { getLaunchOptions } from '../test/browser/chromium';

const { background, accent, onAccent, inTune } = COLORS_BY_SCHEME.dark;
const FONT_DATA = readFileSync('assets/fonts/inter-semibold.ttf', 'base64');

/** A voice that slides up to a note and settles into vibrato, on a 100 by 100 canvas. */
function drawMark(scale: number, lineColor = accent, dotColor = inTune): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M15 68H21C33 68 29 32 39 32C47 32 45 54 53 54C60 54 59 37 66 37C71 37 72 44 79 44"
      fill="none" stroke="${lineColor}" stroke-width="6.5" stroke-linecap="round"/>
    <circle cx="80" cy="44" r="7.5" fill="${dotColor}"/></g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>`;
}

interface Artwork {
  path: string;
  width: number;
  height: number;
  viewBox: string;
  markup: string;
}

function defineIcon(path: string, size: number, markup: string): Artwork {
  return { path, width: size, height: size, viewBox: '0 0 100 100', markup };
}

const ARTWORK: Artwork[] = [
  defineIcon('assets/icons/icon.png', 1024, drawBackground(0) + drawMark(0.95)),
  defineIcon('assets/icons/rounded-icon.png', 512, drawBackground(22) + drawMark(0.95)),
  defineIcon('assets/icons/adaptive-icon.png', 1024, drawMark(0.66)),
  defineIcon('public/icon-192.png', 192, drawBackground(0) + drawMark(0.85)),
  defineIcon('public/icon-512.png', 512, drawBackground(0) + drawMark(0.85)),
  {
    path: 'assets/house-banner.png',
    width: 960,
    height: 150,
    viewBox: '0 0 640 100',
    markup: `<rect width="640" height="100" rx="20" fill="${accent}"/>
      <g transform="translate(14 0)">${drawMark(0.9, onAccent, onAccent)}</g>
      <g fill="${onAccent}"><text x="124" y="45" font-size="30">Sing longer with Premium</text>
      <text x="124" y="77" font-size="22">30-minute takes, charts and no ads</text></g>`,
  },
];

async function renderArtwork(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { path, width, height, viewBox, markup } of ARTWORK) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`<style>
      @font-face { font-family: Inter; src: url(data:font/ttf;base64,${FONT_DATA}) }
      body { margin: 0; font-family: Inter }</style><svg viewBox="${viewBox}">${markup}</svg>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderArtwork();
