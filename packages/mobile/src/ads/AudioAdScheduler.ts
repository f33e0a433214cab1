// Asks for an audio ad whenever the policy allows one, plays it through the
// audio queue and reports its start and its end.
import type { AudioQueue } from '../audio/AudioQueue';
import { MINUTE_MS, SECOND_MS } from '../helpers/time';
import {
  type AdServices,
  type Delivery,
  fetchNextAd,
  recordImpression,
  recordOutcome,
} from '../services/ads';
import {
  type AdConditions,
  AUDIO_INTERVAL_MS,
  canStartAudioAd,
  getDrivePlacement,
} from './adPolicy';
import { buildAdSpeech } from './adText';

/** The time between requests while no ad fits. */
const AUDIO_REQUEST_INTERVAL_MS = MINUTE_MS;
/** The server's interval starts when the impression arrives, a little later than ours. */
const SERVER_INTERVAL_MARGIN_MS = 5 * SECOND_MS;

interface SchedulerServices extends AdServices {
  audioQueue: AudioQueue;
  /** Returns null outside a drive. */
  getConditions: () => AdConditions | null;
}

interface PendingDelivery {
  delivery: Delivery;
  tripId: string;
  routeId: string;
}

export class AudioAdScheduler {
  private previousStartMs: number | null = null;
  private nextRequestMs = 0;
  /** A delivery waits here for a moment at which it may play. */
  private pending: PendingDelivery | null = null;

  constructor(private readonly services: SchedulerServices) {}

  /** Call it after every change of the drive. It needs no timer of its own. */
  update(): void {
    const { audioQueue, getConditions } = this.services;
    if (!audioQueue.isIdle()) return;
    const conditions = getConditions();
    if (!conditions || !canStartAudioAd(conditions, this.previousStartMs))
      return;

    if (this.pending && isUsable(this.pending, conditions)) {
      this.playAd(this.pending.delivery);
    } else if (conditions.nowMs >= this.nextRequestMs) {
      void this.requestAd(conditions);
    }
  }

  private async requestAd(conditions: AdConditions): Promise<void> {
    const { nowMs, tripId, routeId } = conditions;
    this.nextRequestMs = nowMs + AUDIO_REQUEST_INTERVAL_MS;
    const delivery = await fetchNextAd(
      this.services,
      'audio',
      getDrivePlacement(conditions)
    );
    if (!delivery) return;
    this.pending = { delivery, tripId, routeId };
    this.update();
  }

  private playAd({ ad, deliveryId }: Delivery): void {
    const { services } = this;
    let impression = Promise.resolve();
    services.audioQueue.enqueue({
      priority: 'ad',
      getText: () => buildAdSpeech(ad.audioText),
      onStart: () => {
        this.pending = null;
        this.previousStartMs = services.clock.now();
        this.nextRequestMs =
          this.previousStartMs + AUDIO_INTERVAL_MS + SERVER_INTERVAL_MARGIN_MS;
        impression = recordImpression(services, deliveryId);
      },
      onEnd: outcome => {
        // An ad that was cut off before its first word is not tried again.
        this.pending = null;
        if (outcome === 'dropped') return;
        void impression.then(() =>
          recordOutcome(services, deliveryId, outcome)
        );
      },
    });
  }
}

function isUsable(
  { delivery, tripId, routeId }: PendingDelivery,
  conditions: AdConditions
): boolean {
  return (
    conditions.nowMs < delivery.usableUntilMs &&
    tripId === conditions.tripId &&
    routeId === conditions.routeId
  );
}
