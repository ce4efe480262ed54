import { randomUUID } from 'node:crypto';

import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { findAssetId, getMailedCode } from './server';

/** Drives the app as a user does. Screens that the navigator keeps mounted but hidden never match. */
export class App {
  readonly emailAddress = `${randomUUID()}@example.com`;

  constructor(readonly page: Page) {}

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async launch(): Promise<void> {
    await this.page.goto('/');
    await this.getButton('I understand').click();
    await expect(this.getText('Market Analysis')).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  async search(query: string): Promise<void> {
    await this.openTab('Search');
    await this.page.getByRole('searchbox').fill(query);
  }

  async openAssetLink(ticker: string): Promise<void> {
    await this.page.goto(`/asset/${await findAssetId(ticker)}`);
  }

  async openAsset(ticker: string): Promise<void> {
    await this.search(ticker);
    await this.getButton(new RegExp(`^${ticker}`))
      .first()
      .click();
  }

  async goBack(): Promise<void> {
    await this.getButton('Back').click();
  }

  /** Waits until the server has stored the edit that `action` makes. */
  async editWatchlist(action: () => Promise<void>): Promise<void> {
    const response = this.page.waitForResponse(
      (response) =>
        response.url().endsWith('/watchlist') && response.request().method() === 'PUT' && response.ok(),
    );
    await action();
    await response;
  }

  async starAsset(ticker: string): Promise<void> {
    await this.openAsset(ticker);
    await this.editWatchlist(() => this.getButton('Add to watchlist').click());
    await this.goBack();
  }

  /** Completes the open Sign-in sheet through the hosted page and the mailed code. */
  async completeSignIn(): Promise<void> {
    const popupOpened = this.page.waitForEvent('popup');
    await this.getButton('Continue with email').click();
    const popup = await popupOpened;
    await popup.getByLabel('Email address').fill(this.emailAddress);
    await popup.getByRole('button', { name: 'Send code' }).click();
    await expect(popup.getByRole('textbox', { name: 'Sign-in code' })).toBeVisible();
    await popup.getByRole('textbox', { name: 'Sign-in code' }).fill(await getMailedCode(this.emailAddress));
    await popup.getByRole('button', { name: 'Sign in' }).click();
    await expect(this.getButton('Continue with email')).toBeHidden({ timeout: 60_000 });
  }

  async signIn(): Promise<void> {
    await this.openTab('Watchlist');
    await this.getButton('Sign in').click();
    await this.completeSignIn();
    await expect(this.getButton('Sign in')).toBeHidden();
  }
}

/** Adds the `app` fixture, and fails a test whose page throws. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(new App(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
