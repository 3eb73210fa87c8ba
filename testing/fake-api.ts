import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** The method and the path, such as `PUT /plans/1`. */
  route: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
}

type Handler = (request: FakeRequest) => unknown;

/** A handler returns or throws this to answer with the API's error body. */
export class FakeErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

/** A handler returns or throws this to fail without a response. */
export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function parseRequest(config: InternalAxiosRequestConfig<FakeRequest['body'] | string>): FakeRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: (config.params ?? {}) as FakeRequest['params'],
    headers: config.headers.toJSON(),
    body:
      typeof config.data === 'string'
        ? (JSON.parse(config.data) as FakeRequest['body'])
        : (config.data ?? {}),
  };
}

/** Replaces axios's transport. A route without a handler fails as a network error. */
export function createFakeApi() {
  const handlers: { pattern: RegExp; handler: Handler }[] = [];
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const response = { status: 200, statusText: '', headers: {}, config };
    const handler =
      handlers.find(({ pattern }) => pattern.test(request.route))?.handler ?? createNetworkError;
    try {
      const data = await handler(request);
      if (data instanceof Error) throw data;
      return { ...response, data: JSON.stringify(data ?? null) };
    } catch (error) {
      if (!(error instanceof FakeErrorResponse)) throw error;
      const data = { code: error.code, message: error.code };
      throw new AxiosError(error.code, undefined, config, null, { ...response, status: error.status, data });
    }
  };
  axios.defaults.adapter = adapter;

  return {
    requests,
    /** `*` in `route` matches any text. The handler that was added last wins. */
    on(route: string, handler: Handler) {
      handlers.unshift({ pattern: new RegExp(`^${route.replaceAll('*', '.*')}$`), handler });
    },
  };
}

export type FakeHandlers = Record<string, Handler>;
