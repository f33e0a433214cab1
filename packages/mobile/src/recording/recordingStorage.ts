// Saves a recording on the device. Fixes are stored in chunks, so that a new
// fix rewrites a few kilobytes however long the recording is.
import { measureLine } from '../helpers/polyline';
import type { Schemas } from '../services/schemas';
import type { UserStore } from '../services/UserStore';
import type { Recording } from './RouteRecorder';

export const FIXES_PER_CHUNK = 100;
const HEADER_KEY = 'recording';

type Fix = Schemas['Fix'];

function getChunkKey(chunkIndex: number): string {
  return `${HEADER_KEY}:${chunkIndex}`;
}

export function saveHeader(
  store: UserStore,
  recording: Recording
): Promise<void> {
  return store.setJson(HEADER_KEY, { ...recording, trace: undefined });
}

export function saveLastChunk(
  store: UserStore,
  fixes: readonly Fix[]
): Promise<void> {
  const chunkIndex = Math.floor((fixes.length - 1) / FIXES_PER_CHUNK);
  return store.setJson(
    getChunkKey(chunkIndex),
    fixes.slice(chunkIndex * FIXES_PER_CHUNK)
  );
}

export async function loadRecording(
  store: UserStore
): Promise<Recording | null> {
  const header = await store.getJson<Omit<Recording, 'trace'>>(HEADER_KEY);
  if (!header) return null;
  const fixes: Fix[] = [];
  let chunk: Fix[];
  do {
    chunk =
      (await store.getJson<Fix[]>(
        getChunkKey(fixes.length / FIXES_PER_CHUNK)
      )) ?? [];
    fixes.push(...chunk);
  } while (chunk.length === FIXES_PER_CHUNK);
  return { ...header, trace: { fixes, lengthMi: measureLine(fixes).lengthMi } };
}

export async function removeRecording(
  store: UserStore,
  { trace }: Recording
): Promise<void> {
  const chunkCount = Math.ceil(trace.fixes.length / FIXES_PER_CHUNK);
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) =>
    getChunkKey(index)
  );
  await Promise.all(
    [...chunkKeys, HEADER_KEY].map(key => store.removeItem(key))
  );
}
