import type {
  AccountResponse,
  AlertResponse,
  AnalysisResponse,
  AssetDetailResponse,
  CandleResponse,
  IndexValues,
  MarketIndexResponse,
  MarketResponse,
  OpinionResponse,
  RatedAsset,
  WatchlistItem,
} from '@/api/types';

export const USER_ID = 'user-1';

function defineBuilder<T>(defaults: T) {
  return (overrides: Partial<T> = {}): T => ({ ...defaults, ...overrides });
}

/** Returns an unsigned JWT; the app reads its subject and never verifies it. */
export function buildToken(userId = USER_ID, sessionId = 'session-1') {
  const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');
  return `${encodeSegment({ alg: 'HS256' })}.${encodeSegment({ sub: userId, jti: sessionId })}.signature`;
}

export const buildAccount = defineBuilder<AccountResponse>({
  id: USER_ID,
  createdAt: '2026-01-02T09:00:00Z',
  disclaimerAcceptedAt: '2026-01-02T08:59:00Z',
  tier: 'free',
  pushEnabled: true,
  digestEnabled: false,
  billingAccountToken: '6f1c2a52-8f0e-4a54-9a55-0c5d3c1b7e10',
  subscription: null,
});

export const buildMarket = defineBuilder<MarketResponse>({
  id: 'US',
  name: 'U.S. stocks',
  timezone: 'America/New_York',
  closeTime: '16:00',
  currency: 'USD',
  active: true,
});

export const buildAsset = defineBuilder<RatedAsset>({
  id: 'asset-aapl',
  ticker: 'AAPL',
  title: 'AAPL',
  name: 'Apple Inc.',
  nameLocal: null,
  marketId: 'US',
  marketName: 'U.S. stocks',
  currency: 'USD',
  listed: true,
  lastClose: 243.85,
  lastCloseDate: '2026-01-08',
  changePct: 1.24,
  rating: 'B',
  ratingAsOf: null,
});

export const buildCandle = defineBuilder<CandleResponse>({
  date: '2026-01-08',
  open: 241,
  high: 245,
  low: 240,
  close: 243.85,
  volume: 50_000_000,
});

export const buildIndexValues = defineBuilder<IndexValues>({
  date: '2026-01-08',
  aiOpinion: 55,
  rating: 'B',
  volumeIndex: 58,
  volumeLevel: 'middle',
  trendIndex: 71,
  trendLevel: 'high',
  volatilityIndex: 34,
  volatilityLevel: 'low',
});

export const buildAnalysis = defineBuilder<AnalysisResponse>({
  ...buildIndexValues(),
  assetId: 'asset-aapl',
  runId: 'run-1',
  modelsOk: 3,
  analysedAt: '2026-01-08T21:34:00Z',
  agreement: { direction: 'bullish', modelCount: 2 },
  previous: null,
});

export const buildOpinion = defineBuilder<OpinionResponse>({
  id: 'opinion-a',
  assetId: 'asset-aapl',
  runId: 'run-1',
  modelName: 'Model A',
  status: 'ok',
  rating: 'B',
  locked: false,
  confidence: 80,
  rationale: 'The close is above the 50-day average on rising volume.',
});

const LOCKED = { locked: true, confidence: undefined, rationale: undefined };

/** What a guest or a free member receives. */
export const buildAssetDetail = defineBuilder<AssetDetailResponse>({
  asset: buildAsset(),
  candles: [buildCandle({ date: '2026-01-07', close: 240.86 }), buildCandle()],
  analysis: buildAnalysis(),
  opinions: [
    buildOpinion(),
    buildOpinion({ id: 'opinion-b', modelName: 'Model B', rating: 'N', ...LOCKED }),
    buildOpinion({ id: 'opinion-c', modelName: 'Model C', rating: 'SB', ...LOCKED }),
  ],
  unratedReason: null,
});

export const buildMarketIndex = defineBuilder<MarketIndexResponse>({
  ...buildIndexValues({ aiOpinion: 32 }),
  marketId: 'US',
  fearGreed: 66,
  zone: 'greed',
  analysedAt: '2026-01-08T21:34:00Z',
  asOf: null,
  previous: null,
  assetCount: 100,
  ratingCounts: [
    { rating: 'SBE', assetCount: 4 },
    { rating: 'BE', assetCount: 11 },
    { rating: 'N', assetCount: 20 },
    { rating: 'B', assetCount: 41 },
    { rating: 'SB', assetCount: 24 },
  ],
  changedAssets: [],
  strongestAssets: [],
});

export function buildWatchlistItem({ asset = buildAsset(), ...overrides }: Partial<WatchlistItem> = {}) {
  return {
    assetId: asset.id,
    asset,
    alertOn: true,
    previousRating: 'B',
    directionChanged: false,
    paused: false,
    ...overrides,
  } satisfies WatchlistItem;
}

export const buildAlert = defineBuilder<AlertResponse>({
  id: 'alert-1',
  kind: 'direction_change',
  marketId: 'US',
  marketName: 'U.S. stocks',
  date: '2026-01-08',
  assetId: 'asset-aapl',
  asset: { id: 'asset-aapl', ticker: 'AAPL', title: 'AAPL', name: 'Apple Inc.', nameLocal: null },
  fromRating: 'B',
  toRating: 'BE',
  createdAt: '2026-01-08T21:34:00Z',
  read: false,
});
