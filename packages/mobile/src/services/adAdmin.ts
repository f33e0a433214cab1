// The ad operator's calls: ads, their targets and their reports.
import {
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query';

import type { Point } from '../helpers/geometry';
import { MINUTE_MS } from '../helpers/time';
import type { ApiClient } from './ApiClient';
import { ApiError } from './apiError';
import { TRANSIENT_QUERY } from './queryCache';
import type { Schemas } from './schemas';

export type Ad = Schemas['Ad'];
export type AdTarget = Schemas['AdTarget'];

export const MAX_AD_SEARCH_LENGTH = 100;
const AD_LIST_QUERY_KEY = ['adList'];
const UPLOAD_TIMEOUT_MS = MINUTE_MS;
const MAX_IMAGE_BYTES = 2_500_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export function getAdListQuery(
  api: ApiClient,
  status: Schemas['AdStatus'] | undefined,
  search: string
) {
  return infiniteQueryOptions({
    ...TRANSIENT_QUERY,
    queryKey: [...AD_LIST_QUERY_KEY, status, search],
    queryFn: ({ pageParam, signal }) =>
      api.get<Schemas['AdPage']>('/admin/ads', {
        params: { status, search: search || undefined, offset: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function getAdQuery(api: ApiClient, adId: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['ad', adId],
    queryFn: ({ signal }) => api.get<Ad>(`/admin/ads/${adId}`, { signal }),
  });
}

/** Shows a changed ad everywhere. */
export function cacheAd(
  queryClient: QueryClient,
  api: ApiClient,
  ad: Ad
): void {
  const { queryKey } = getAdQuery(api, ad.id);
  // A query that `setQueryData` creates has only the default options.
  queryClient.setQueryDefaults(queryKey, TRANSIENT_QUERY);
  queryClient.setQueryData(queryKey, ad);
  refreshAdList(queryClient);
}

export function refreshAdList(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: AD_LIST_QUERY_KEY });
}

/** Creates an ad, or replaces the one with `adId`. */
export function saveAd(
  api: ApiClient,
  input: Schemas['AdInput'],
  adId?: string
): Promise<Ad> {
  return adId
    ? api.put(`/admin/ads/${adId}`, input)
    : api.post('/admin/ads', input);
}

export function setAdActive(
  api: ApiClient,
  adId: string,
  active: boolean
): Promise<Ad> {
  return api.put(`/admin/ads/${adId}/active`, { active });
}

export function duplicateAd(api: ApiClient, adId: string): Promise<Ad> {
  return api.post(`/admin/ads/${adId}/duplicate`);
}

export function deleteAd(api: ApiClient, adId: string): Promise<void> {
  return api.delete(`/admin/ads/${adId}`);
}

/** Resolves with the value for an ad's `imageUrl`. */
export async function uploadAdImage(
  api: ApiClient,
  base64: string
): Promise<string> {
  // The server may close the connection on an oversized body instead of explaining.
  if (base64.length * BYTES_PER_BASE64_CHARACTER > MAX_IMAGE_BYTES) {
    throw new ApiError({
      status: 413,
      code: 'image_too_large',
      title: 'Choose a picture under 2.5 MB.',
    });
  }
  const reply = await api.post<{ imageUrl: string }>(
    '/admin/ad-images',
    { image: base64 },
    { timeout: UPLOAD_TIMEOUT_MS }
  );
  return reply.imageUrl;
}

export function getAdReportQuery(
  api: ApiClient,
  adId: string,
  dayCount: number
) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['adReport', adId, dayCount],
    queryFn: ({ signal }) =>
      api.get<Schemas['AdReport']>(`/admin/ads/${adId}/report`, {
        params: { dayCount },
        signal,
      }),
    staleTime: 0,
  });
}

export function fetchAdReportCsv(
  api: ApiClient,
  adId: string,
  dayCount: number
): Promise<string> {
  return api.get(`/admin/ads/${adId}/report.csv`, { params: { dayCount } });
}

export type TargetRequest =
  | { method: 'section'; body: { from: Point; to: Point } }
  | { method: 'radius'; body: Schemas['AdCircle'] }
  | { method: 'segments'; body: Schemas['AdSegmentSelection'] };

export async function findTargets(
  api: ApiClient,
  { method, body }: TargetRequest
): Promise<AdTarget[]> {
  return (
    await api.post<Schemas['AdTargetList']>(`/admin/ad-targets/${method}`, body)
  ).items;
}

export function getAdRoadsQuery(api: ApiClient, search: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['adRoads', search],
    queryFn: ({ signal }) =>
      api.getItems<Schemas['AdRoad']>('/admin/ad-targets/roads', {
        params: { search },
        signal,
      }),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
}

export function getAudienceQuery(api: ApiClient, targets: readonly AdTarget[]) {
  const segmentIds = [...new Set(targets.flatMap(target => target.segmentIds))];
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['adAudience', segmentIds],
    queryFn: ({ signal }) =>
      api.post<Schemas['AdAudience']>(
        '/admin/ad-targets/audience',
        { segmentIds },
        { signal }
      ),
  });
}
