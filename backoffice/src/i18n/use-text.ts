import type { Message } from '@farm/core/text/message-tree';
import { useTranslate } from 'react-admin';

import type { allMessages } from './all-messages';

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

type Translate = (
  key: KeyPath<typeof allMessages>,
  values?: Record<string, string | number>,
) => string;

/** react-admin's `translate`, with typed keys. `%{name}` in a message stands for `values.name`. */
export function useText(): Translate {
  return useTranslate();
}
