import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { TestProducer } from './test-server';

export function createTestActivity(
  producer: TestProducer,
  fieldId: string,
  { id = randomUUID(), ...overrides }: { id?: string; [property: string]: unknown } = {},
) {
  const body = { fieldId, type: 'spraying' as const, date: '2026-06-10', ...overrides };
  return producer.api.saveActivity({ params: { id }, body });
}

export function createPlainImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function addTestPhoto(
  producer: TestProducer,
  { id }: { id: string },
  { photoId = randomUUID(), bytes }: { photoId?: string; bytes?: Uint8Array } = {},
) {
  const body = bytes ?? (await createPlainImage().jpeg().toBuffer());
  return producer.api.saveActivityPhoto({ params: { id, photoId }, body });
}
