// Answers the app's HTTP requests in memory, as axios's default adapter.
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiClient } from '../src/services/ApiClient';
import { ApiError } from '../src/services/apiError';
import type { PlatformServices } from '../src/platform';

export const TEST_TOKENS = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
};

interface RecordedRequest {
  /** The method and the path, such as `POST /routes`. */
  endpoint: string;
  body: unknown;
  params: Record<string, unknown> | undefined;
  authorization: string | undefined;
}

/** Returns the reply's body, or throws an ApiError to refuse the request. */
type Handler = (request: RecordedRequest) => unknown;

/** Create it before the HTTP clients that it should answer. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails like a lost connection. */
  isReachable = true;
  private readonly handlers = new Map<string, Handler>();

  constructor() {
    axios.defaults.adapter = config => this.answer(config);
  }

  /** `endpoint` is `GET /routes`; a `*` stands for one path segment. */
  handle(endpoint: string, handler: Handler): this {
    this.handlers.set(endpoint, handler);
    return this;
  }

  reply(endpoint: string, body?: unknown): this {
    return this.handle(endpoint, () => body);
  }

  refuse(endpoint: string, status: number, code: string, title = code): this {
    return this.handle(endpoint, () => {
      throw new ApiError({ status, code, title });
    });
  }

  listRequests(endpoint: string): RecordedRequest[] {
    return this.requests.filter(request => matchesEndpoint(endpoint, request));
  }

  createClient(platform: PlatformServices): ApiClient {
    return new ApiClient(platform, TEST_TOKENS);
  }

  private async answer(
    config: InternalAxiosRequestConfig
  ): Promise<AxiosResponse> {
    if (!this.isReachable)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request: RecordedRequest = {
      endpoint: `${config.method?.toUpperCase()} ${config.url}`,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      authorization: config.headers.Authorization?.toString(),
    };
    this.requests.push(request);
    const response = { config, headers: {}, status: 200, statusText: '' };
    try {
      return {
        ...response,
        data: (await this.findHandler(request)(request)) ?? '',
      };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const data = { ...error, title: error.message };
      throw new AxiosError(error.message, error.code, config, undefined, {
        ...response,
        status: error.status,
        data,
      });
    }
  }

  private findHandler(request: RecordedRequest): Handler {
    const handler =
      this.handlers.get(request.endpoint) ??
      [...this.handlers].find(([endpoint]) =>
        matchesEndpoint(endpoint, request)
      )?.[1];
    if (handler) return handler;
    throw new ApiError({
      status: 404,
      code: 'not_found',
      title: `FakeApi has no handler for ${request.endpoint}`,
    });
  }
}

function matchesEndpoint(endpoint: string, request: RecordedRequest): boolean {
  return new RegExp(`^${endpoint.replaceAll('*', '[^/]+')}$`).test(
    request.endpoint
  );
}
