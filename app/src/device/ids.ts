import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import type { Ids } from '../services/ids';

const UUID_BYTE_COUNT = 16;

export const deviceIds: Ids = {
  // Hermes has no global crypto object, which is uuid's default random source.
  createId: () => createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
};
