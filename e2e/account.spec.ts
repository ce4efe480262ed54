import { expect, test } from './support/app';
import { runUnanimousDay } from './support/server';

test('watchlist limit: the sixth star opens the Paywall and adds nothing', async ({ app }) => {
  await app.launch();
  await app.signIn();
  for (const ticker of ['AAPL', 'MSFT', 'NVDA', 'TSLA', 'AMZN']) await app.starAsset(ticker);

  await app.openAsset('META');
  await app.getButton('Add to watchlist').click();

  await expect(app.getText('Your free watchlist is full at 5 assets.')).toBeVisible();
  await app.page.goto('/watchlist');
  await expect(app.getText(/^5 of 5 assets/)).toBeVisible();
  await expect(app.getText('META')).toBeHidden();
});

test('purchase unlock: the monthly plan shows rationales and history and removes the ads', async ({
  app,
  page,
}) => {
  await runUnanimousDay('US', 'B');
  await app.launch();
  await app.signIn();
  await app.openTab('Search');
  await expect(app.getText('Advertisement').last()).toBeVisible();
  await app.openAsset('AAPL');
  await app.getButton('Reasoning is locked. Unlock').first().click();

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await app.getButton(/^Subscribe for .* a month$/).click();

  await expect(app.getText('The rationale of Model C.')).toBeVisible();
  await expect(app.getText('90 days · hold to inspect')).toBeVisible();
  await app.goBack();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(app.getText('Advertisement')).toHaveCount(0);
});

test('delete account: the app signs out, and the same address starts with an empty watchlist', async ({
  app,
}) => {
  await app.launch();
  await app.signIn();
  await app.starAsset('AAPL');
  await app.openTab('Settings');

  await app.getButton('Delete account').click();
  await app.getButton('Delete my account').click();

  await expect(app.getButton('Sign in')).toBeVisible();
  await app.signIn();
  await expect(app.getText('Star assets to follow them.')).toBeVisible();
});
