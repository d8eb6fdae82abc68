import type { TFunction } from 'i18next';

const MAX_NAME_COUNT = 2;

/** All the names of a short list, or else the first and how many more there are. */
export function summarizeFieldNames(t: TFunction, fieldNames: string[]): string {
  if (fieldNames.length <= MAX_NAME_COUNT) return fieldNames.join(', ');
  const [firstName = '', ...otherNames] = fieldNames;
  return `${firstName} ${t('ui.moreFields', { count: otherNames.length })}`;
}
