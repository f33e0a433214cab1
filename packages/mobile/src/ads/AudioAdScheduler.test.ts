import { createFakePlatform } from '../../dev/fakes';
import { buildAdConditions, buildAdDelivery } from '../../test/adFixtures';
import { FakeApi } from '../../test/FakeApi';
import { AudioQueue } from '../audio/AudioQueue';
import { MINUTE_MS, SECOND_MS } from '../helpers/time';
import type { AdConditions } from './adPolicy';
import { AudioAdScheduler } from './AudioAdScheduler';

const AD_SPEECH = 'Sponsored. Cold brew is two dollars.';
const ALERT_SPEECH = 'Crash ahead.';

function startDrive(overrides: Partial<AdConditions> = {}) {
  const platform = createFakePlatform();
  const { clock, speaker } = platform;
  const startedAtMs = clock.now();
  const impressionSeconds: number[] = [];
  let deliveryCount = 0;
  const api = new FakeApi()
    .handle('GET /ads/next', () =>
      buildAdDelivery({ deliveryId: `delivery-${++deliveryCount}` })
    )
    .handle('POST /ads/impression', () => {
      impressionSeconds.push((clock.now() - startedAtMs) / SECOND_MS);
    })
    .reply('PUT /ads/deliveries/*/outcome');
  const audioQueue = new AudioQueue(platform);
  const scheduler = new AudioAdScheduler({
    api: api.createClient(platform),
    clock,
    audioQueue,
    getConditions: () =>
      buildAdConditions({ startedAtMs, nowMs: clock.now(), ...overrides }),
  });
  clock.setInterval(() => scheduler.update(), SECOND_MS);
  speaker.shouldAutoFinish = true;
  return {
    ...platform,
    api,
    impressionSeconds,
    overrides,
    enqueueAlert: () =>
      audioQueue.enqueue({ priority: 'alert', getText: () => ALERT_SPEECH }),
    listOutcomes: () =>
      api
        .listRequests('PUT /ads/deliveries/*/outcome')
        .map(request => request.body),
  };
}

it('starts ads at least 10 minutes apart in a 35-minute drive', async () => {
  const { clock, impressionSeconds, listOutcomes } = startDrive();

  await clock.advanceAsync(35 * MINUTE_MS);

  expect(impressionSeconds).toEqual([120, 725, 1330, 1935]);
  expect(listOutcomes()).toEqual(Array(4).fill({ outcome: 'completed' }));
});

it('logs an ad cut by an alert as interrupted and does not resume it', async () => {
  const { clock, speaker, enqueueAlert, listOutcomes } = startDrive();
  speaker.shouldAutoFinish = false;
  await clock.advanceAsync(122 * SECOND_MS);

  speaker.shouldAutoFinish = true;
  enqueueAlert();
  await clock.advanceAsync(5 * MINUTE_MS);

  expect(speaker.spokenTexts).toEqual([AD_SPEECH, ALERT_SPEECH]);
  expect(listOutcomes()).toEqual([{ outcome: 'interrupted' }]);
});

it('waits until a playing alert has ended', async () => {
  const { clock, speaker, enqueueAlert } = startDrive();
  await clock.advanceAsync(119 * SECOND_MS);
  speaker.shouldAutoFinish = false;
  enqueueAlert();

  await clock.advanceAsync(4 * SECOND_MS);
  expect(speaker.spokenTexts).toEqual([ALERT_SPEECH]);

  speaker.finishUtterance();
  await clock.advanceAsync(2 * SECOND_MS);
  expect(speaker.spokenTexts).toEqual([ALERT_SPEECH, AD_SPEECH]);
});

it('requests, plays and counts nothing while muted', async () => {
  const { clock, api, speaker } = startDrive({ isMuted: true });

  await clock.advanceAsync(15 * MINUTE_MS);

  expect(api.requests).toEqual([]);
  expect(speaker.spokenTexts).toEqual([]);
});

describe('when an alert becomes due while the reply is on its way', () => {
  async function receiveLateReply() {
    const drive = startDrive();
    drive.api.handle('GET /ads/next', () => {
      drive.overrides.secondsToNextAlert = 10;
      return buildAdDelivery();
    });
    await drive.clock.advanceAsync(130 * SECOND_MS);
    drive.api.reply('GET /ads/next');
    return drive;
  }

  it('holds the ad until the alert has passed', async () => {
    const { clock, impressionSeconds, overrides } = await receiveLateReply();

    overrides.secondsToNextAlert = Infinity;
    await clock.advanceAsync(MINUTE_MS);

    expect(impressionSeconds).toEqual([131]);
  });

  it('never plays an ad that can no longer be counted', async () => {
    const { clock, speaker, overrides } = await receiveLateReply();
    await clock.advanceAsync(2 * MINUTE_MS);

    overrides.secondsToNextAlert = Infinity;
    await clock.advanceAsync(MINUTE_MS);

    expect(speaker.spokenTexts).toEqual([]);
  });
});

it('asks once a minute while no ad fits', async () => {
  const { clock, api } = startDrive();
  api.reply('GET /ads/next');

  await clock.advanceAsync(5 * MINUTE_MS - SECOND_MS);

  expect(api.listRequests('GET /ads/next')).toHaveLength(3);
});

it('counts an ad after the connection returns', async () => {
  const { clock, api, impressionSeconds, listOutcomes } = startDrive();
  api.handle('GET /ads/next', () => {
    api.isReachable = false;
    return buildAdDelivery();
  });
  await clock.advanceAsync(135 * SECOND_MS);

  api.isReachable = true;
  await clock.advanceAsync(MINUTE_MS);

  expect(impressionSeconds).toEqual([140]);
  expect(listOutcomes()).toEqual([{ outcome: 'completed' }]);
});
