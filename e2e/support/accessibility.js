import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Runs axe in light and dark. With SCREENSHOTS set to a folder, it also saves how the screen looks in each. */
export async function expectAccessible(page, name) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Contrast is judged once fades and the change of theme have finished.
    await expect(async () => {
      const { violations } = await page.evaluate(() => window.axe.run());
      const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(grave.map(({ id, nodes }) => `${name}, ${colorScheme}: ${id}: ${nodes[0].html}`)).toEqual([]);
    }).toPass({ timeout: 10_000 });
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
  }
}
