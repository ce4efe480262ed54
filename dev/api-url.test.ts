import { getDevApiUrl } from './api-url';

jest.mock('expo-constants', () => ({
  expoConfig: { hostUri: '192.168.0.12:8081', extra: { apiPort: 8010 } },
}));

test("the API URL has Metro's host and the configured port", () => {
  expect(getDevApiUrl()).toBe('http://192.168.0.12:8010');
});
