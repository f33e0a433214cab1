// The names of the socket's channels.

/** Keeps a `subscribe` message well under the server's limit of 64 kB. */
const MAX_SEGMENTS_PER_CHANNEL = 2000;

export function listSegmentChannels(segmentIds: readonly string[]): string[] {
  const uniqueIds = [...new Set(segmentIds)];
  const channels: string[] = [];
  while (uniqueIds.length > 0) {
    channels.push(
      `segments:${uniqueIds.splice(0, MAX_SEGMENTS_PER_CHANNEL).join(',')}`
    );
  }
  return channels;
}

export function listIncidentChannels(regions: readonly string[]): string[] {
  return regions.map(region => `incidents:${region}`);
}

export function getCommunityChannel(routeId: string): string {
  return `community:${routeId}`;
}
