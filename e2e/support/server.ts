import { create as createHttpClient } from 'axios';

import { API_URL } from './addresses';

const apiClient = createHttpClient({ baseURL: API_URL, proxy: false });

/** A model's rating and confidence, or null for a model that fails. */
type Reply = [rating: string, confidence: number] | null;

/** Runs the real pipeline on the market's next trading day. Each model gives every asset its reply. */
export async function runTradingDay(marketId: string, replies: Reply[]): Promise<void> {
  await apiClient.post(
    `/e2e/markets/${marketId}/runs`,
    replies.map((reply) => reply && { rating: reply[0], confidence: reply[1] }),
  );
}

export function runUnanimousDay(marketId: string, rating: string): Promise<void> {
  return runTradingDay(marketId, Array(3).fill([rating, 70]));
}

/** Runs the demo models on the next trading day of every market. */
export async function runDemoDay(): Promise<void> {
  await apiClient.post('/dev/next-trading-day');
}

export async function getNewestRunState(marketId: string): Promise<string> {
  const { data } = await apiClient.get('/ready');
  return data.markets.find((market) => market.marketId === marketId).state;
}

export async function getMailedCode(address: string): Promise<string> {
  return (await apiClient.get('/dev/mail', { params: { address } })).data.code;
}

export async function findAssetId(ticker: string): Promise<string> {
  return (await apiClient.get('/search', { params: { q: ticker } })).data[0].id;
}
