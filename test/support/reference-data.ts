import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const referenceDirectory = process.env.REFERENCE_DATA ?? '';

/** For `describe.skipIf`: tests on real data run only when `REFERENCE_DATA` names its directory. */
export const isReferenceDataMissing = referenceDirectory === '';

export function getReferencePath(relativePath: string) {
  return resolve(referenceDirectory, relativePath);
}

export function readReferenceJson(relativePath: string) {
  return JSON.parse(readFileSync(getReferencePath(relativePath), 'utf8'));
}
