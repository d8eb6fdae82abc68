import type { Scene } from '@farm/core/imagery/schemas';
import type { Zone } from '@farm/core/zones/schemas';

/** The scenes before and after each unresolved zone, once each and in the order of `zones`. */
export function listEvidenceScenes(scenes: Scene[], zones: Zone[]): Scene[] {
  const dates = zones.flatMap(({ state, evidence }) =>
    state !== 'resolved' && evidence ? [evidence.before.capturedAt, evidence.after.capturedAt] : [],
  );
  return [...new Set(dates)].flatMap(
    (date) => scenes.find(({ capturedAt }) => capturedAt === date) ?? [],
  );
}
