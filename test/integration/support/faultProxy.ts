import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Exchange {
  /** Such as `PUT /runs/ID`. */
  line: string;
  headers: http.IncomingHttpHeaders;
  body: Buffer;
  /** Passes the request to the server and resolves to its status, without answering the client. */
  forward(): Promise<number>;
  /** Passes only the first half of the body to the server, and closes that connection. */
  forwardPartially(): Promise<void>;
  /** Passes the request to the server, and its response to the client. */
  relay(): Promise<void>;
  respond(status: number, body?: object): void;
  disconnect(): void;
}

export type Fault = (exchange: Exchange) => void | Promise<void>;

export interface FaultProxy {
  url: string;
  /** The request lines so far. */
  requestLines: string[];
  /** Applies `fault` to `count` requests that match, after `skipCount` have passed. */
  inject(
    pattern: RegExp,
    fault: Fault,
    options?: { count?: number; skipCount?: number },
  ): { hitCount: number };
  reset(): void;
  close(): Promise<void>;
}

export const cutRequest: Fault = async (exchange) => {
  await exchange.forwardPartially();
  exchange.disconnect();
};

export const loseResponse: Fault = async (exchange) => {
  await exchange.forward();
  exchange.disconnect();
};

export const returnServerError: Fault = (exchange) => exchange.respond(503);

function createExchange(
  targetUrl: string,
  request: http.IncomingMessage,
  body: Buffer,
  response: http.ServerResponse,
): Exchange {
  const openUpstream = () =>
    http.request(targetUrl + request.url, {
      method: request.method,
      headers: exchange.headers,
      agent: false,
    });

  async function sendRequest() {
    const [upstream] = (await once(openUpstream().end(exchange.body), 'response')) as [http.IncomingMessage];
    return { status: upstream.statusCode ?? 502, headers: upstream.headers, content: await buffer(upstream) };
  }

  const exchange: Exchange = {
    line: `${request.method} ${request.url}`,
    headers: request.headers,
    body,
    forward: async () => (await sendRequest()).status,
    async forwardPartially() {
      const upstream = openUpstream().on('error', () => undefined);
      await new Promise((resolve) => upstream.write(body.subarray(0, body.length >> 1), resolve));
      upstream.destroy();
    },
    async relay() {
      const { status, headers, content } = await sendRequest();
      response.writeHead(status, headers).end(content);
    },
    respond: (status, content = {}) => void response.writeHead(status).end(JSON.stringify(content)),
    disconnect: () => void response.destroy(),
  };
  return exchange;
}

/** An HTTP proxy on loopback that stands for the network between a phone and `targetUrl`. */
export async function startFaultProxy(targetUrl: string): Promise<FaultProxy> {
  const requestLines: string[] = [];
  const rules: { pattern: RegExp; fault: Fault; count: number; skipCount: number; hitCount: number }[] = [];

  function selectFault(line: string): Fault | null {
    const rule = rules.find(({ pattern, count, hitCount }) => hitCount < count && pattern.test(line));
    if (!rule || rule.skipCount-- > 0) return null;
    rule.hitCount++;
    return rule.fault;
  }

  const server = http.createServer(async (request, response) => {
    try {
      const exchange = createExchange(targetUrl, request, await buffer(request), response);
      requestLines.push(exchange.line);
      await (selectFault(exchange.line) ?? exchange.relay)(exchange);
    } catch {
      // The server is down, which the client sees as a broken connection.
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestLines,
    inject(pattern, fault, { count = 1, skipCount = 0 } = {}) {
      const rule = { pattern, fault, count, skipCount, hitCount: 0 };
      rules.push(rule);
      return rule;
    },
    reset() {
      rules.length = 0;
      requestLines.length = 0;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
