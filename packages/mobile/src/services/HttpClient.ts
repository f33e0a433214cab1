// Sends JSON requests to the server and turns every failure into an ApiError.
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  isAxiosError,
} from 'axios';

import { SECOND_MS } from '../helpers/time';
import { Emitter } from '../platform/Emitter';
import { ApiError, createNetworkError } from './apiError';
import type { Schemas } from './schemas';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

type RequestOptions = Pick<
  AxiosRequestConfig,
  'params' | 'signal' | 'headers' | 'timeout' | 'responseType'
>;

function isProblem(body: unknown): body is Schemas['Problem'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'title' in body
  );
}

/** Makes calls that need no sign-in. Every method resolves with the reply's body. */
export class HttpClient {
  readonly reachabilityChanges = new Emitter<boolean>();
  /** False from a request that the server did not answer until one that it does. */
  isReachable = true;
  private readonly axios: AxiosInstance;

  constructor(apiUrl: string) {
    this.axios = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  }

  get<Reply>(url: string, options?: RequestOptions): Promise<Reply> {
    return this.send({ ...options, method: 'get', url });
  }

  /** Gets a list and resolves with its `items`. */
  async getItems<Item>(url: string, options?: RequestOptions): Promise<Item[]> {
    return (await this.get<{ items: Item[] }>(url, options)).items;
  }

  post<Reply = void>(
    url: string,
    data?: unknown,
    options?: RequestOptions
  ): Promise<Reply> {
    return this.send({ ...options, method: 'post', url, data });
  }

  put<Reply = void>(
    url: string,
    data?: unknown,
    options?: RequestOptions
  ): Promise<Reply> {
    return this.send({ ...options, method: 'put', url, data });
  }

  patch<Reply = void>(url: string, data?: unknown): Promise<Reply> {
    return this.send({ method: 'patch', url, data });
  }

  delete<Reply = void>(url: string): Promise<Reply> {
    return this.send({ method: 'delete', url });
  }

  protected async send<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    try {
      const { data } = await this.axios.request<Reply>(config);
      this.setReachable(true);
      return data;
    } catch (error) {
      if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
      // A reply in another format comes from a proxy, not from the server.
      const body: unknown = error.response?.data;
      this.setReachable(isProblem(body));
      throw isProblem(body) ? new ApiError(body) : createNetworkError();
    }
  }

  private setReachable(isReachable: boolean): void {
    if (isReachable === this.isReachable) return;
    this.isReachable = isReachable;
    this.reachabilityChanges.emit(isReachable);
  }
}
