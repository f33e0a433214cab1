// The ad editor's values and rules, and their conversion to and from the API.
import { z } from 'zod';

import { getLastInstantMs, getPhoenixMidnightMs } from '../../../ads/adLabels';
import {
  DAY_MS,
  formatInPhoenix,
  type Instant,
  WORKWEEK,
} from '../../../helpers/time';
import type { Ad, AdTarget } from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';

const MAX_TITLE_LENGTH = 40;
const MAX_OFFER_LENGTH = 60;
export const MAX_AUDIO_LENGTH = 240;
export const MAX_BANNER_CAP = 10;
export const MAX_AUDIO_CAP = 5;
const MAX_DAILY_LIMIT = 1_000_000;
const DEFAULT_DAY_COUNT = 30;
export const EVERY_DAY = [0, ...WORKWEEK, 6];

function limitText(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Accepts "1,000". An empty text means no limit. */
function parseDailyLimit(text: string): number | undefined {
  const digits = text.replace(/[\s,]/g, '');
  return digits === '' ? undefined : Number(digits);
}

/** The fields have the API's names, so that its errors appear beside them. */
export const adFormSchema = z
  .object({
    title: limitText(MAX_TITLE_LENGTH).min(1, 'Enter the business name.'),
    offerText: limitText(MAX_OFFER_LENGTH),
    audioText: limitText(MAX_AUDIO_LENGTH),
    imageUrl: z.string(),
    linkUrl: z.string().trim(),
    targets: z.array(z.custom<AdTarget>()).min(1, 'Add at least one road.'),
    /** The first and the last day, `yyyy-MM-dd`. */
    startsAt: z.string(),
    endsAt: z.string(),
    weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
    timeWindow: z
      .object({ start: z.string(), end: z.string() })
      .nullable()
      .refine(
        range => !range || range.start !== range.end,
        'Choose different start and end times.'
      ),
    bannerCap: z.number(),
    audioCap: z.number(),
    dailyLimit: z.string().refine(text => {
      const limit = parseDailyLimit(text) ?? 1;
      return Number.isInteger(limit) && limit >= 1 && limit <= MAX_DAILY_LIMIT;
    }, 'Enter a number from 1 to 1,000,000, or leave it empty.'),
  })
  .refine(values => values.endsAt >= values.startsAt, {
    path: ['endsAt'],
    message: 'The end can’t be before the start.',
  });

export type AdFormValues = z.infer<typeof adFormSchema>;

function toDate(instant: Instant): string {
  return formatInPhoenix(instant, 'yyyy-MM-dd');
}

export function buildFormValues(
  ad: Ad | undefined,
  nowMs: number
): AdFormValues {
  return {
    title: ad?.title ?? '',
    offerText: ad?.offerText ?? '',
    audioText: ad?.audioText ?? '',
    imageUrl: ad?.imageUrl ?? '',
    linkUrl: ad?.linkUrl ?? '',
    targets: ad?.targets ?? [],
    startsAt: toDate(ad?.startsAt ?? nowMs),
    endsAt: toDate(
      ad
        ? getLastInstantMs(ad.endsAt)
        : nowMs + (DEFAULT_DAY_COUNT - 1) * DAY_MS
    ),
    weekdays: ad?.weekdays ?? EVERY_DAY,
    timeWindow: ad?.timeWindow ?? null,
    bannerCap: ad?.bannerCap ?? 3,
    audioCap: ad?.audioCap ?? 1,
    dailyLimit: ad?.dailyLimit?.toString() ?? '',
  };
}

/** A date that was not changed keeps the stored time of day. */
export function buildAdInput(
  values: AdFormValues,
  ad: Ad | undefined
): Schemas['AdInput'] {
  const startsAt = new Date(
    getPhoenixMidnightMs(values.startsAt)
  ).toISOString();
  const endsAt = new Date(
    getPhoenixMidnightMs(values.endsAt) + DAY_MS
  ).toISOString();
  return {
    ...values,
    active: ad?.active ?? true,
    targets: values.targets.map(({ label, segmentIds, circle }) => ({
      label,
      segmentIds,
      circle,
    })),
    startsAt:
      ad && toDate(ad.startsAt) === values.startsAt ? ad.startsAt : startsAt,
    endsAt:
      ad && toDate(getLastInstantMs(ad.endsAt)) === values.endsAt
        ? ad.endsAt
        : endsAt,
    timeWindow: values.timeWindow ?? undefined,
    dailyLimit: parseDailyLimit(values.dailyLimit),
  };
}
