import type { Secrets } from '../src/services/secrets';

export function createMemorySecrets(initialValues: Record<string, string> = {}): Secrets {
  const values = new Map(Object.entries(initialValues));
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}
