import browserTests from '../playwright.config.js';

export default { ...browserTests, testDir: '.', timeout: 20 * 60_000 };
