import { createFakePlatform, flushPromises } from '../../../dev/fakes';
import { RealtimeClient } from './RealtimeClient';
import {
  BACKOFF_JITTER_SHARE,
  INITIAL_BACKOFF_MS,
  RESPONSE_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
  UNAUTHORIZED_CLOSE_CODE,
} from './ReconnectingSocket';

async function startClient() {
  const platform = createFakePlatform();
  let accessToken = 'token-1';
  const revalidate = jest.fn(() => Promise.resolve((accessToken = 'token-2')));
  const client = new RealtimeClient(platform, {
    getAccessToken: () => Promise.resolve(accessToken),
    revalidate,
  });
  const stop = client.start();
  await flushPromises();
  const { clock, socketServer: server } = platform;
  return { client, clock, platform, revalidate, server, stop };
}

afterEach(() => jest.restoreAllMocks());

describe('reconnection', () => {
  it.each([
    [0, 1],
    [1, 1 - BACKOFF_JITTER_SHARE],
  ])(
    'doubles its delay from 1 s to 30 s (random %d, factor %d)',
    async (random, factor) => {
      jest.spyOn(Math, 'random').mockReturnValue(random);
      const { clock, server } = await startClient();
      server.isReachable = false;
      server.disconnect();

      for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
        const handshakeCount = server.handshakes.length;
        await clock.advanceAsync(seconds * 1000 * factor - 1);
        expect(server.handshakes).toHaveLength(handshakeCount);
        await clock.advanceAsync(1);
        expect(server.handshakes).toHaveLength(handshakeCount + 1);
      }
    }
  );

  it('starts again at 1 s after the server has answered', async () => {
    const { client, clock, server } = await startClient();
    client.subscribe(['incidents:r1c1'], () => undefined);

    for (let attempt = 0; attempt < 4; attempt++) {
      server.disconnect();
      await clock.advanceAsync(INITIAL_BACKOFF_MS);
      expect(client.isConnected()).toBe(true);
    }
  });

  it('closes offline and connects as soon as the network is back', async () => {
    const { client, clock, platform, server } = await startClient();
    platform.connectivity.setOnline(false);
    await clock.advanceAsync(100_000);
    expect(client.isConnected()).toBe(false);
    expect(server.handshakes).toHaveLength(1);

    platform.connectivity.setOnline(true);
    await flushPromises();

    expect(client.isConnected()).toBe(true);
  });

  it('keeps a silent connection that answers a ping', async () => {
    const { clock, server } = await startClient();

    await clock.advanceAsync(SILENCE_TIMEOUT_MS + RESPONSE_TIMEOUT_MS);

    expect(server.messages).toEqual([{ type: 'ping' }]);
    expect(server.handshakes).toHaveLength(1);
  });

  it('replaces a connection that does not answer a ping', async () => {
    const { clock, server } = await startClient();
    server.isAnswering = false;

    await clock.advanceAsync(
      SILENCE_TIMEOUT_MS + RESPONSE_TIMEOUT_MS + INITIAL_BACKOFF_MS
    );

    expect(server.handshakes).toHaveLength(2);
  });

  it('leaves no socket or timer when stopped during an attempt', async () => {
    const { clock, server, stop } = await startClient();
    server.disconnect();
    clock.advance(INITIAL_BACKOFF_MS);

    stop();
    await flushPromises();

    expect(server.handshakes).toHaveLength(1);
    expect(clock.timerCount).toBe(0);
  });
});

describe('the access token', () => {
  it('is refreshed after the server has closed the socket for it', async () => {
    const { clock, server } = await startClient();

    server.disconnect(UNAUTHORIZED_CLOSE_CODE);
    await clock.advanceAsync(INITIAL_BACKOFF_MS);

    expect(server.handshakes).toEqual([
      ['bearer', 'token-1'],
      ['bearer', 'token-2'],
    ]);
  });

  it('is checked after a failed handshake, but not after a drop', async () => {
    const { clock, revalidate, server } = await startClient();
    server.isReachable = false;
    server.disconnect();

    await clock.advanceAsync(INITIAL_BACKOFF_MS);
    expect(revalidate).not.toHaveBeenCalled();
    await clock.advanceAsync(2 * INITIAL_BACKOFF_MS);
    expect(revalidate).toHaveBeenCalledTimes(1);
  });

  it('is refreshed again later when the refresh fails', async () => {
    const { clock, revalidate, server } = await startClient();
    revalidate.mockRejectedValueOnce(new Error('Network Error'));

    server.disconnect(UNAUTHORIZED_CLOSE_CODE);
    await clock.advanceAsync(3 * INITIAL_BACKOFF_MS);

    expect(server.handshakes.slice(1)).toEqual([['bearer', 'token-2']]);
  });
});

describe('subscriptions', () => {
  it('leave a channel when its last holder cancels', async () => {
    const { client, server } = await startClient();
    const first = client.subscribe(['incidents:a', 'incidents:b'], jest.fn());
    const second = client.subscribe(['incidents:b'], jest.fn());

    first.cancel();
    first.cancel();
    expect([...server.channels]).toEqual(['incidents:b']);
    second.cancel();
    expect([...server.channels]).toEqual([]);
  });

  it('are confirmed once per connection', async () => {
    const { client, clock, server } = await startClient();
    const onConfirmed = jest.fn();
    const channels = ['incidents:a', 'segments:1,2'];
    const subscription = client.subscribe(channels, onConfirmed);
    await flushPromises();

    server.disconnect();
    expect(subscription.isConfirmed()).toBe(false);
    await clock.advanceAsync(INITIAL_BACKOFF_MS);

    expect([...server.channels]).toEqual(channels);
    expect(onConfirmed).toHaveBeenCalledTimes(2);
  });
});

test('a probe without a connection is dropped, not queued', async () => {
  const { client, clock, server } = await startClient();
  server.disconnect();

  expect(client.sendProbe({ mph: 10, segmentIds: ['a'] })).toBe(false);
  await clock.advanceAsync(INITIAL_BACKOFF_MS);
  expect(client.sendProbe({ mph: 20, segmentIds: ['b'] })).toBe(true);

  expect(server.probes.map(probe => probe.mph)).toEqual([20]);
});
