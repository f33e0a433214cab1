// The HTTP client of one signed-in user: adds the bearer token and renews it.
import type { AxiosRequestConfig } from 'axios';

import type { PlatformServices, Tokens } from '../platform';
import { Emitter } from '../platform/Emitter';
import { hasErrorStatus } from './apiError';
import { HttpClient } from './HttpClient';
import type { Schemas } from './schemas';

export class ApiClient extends HttpClient {
  /** The server refused the refresh token. A network failure never does this. */
  readonly sessionExpirations = new Emitter<void>();
  /** The server answered 403, so the user's role or suspension may have changed. */
  readonly permissionDenials = new Emitter<void>();
  private pendingRefresh: Promise<void> | undefined;
  private isClosed = false;

  constructor(
    private readonly platform: Pick<PlatformServices, 'apiUrl' | 'tokenStore'>,
    private tokens: Tokens
  ) {
    super(platform.apiUrl);
  }

  getAccessToken(): Promise<string | undefined> {
    return Promise.resolve(this.isClosed ? undefined : this.tokens.accessToken);
  }

  /** Refreshes the access token if the server no longer accepts it. */
  revalidate(): Promise<unknown> {
    return this.get('/me');
  }

  /** Stops renewing the tokens and asks the server to revoke them. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.sendRefreshToken('/auth/logout');
  }

  protected override async send<Reply>(
    config: AxiosRequestConfig
  ): Promise<Reply> {
    const { accessToken } = this.tokens;
    try {
      return await this.sendAuthorized(config);
    } catch (error) {
      if (!hasErrorStatus(error, 401) || this.isClosed) throw error;
    }
    // Another request may have refreshed the token while this one was in flight.
    if (accessToken === this.tokens.accessToken) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = undefined;
      });
      await this.pendingRefresh;
    }
    return this.sendAuthorized(config);
  }

  private async sendAuthorized<Reply>(
    config: AxiosRequestConfig
  ): Promise<Reply> {
    const Authorization = `Bearer ${this.tokens.accessToken}`;
    try {
      return await super.send({
        ...config,
        headers: { ...config.headers, Authorization },
      });
    } catch (error) {
      if (hasErrorStatus(error, 403)) this.permissionDenials.emit();
      throw error;
    }
  }

  private sendRefreshToken<Reply>(url: string): Promise<Reply> {
    const data = { refreshToken: this.tokens.refreshToken };
    return super.send({ method: 'post', url, data });
  }

  private async refreshTokens(): Promise<void> {
    try {
      const { accessToken, refreshToken } =
        await this.sendRefreshToken<Schemas['Session']>('/auth/refresh');
      if (this.isClosed) return;
      this.tokens = { accessToken, refreshToken };
      await this.platform.tokenStore.setTokens(this.tokens);
    } catch (error) {
      if (hasErrorStatus(error, 401) && !this.isClosed)
        this.sessionExpirations.emit();
      throw error;
    }
  }
}
