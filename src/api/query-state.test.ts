import { getQueryState } from './query-state';

const CACHED = { data: 'cached', dataUpdatedAt: 1000, error: null, failureCount: 0 };
const EMPTY = { ...CACHED, data: undefined, dataUpdatedAt: 0 };

function buildError(status?: number) {
  return { isAxiosError: true, response: status && { status } };
}

test('a query without data or error is loading', () => {
  expect(getQueryState(EMPTY, true).status).toBe('loading');
});

test('a failed query without data is an error', () => {
  expect(getQueryState({ ...EMPTY, error: buildError(503) }, true).status).toBe('error');
});

test('null is content', () => {
  expect(getQueryState({ ...CACHED, data: null }, true)).toEqual({
    status: 'content',
    data: null,
    offlineSince: null,
  });
});

test.each([undefined, 429, 500, 503])('cached data outranks a failure with status %s', (status) => {
  expect(getQueryState({ ...CACHED, error: buildError(status) }, true)).toEqual({
    status: 'content',
    data: 'cached',
    offlineSince: 1000,
  });
});

test.each([403, 404])('a refusal with status %s outranks cached data', (status) => {
  expect(getQueryState({ ...CACHED, error: buildError(status) }, true).status).toBe('error');
});

test('cached data is offline from the first failed attempt, before the retry', () => {
  expect(getQueryState({ ...CACHED, failureCount: 1 }, true).offlineSince).toBe(1000);
});

test('placeholder data has no offline time', () => {
  expect(getQueryState({ ...CACHED, dataUpdatedAt: 0 }, false).offlineSince).toBeNull();
});
