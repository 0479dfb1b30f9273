// Retakes docs/images from the web build, on a throwaway server that holds the demo's templates.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { BROWSER, PHONE } from '../e2e/support/chromium.js';
import { handheldOn } from '../e2e/support/handheld.js';
import { openSite } from '../server/__tests__/support/liveSite.js';
import { ROOT } from './freshness.js';
import { playScenes } from './screenshots/scenes.js';

const STRIPS = {
  overview: ['home', 'fill', 'blocked', 'offline'],
  picker: ['fill', 'blocked', 'confirm', 'offer'],
  supervisor: ['team', 'filter', 'filtered', 'record'],
  administrator: ['templates', 'editor', 'changes', 'versions'],
};

const STRIP_STYLE = `
  body { display: inline-flex; gap: 24px; margin: 0 }
  img { border: 1px solid #c4cad6; border-radius: 18px }`;

/** The screen once two shots in a row agree, so that no fade is caught half way. */
async function stillOf(page, previous) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(300);
  const shot = await page.screenshot({ scale: 'css' });
  return previous?.equals(shot) ? shot : stillOf(page, shot);
}

const site = await openSite({}, { postgres: false });
const browser = await chromium.launch(BROWSER);
try {
  const shots = {};
  await playScenes({
    site,
    newHandheld: async () =>
      handheldOn(await browser.newPage({ ...PHONE, viewport: { width: 360, height: 720 } }), site.url),
    shoot: async (name, { page }) => (shots[name] = await stillOf(page)),
  });

  const sheet = await browser.newPage({ viewport: { width: 1600, height: 800 } });
  for (const [strip, names] of Object.entries(STRIPS)) {
    const images = names.map((name) => `<img src="data:image/png;base64,${shots[name].toString('base64')}">`);
    await sheet.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images.join('')}`);
    const path = join(ROOT, `docs/images/${strip}.png`);
    await sheet.locator('body').screenshot({ path, omitBackground: true });
    console.log(path);
  }
} finally {
  await browser.close();
  await site.close();
}
