import { addPass, createWatchedField } from './test-scenes';
import type { TestServer } from './test-server';

/** 0.1 ha whose index is 0.2 below that of a scripted scene's healthy crop. */
export const LOSS_PATCH = { widthPx: 5, heightPx: 2, index: 0.55 };

/** A new producer's field, with its history read and its zones computed. */
export async function createSettledField(
  server: TestServer,
  overrides: Record<string, unknown> = {},
) {
  const field = await createWatchedField(server, overrides);
  await server.settle();
  return field;
}

/** A field that is healthy on 1 June 2026, and shows `LOSS_PATCH` on 11 June. */
export function createFieldWithZone(server: TestServer, overrides: Record<string, unknown> = {}) {
  addPass(server, '2026-06-01');
  addPass(server, '2026-06-11', { patches: [LOSS_PATCH] });
  return createSettledField(server, overrides);
}
