import { foldText } from '@farm/core/text/fold-text';

export function buildFileName(words: string[], extension: string): string {
  return `${foldText(words.join(' ')).replace(/[^a-z0-9]+/g, '-')}.${extension}`;
}
