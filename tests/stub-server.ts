import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { act } from '@testing-library/react-native';

import { createDefaultResponses } from './default-responses';
import { getNetworkState, setNetworkState } from './network';

export interface StubRequest {
  /** Method and decoded path, such as "GET /markets". */
  route: string;
  query: Record<string, string>;
  body: any;
  token: string | undefined;
}

export interface StubResponse {
  /** 200 unless given. */
  status?: number;
  body?: unknown;
}

export type StubResponder = StubResponse | ((request: StubRequest) => StubResponse | Promise<StubResponse>);

const NOT_FOUND = { status: 404, body: { code: 'not_found', detail: 'No response is set for this route.' } };
const UNAUTHORIZED = { status: 401, body: { code: 'invalid_token', detail: 'The token has expired.' } };

let responders: Record<string, StubResponder> = {};
let requests: StubRequest[] = [];
const expiredTokens = new Set<string | undefined>();

async function readRequest(message: IncomingMessage): Promise<StubRequest> {
  const url = new URL(message.url!, stubServer.url);
  const bodyText = await text(message).catch(() => '');
  return {
    route: `${message.method} ${decodeURIComponent(url.pathname)}`,
    query: Object.fromEntries(url.searchParams),
    body: bodyText ? JSON.parse(bodyText) : undefined,
    token: message.headers.authorization?.replace('Bearer ', ''),
  };
}

async function handleRequest(message: IncomingMessage, response: ServerResponse) {
  if (!getNetworkState().isConnected) return void message.destroy();
  const request = await readRequest(message);
  requests.push(request);
  const responder = expiredTokens.has(request.token)
    ? UNAUTHORIZED
    : (responders[request.route] ?? NOT_FOUND);
  const { status = 200, body } = typeof responder === 'function' ? await responder(request) : responder;
  response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
  response.end(JSON.stringify(body));
}

const server = createServer(handleRequest);

/** A loopback stand-in for the API. It is reset to the default responses before each test. */
export const stubServer = {
  url: '',
  setResponse(route: string, responder: StubResponder) {
    responders[route] = responder;
  },
  getRequests: (route: string) => requests.filter((request) => request.route === route),
  /** Answers 401 to every later request that carries `token`. */
  expireToken: (token: string) => void expiredTokens.add(token),
};

/** A responder that holds its requests until the test calls `resolve`. */
export function createDeferredResponse() {
  let resolve: (response: StubResponse) => void;
  const response = new Promise<StubResponse>((resolveResponse) => (resolve = resolveResponse));
  return { respond: () => response, resolve };
}

/** Airplane mode: the phone reports no connection, and every request fails without a response. */
export function setOnline(isConnected: boolean) {
  act(() => setNetworkState({ isConnected }));
}

beforeEach(async () => {
  responders = createDefaultResponses();
  requests = [];
  expiredTokens.clear();
  setNetworkState({ isConnected: true });
  // Each test has its own port, so a request that the previous test left in flight cannot reach this one.
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  stubServer.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(
  () =>
    new Promise((resolve) => {
      server.close(resolve);
      server.closeAllConnections();
    }),
);
