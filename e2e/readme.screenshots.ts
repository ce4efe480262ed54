import { expect, test } from './support/app';
import { runDemoDay } from './support/server';

// Long enough for the gauges and bars to ease to their values.
const ANIMATION_DURATION_MS = 1500;
// A few new days usually give the inbox a section for today.
const NEW_DAY_COUNT = 2;

test('capture the screenshots of the README', async ({ app, page }) => {
  async function captureScreen(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  for (let dayIndex = 0; dayIndex < NEW_DAY_COUNT; dayIndex += 1) await runDemoDay();
  await app.launch();
  await app.getButton(/demo/i).click();
  await app.getButton(/^Sign in as a subscriber/).click();
  await expect(app.getText('Advertisement')).toBeHidden();
  await page.reload();

  await expect(app.getText('Fear & Greed')).toBeVisible();
  await captureScreen('home');

  await app.openTab('Watchlist');
  await expect(app.getButton(/^AAPL/)).toBeVisible();
  await captureScreen('watchlist');

  await app.openTab('Alerts');
  await expect(app.getButton('Mark all read')).toBeVisible();
  await captureScreen('alerts');

  await app.openAsset('AAPL');
  await expect(app.getText('What each model sees')).toBeVisible();
  await captureScreen('asset');
});
