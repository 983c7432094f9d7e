import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import type { ErrorBody, ErrorCode, ErrorDetails } from '../../src/api';
import { defaultResponses } from './defaultResponses';

/** A method and an Express path, such as `GET /orders/:id`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface RecordedRequest {
  path: string;
  params: Request['params'];
  query: Request['query'];
  body: unknown;
  authorization?: string;
}

/** A JSON body, or a function that returns one or a promise of one. Undefined answers 204. */
export type Responder =
  object | undefined | ((request: RecordedRequest) => unknown);

/** An in-memory API for screen tests. It holds no business rule: a test sets the responses it needs. */
export interface FakeApi {
  url: string;
  setResponse: (route: Route, responder?: Responder) => void;
  setError: (
    route: Route,
    status: number,
    code: ErrorCode,
    details?: ErrorDetails,
  ) => void;
  /** Receives the route's requests and closes their connections without a response. */
  dropResponses: (route: Route) => void;
  setReachable: (isReachable: boolean) => void;
  getRequests: (route: Route) => RecordedRequest[];
  close: () => Promise<void>;
}

type Handler = (request: RecordedRequest, response: Response) => unknown;

export async function startFakeApi(): Promise<FakeApi> {
  const handlers = new Map<Route, Handler>();
  const requests = new Map<Route, RecordedRequest[]>();
  let isReachable = true;

  const app = express()
    .use((request, _response, next) =>
      isReachable ? next() : request.socket.destroy(),
    )
    .use(express.json());

  function setHandler(route: Route, handler: Handler): void {
    if (!handlers.has(route)) {
      const [method, pattern] = route.split(' ') as [string, string];
      requests.set(route, []);
      app[method.toLowerCase() as 'get'](
        pattern,
        ({ path, params, query, body, headers }, response) => {
          const request = {
            path,
            params,
            query: { ...query },
            body: body as unknown,
            authorization: headers.authorization,
          };
          requests.get(route)?.push(request);
          return handlers.get(route)?.(request, response);
        },
      );
    }
    handlers.set(route, handler);
  }

  function setResponse(route: Route, responder?: Responder): void {
    setHandler(route, async (request, response) => {
      const body: unknown =
        typeof responder === 'function' ? await responder(request) : responder;
      return body === undefined
        ? response.sendStatus(204)
        : response.json(body);
    });
  }

  Object.entries(defaultResponses).forEach(([route, responder]) =>
    setResponse(route as Route, responder),
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setResponse,
    setError(route, status, code, details) {
      const body: ErrorBody = { code, message: code, details };
      setHandler(route, (_request, response) =>
        response.status(status).json(body),
      );
    },
    dropResponses: route =>
      setHandler(route, (_request, response) => response.destroy()),
    setReachable(value) {
      isReachable = value;
    },
    getRequests: route => requests.get(route) ?? [],
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
