import type { Language } from './language';

/** One text in every language. */
export type Message = Record<Language, string>;

export interface MessageTree {
  [key: string]: Message | MessageTree;
}

export type Translations<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Message ? Tree[Key]['en'] : Translations<Tree[Key]>;
};

/** `tree` with each message replaced by its text in `language`. */
export function selectTranslations(tree: MessageTree, language: Language): object {
  const entries = Object.entries(tree).map(([key, node]): [string, string | object] => [
    key,
    isMessage(node) ? node[language] : selectTranslations(node, language),
  ]);
  return Object.fromEntries(entries);
}

function isMessage(node: Message | MessageTree): node is Message {
  return typeof node.en === 'string';
}
