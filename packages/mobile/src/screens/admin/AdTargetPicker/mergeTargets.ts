// Adds newly picked targets to an ad's targets.
import type { AdTarget } from '../../../services/adAdmin';

/** Sections of one road and direction share a target. A circle replaces its namesake. */
export function mergeTargets(
  targets: readonly AdTarget[],
  additions: readonly AdTarget[]
): AdTarget[] {
  const targetsByLabel = new Map(targets.map(target => [target.label, target]));
  for (const addition of additions) {
    const existing = targetsByLabel.get(addition.label);
    targetsByLabel.set(
      addition.label,
      existing && !addition.circle
        ? {
            label: addition.label,
            segmentIds: [
              ...new Set([...existing.segmentIds, ...addition.segmentIds]),
            ],
            geometries: [
              ...new Set([...existing.geometries, ...addition.geometries]),
            ],
          }
        : addition
    );
  }
  return [...targetsByLabel.values()];
}
