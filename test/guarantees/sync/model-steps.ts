import fc from 'fast-check';

const STEP_COUNT = 40;

function defineStep(type: string, weight: number, parameters = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), phoneIndex: fc.nat(1), ...parameters });
  return { weight, arbitrary };
}

/** `choice` selects a field or an activity, modulo the number that the phone shows. */
const choice = fc.nat(99);
const hasPhoto = fc.constantFrom(true, false, false, false, false, false);

const stepArbitrary = fc.oneof(
  defineStep('add', 14, { choice, hasPhoto }),
  defineStep('edit', 12, { choice, hasPhoto }),
  defineStep('delete', 3, { choice }),
  defineStep('setNetwork', 8, {
    network: fc.constantFrom('online', 'offline', 'losingReplies', 'losingReplies', 'unavailable'),
  }),
  defineStep('refresh', 4),
  defineStep('restart', 2),
  defineStep('crashWhileSending', 2, { callCount: fc.nat(15) }),
  defineStep('revokeToken', 1),
  defineStep('advanceClock', 2, { hours: fc.integer({ min: 1, max: 24 }) }),
  defineStep('deleteField', 1),
);

export function generateSteps(seed: number) {
  return fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
}
