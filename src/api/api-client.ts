import { CanceledError, create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

interface SessionAccess {
  getToken: () => string | null;
  expire: () => Promise<void>;
}

export function buildAuthorizationHeader(token: string | null): string | undefined {
  return token === null ? undefined : `Bearer ${token}`;
}

/** Returns a client that sends the current session's token and ends that session when the API answers 401. */
export function createApiClient(apiUrl: string, session: SessionAccess): AxiosInstance {
  const apiClient = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  // A late response must neither put one account's data into the next one's cache nor end its session.
  function assertSameSession(config: AxiosRequestConfig) {
    if (config.headers?.Authorization !== buildAuthorizationHeader(session.getToken())) {
      throw new CanceledError(`The session changed while the request was in flight: url=${config.url}`);
    }
  }

  apiClient.interceptors.request.use(
    (config) => {
      config.headers.Authorization = buildAuthorizationHeader(session.getToken());
      return config;
    },
    null,
    { synchronous: true },
  );

  apiClient.interceptors.response.use(
    (response) => {
      assertSameSession(response.config);
      return response;
    },
    async (error: unknown) => {
      if (isAxiosError(error) && error.response) {
        assertSameSession(error.response.config);
        if (error.response.status === 401 && session.getToken() !== null) await session.expire();
      }
      throw error;
    },
  );

  return apiClient;
}
