// What the audio queue plays, and how it orders it.

/** Highest first. A higher item interrupts a lower one. */
const AUDIO_PRIORITIES = ['alert', 'advice', 'report', 'ad'] as const;

export type AudioPriority = (typeof AUDIO_PRIORITIES)[number];

/** `interrupted` follows `onStart`; a `dropped` item never started. */
export type AudioOutcome = 'completed' | 'interrupted' | 'dropped';

export interface AudioItem {
  priority: AudioPriority;
  /**
   * Returns the sentence as of now, or null when it is obsolete. The queue
   * calls it again after the chime, so a distance in it is current.
   */
  getText: () => string | null;
  /** Orders items of one priority, nearest first. Ties keep the arrival order. */
  getDistanceMi?: () => number;
  /** Omits the chime, for a sentence that continues the previous one. */
  isContinuation?: boolean;
  /** Called once, when the speech starts. */
  onStart?: () => void;
  /** Called exactly once, when the item leaves the queue. */
  onEnd?: (outcome: AudioOutcome) => void;
}

export function outranks(item: AudioItem, other: AudioItem): boolean {
  return compareRanks(item, other) < 0;
}

export function compareItems(first: AudioItem, second: AudioItem): number {
  return (
    compareRanks(first, second) ||
    (first.getDistanceMi?.() ?? 0) - (second.getDistanceMi?.() ?? 0)
  );
}

/** An ad plays at once or not at all, and never resumes. */
export function canWait(item: AudioItem): boolean {
  return item.priority !== 'ad';
}

function compareRanks(first: AudioItem, second: AudioItem): number {
  return (
    AUDIO_PRIORITIES.indexOf(first.priority) -
    AUDIO_PRIORITIES.indexOf(second.priority)
  );
}
