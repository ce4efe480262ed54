import { expect, test, type App } from './support/app';
import { runUnanimousDay } from './support/server';

/** Returns the bodies of the pushes that reach the app from now on. The array grows as they arrive. */
function recordPushes(app: App): string[] {
  const bodies: string[] = [];
  app.page.on('response', async (response) => {
    if (!response.url().endsWith('/dev/pushes/drain') || response.request().method() !== 'POST') return;
    const pushes = await response.json().catch(() => []);
    bodies.push(...pushes.map((push) => push.body));
  });
  return bodies;
}

async function watchBullishApple(app: App): Promise<void> {
  await runUnanimousDay('US', 'B');
  await app.launch();
  await app.signIn();
  await app.starAsset('AAPL');
}

test('a guest stars an asset, signs in, and follows its push to the inbox and the asset', async ({ app }) => {
  await runUnanimousDay('US', 'B');
  await app.launch();
  await app.openAsset('AAPL');
  await app.getButton('Add to watchlist').click();
  await app.editWatchlist(() => app.completeSignIn());
  await app.goBack();

  await runUnanimousDay('US', 'BE');
  await app.getButton(/^Notification: AAPL · U\.S\. stocks, Bullish → Bearish/).click();
  await expect(app.getButton(/^AI Opinion Index/)).toHaveText(/−50\s*Bearish/);
  await app.goBack();
  await app.openTab('Alerts');
  await app.getButton(/^AAPL, Bullish to Bearish/).click();

  await expect(app.getButton('Remove from watchlist')).toBeVisible();
});

test('direction alert: Bullish to Bearish gives one push and one inbox record', async ({ app }) => {
  await watchBullishApple(app);
  await app.openTab('Alerts');
  const pushBodies = recordPushes(app);

  await runUnanimousDay('US', 'BE');

  await expect(app.getText('Bullish → Bearish')).toHaveCount(1);
  expect(pushBodies).toEqual(['Bullish → Bearish · AI Opinion Index −50']);
});

test('no repeat alert: Strong Bearish after Bearish sends no push', async ({ app }) => {
  await watchBullishApple(app);
  const pushBodies = recordPushes(app);
  await runUnanimousDay('US', 'BE');
  await expect.poll(() => pushBodies.length).toBe(1);

  await runUnanimousDay('US', 'SBE');

  // A push for Strong Bearish would arrive no later than the push of the next real change.
  await runUnanimousDay('US', 'N');
  await expect.poll(() => pushBodies).toContain('Bearish → Neutral · AI Opinion Index 0');
  expect(pushBodies).toHaveLength(2);
});
