import { buildAsset, buildAssetDetail, buildWatchlistItem } from './builders';
import { stubServer } from './stub-server';

export const FIVE_TICKERS = ['MSFT', 'NVDA', 'TSLA', 'AMZN', 'META'];

function buildTickerAsset(ticker: string) {
  return buildAsset({ id: `asset-${ticker.toLowerCase()}`, ticker, title: ticker, name: `${ticker} Inc.` });
}

export function buildTickerItem(ticker: string, alertOn = true) {
  return buildWatchlistItem({ asset: buildTickerAsset(ticker), alertOn });
}

function buildError(status: number, code: string) {
  return { status, body: { code, detail: code } };
}

/** Gives the stub server a watchlist that follows the API's rules for versions and limits. */
export function serveWatchlist(tickers: string[], limit = 5) {
  let version = 1;
  let items = tickers.map((ticker) => buildTickerItem(ticker));

  function putWatchlist({ body }) {
    if (body.version !== version) return buildError(409, 'stale_version');
    const hasAddition = body.items.some(({ assetId }) => !items.some((item) => item.assetId === assetId));
    if (hasAddition && body.items.length > limit) return buildError(403, 'watchlist_limit');
    version += 1;
    items = body.items.map(({ assetId, alertOn }) =>
      buildTickerItem(assetId.replace('asset-', '').toUpperCase(), alertOn),
    );
    return { body: { version, limit, items } };
  }

  stubServer.setResponse('GET /watchlist', () => ({ body: { version, limit, items } }));
  stubServer.setResponse('PUT /watchlist', putWatchlist);
  for (const asset of tickers.map(buildTickerAsset)) {
    stubServer.setResponse(`GET /assets/${asset.id}`, { body: buildAssetDetail({ asset }) });
  }

  return {
    putWatchlist,
    getTickers: () => items.map((item) => item.asset.ticker),
    getMutedTickers: () => items.filter((item) => !item.alertOn).map((item) => item.asset.ticker),
    addFromAnotherPhone(ticker: string) {
      version += 1;
      items = [...items, buildTickerItem(ticker)];
    },
  };
}
