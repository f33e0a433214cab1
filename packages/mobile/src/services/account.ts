// Signing in, and changing or deleting the signed-in user's account.
import type { ApiClient } from './ApiClient';
import type { HttpClient } from './HttpClient';
import type { Schemas } from './schemas';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAGIC_LINK_LIFETIME_MINUTES = 15;
export const MIN_ALERT_DISTANCE_MI = 0.5;
export const MAX_ALERT_DISTANCE_MI = 5;

type Session = Schemas['Session'];

export function signUp(
  http: HttpClient,
  request: Schemas['SignUpRequest']
): Promise<Session> {
  return http.post('/auth/signup', request);
}

export function logIn(
  http: HttpClient,
  request: Schemas['LoginRequest']
): Promise<Session> {
  return http.post('/auth/login', request);
}

export function sendMagicLink(
  http: HttpClient,
  request: Schemas['MagicLinkRequest']
): Promise<void> {
  return http.post('/auth/magic', request);
}

export function redeemMagicLink(
  http: HttpClient,
  token: string
): Promise<Session> {
  return http.post('/auth/magic/redeem', { token });
}

/** Returns the token of a `covey://magic?token=` URL. */
export function parseMagicLink(url: string | null): string | undefined {
  return url?.match(/^covey:\/\/magic\/?\?token=(\w+)$/)?.[1];
}

export function updateUser(
  api: ApiClient,
  update: Schemas['UserUpdate']
): Promise<Schemas['User']> {
  return api.patch('/me', update);
}

export function setPassword(
  api: ApiClient,
  update: Schemas['PasswordUpdate']
): Promise<Schemas['User']> {
  return api.put('/me/password', update);
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.delete('/me');
}
