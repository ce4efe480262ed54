import { API_URL } from './support/addresses';
import { expect, test } from './support/app';
import { getNewestRunState, runTradingDay } from './support/server';

test('first launch: Home opens only after the disclaimer is accepted', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getText('Before you start')).toBeVisible();
  await expect(app.getText('Market Analysis')).toBeHidden();

  await app.getButton('I understand').click();

  await expect(app.getText('Fear & Greed')).toBeVisible();
});

test('a link opens its asset only after the disclaimer is accepted', async ({ app }) => {
  await app.openAssetLink('AAPL');
  await expect(app.getText('Before you start')).toBeVisible();
  await expect(app.getText('AAPL')).toBeHidden();

  await app.getButton('I understand').click();

  await expect(app.getText('What each model sees')).toBeVisible();
});

test('search by ticker: the row shows the last close, the change and a rating', async ({ app }) => {
  await app.launch();

  await app.search('AAPL');

  await expect(app.getButton(/^AAPL/)).toHaveText(
    /\$\d+\.\d\d.*\d\.\d\d%.*U\.S\. stocks.*(Bullish|Neutral|Bearish)/,
  );
});

test('search by name: a Korean name finds Korean stocks', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Search');
  await page.getByRole('tab', { name: 'Korean stocks' }).click();

  await app.search('삼성');

  await expect(app.getButton(/^삼성/)).toHaveText([/삼성전자.*005930/, /삼성SDI.*006400/]);
});

test('empty search: an unknown name matches nothing', async ({ app }) => {
  await app.launch();

  await app.search('zzzz');

  await expect(app.getText('No matching assets.')).toBeVisible();
});

test('opinion score: B/80, N/50 and SB/70 give +55, Bullish', async ({ app }) => {
  await runTradingDay('US', [
    ['B', 80],
    ['N', 50],
    ['SB', 70],
  ]);
  await app.launch();

  await app.openAsset('AAPL');

  await expect(app.getButton(/^AI Opinion Index/)).toHaveText(/\+55\s*Bullish/);
});

test('partial run: the asset shows two models and notes the third', async ({ app }) => {
  await runTradingDay('US', [['B', 80], null, ['SB', 70]]);
  await app.launch();

  await app.openAsset('AAPL');

  expect(await getNewestRunState('US')).toBe('partial');
  await expect(app.getText('1 model unavailable')).toBeVisible();
  await expect(app.getText(/^(Both|All 2) models are bullish$/)).toBeVisible();
});

test('offline: a cold start shows the cached indices under the banner', async ({ app, page }) => {
  await app.launch();
  const gaugeLabel = await app.getButton(/^Fear & Greed/).getAttribute('aria-label');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('fearGreed');

  // The browser's own offline mode would also cut off the bundle, which a phone has installed.
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();

  await expect(app.getText(/^Offline, showing data from/)).toBeVisible();
  await expect(app.getButton(/^Fear & Greed/)).toHaveAccessibleName(gaugeLabel);
});
