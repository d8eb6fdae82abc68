import { foldText } from '../text/fold-text';

/** `MAL_ADI`, `Mal Adı` and `MalAdi` have the same key. */
export function toColumnKey(name: string | number): string {
  return foldText(String(name)).replace(/[\s_.:*-]/g, '');
}
