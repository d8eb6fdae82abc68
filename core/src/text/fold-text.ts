const ASCII_BY_LETTER: Record<string, string> = {
  â: 'a',
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  î: 'i',
  ö: 'o',
  ş: 's',
  û: 'u',
  ü: 'u',
};

// Lower-casing İ leaves an i and a combining dot, and some keyboards send decomposed letters.
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** A search key in which case, Turkish diacritics and spacing do not count, whatever the locale. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(COMBINING_MARKS, '').replace(/\s+/g, ' ').trim();
  return Array.from(lowerCaseText, (letter) => ASCII_BY_LETTER[letter] ?? letter).join('');
}
