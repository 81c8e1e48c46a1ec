/** Answers the routes of the OpenAPI file with fixtures, and records requests. It holds no rule. */
import { type AxiosAdapter, AxiosError } from 'axios';

import type openapi from '../../server/openapi.json';
import type { ErrorBody } from '../../src/api/generated';

type Paths = (typeof openapi)['paths'];

/** For example `POST /tasks/{task_id}/complete`. */
export type Route = {
  [Path in keyof Paths]: `${Uppercase<keyof Paths[Path] & string>} ${Path}`;
}[keyof Paths];

export interface RecordedRequest {
  route: Route | undefined;
  url: string;
  body: any;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
}

type Handler = (request: RecordedRequest) => unknown;

class ErrorResponse {
  constructor(
    readonly status: number | null,
    readonly body?: Partial<ErrorBody>,
  ) {}
}

export function answerError(
  status: number,
  code: string,
  details: Partial<ErrorBody> = {},
) {
  return new ErrorResponse(status, { code, ...details });
}

export const NO_RESPONSE = new ErrorResponse(null);

function matchesRoute(route: string, methodAndUrl: string): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(
    methodAndUrl,
  );
}

export class InMemoryApi {
  readonly requests: RecordedRequest[] = [];
  private readonly handlers = new Map<Route, Handler>();

  /** `response` is a body, `answerError(…)`, NO_RESPONSE, or a function that returns one. */
  setResponse(route: Route, response: Handler | object | null): void {
    this.handlers.set(
      route,
      typeof response === 'function' ? (response as Handler) : () => response,
    );
  }

  getRequests(route: Route): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  readonly adapter: AxiosAdapter = async config => {
    const url = config.url ?? '';
    const methodAndUrl = `${config.method?.toUpperCase()} ${url}`;
    const route = [...this.handlers.keys()].find(key =>
      matchesRoute(key, methodAndUrl),
    );
    const body = config.data && JSON.parse(config.data);
    const request = {
      route,
      url,
      body,
      params: config.params,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);

    const data = route ? await this.handlers.get(route)!(request) : NO_RESPONSE;
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (data instanceof ErrorResponse) {
      const errorResponse = data.status
        ? { ...response, status: data.status, data: data.body }
        : undefined;
      throw new AxiosError(
        `${methodAndUrl} failed`,
        undefined,
        config,
        undefined,
        errorResponse,
      );
    }
    return response;
  };
}
