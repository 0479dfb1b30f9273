// Draws every icon from one mark, a carton with a tick. Run it after changing the mark or the accent.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { BROWSER } from '../e2e/support/chromium.js';
import { ROOT } from './freshness.js';

const { expo } = JSON.parse(readFileSync(join(ROOT, 'app/app.json'), 'utf8'));
const ACCENT = expo.android.adaptiveIcon.backgroundColor;

// It stays within the circle that fits its square, since launchers cut icons round.
const MARK = `<svg viewBox="0 0 100 100" fill="none" stroke-linejoin="round" stroke-linecap="round">
  <mask id="cut">
    <rect width="100" height="100" fill="#fff" />
    <path d="M6 25 50 49 94 25M50 49V100M28 14 72 37" stroke="#000" stroke-width="3.5" />
    <path d="M60 66l7 7 14-21" stroke="#000" stroke-width="6" />
  </mask>
  <path d="M50 9 86 29V71L50 91 14 71V29Z" fill="#fff" stroke="#fff" stroke-width="8" mask="url(#cut)" />
</svg>`;

// `share` is the mark's part of the width. Android may hide all but the middle 61% of an adaptive icon.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, share: 72, ground: ACCENT },
  { file: 'assets/mark.png', size: 1024, share: 52, ground: 'none' },
  { file: 'public/icon-512.png', size: 512, share: 68, ground: ACCENT },
  { file: 'public/icon-192.png', size: 192, share: 68, ground: ACCENT },
  { file: 'public/favicon.png', size: 48, share: 88, ground: ACCENT },
];

const browser = await chromium.launch(BROWSER);
for (const { file, size, share, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: ${(100 - share) / 2}%; background: ${ground}">${MARK}</body>`);
  await page.screenshot({ path: join(ROOT, 'app', file), omitBackground: true });
}
await browser.close();
