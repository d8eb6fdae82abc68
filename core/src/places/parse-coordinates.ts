import type { Coordinates } from '../geometry/polygon';

const NUMBER = '\\d{1,3}(?:[.,]\\d+)?';
const SEPARATOR = '[ ,;/]';

/** A fraction or a degree sign is required: "37,32" could be one number or two. */
const SIGNED_ANGLE = `[+-]?(?:\\d{1,3}[.,]\\d+°?|\\d{1,3}°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)`;
const UNSIGNED_ANGLE = `${NUMBER}(?:[°' ]{1,2}${NUMBER}){0,2}[°'"]?`;

// English and Turkish initials: kuzey, güney, doğu, batı.
const LATITUDE_LETTERS = 'NKSG';
const LONGITUDE_LETTERS = 'EDWB';
const NEGATIVE_LETTER_PATTERN = /[SGWB]/;

const PAIR_PATTERNS = [
  new RegExp(`^(?<latitude>${SIGNED_ANGLE})${SEPARATOR}+(?<longitude>${SIGNED_ANGLE})$`),
  ...buildLetteredPatterns((letters) => `${UNSIGNED_ANGLE} ?[${letters}]`),
  ...buildLetteredPatterns((letters) => `[${letters}] ?${UNSIGNED_ANGLE}`),
];

/**
 * Parses a pair in decimal degrees or in degrees, minutes and seconds. Latitude is first unless
 * hemisphere letters give the order. Returns null unless all of `text` is one valid pair.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeText(text);
  const angles = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean)?.groups;
  if (angles?.latitude === undefined || angles.longitude === undefined) return null;

  const latitude = parseAngle(angles.latitude, 90);
  const longitude = parseAngle(angles.longitude, 180);
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

function buildLetteredPatterns(buildAngle: (letters: string) => string): RegExp[] {
  const latitude = `(?<latitude>${buildAngle(LATITUDE_LETTERS)})`;
  const longitude = `(?<longitude>${buildAngle(LONGITUDE_LETTERS)})`;
  return [
    new RegExp(`^${latitude}${SEPARATOR}*${longitude}$`),
    new RegExp(`^${longitude}${SEPARATOR}*${latitude}$`),
  ];
}

/** Removes brackets and bidirectional marks, and maps typographic symbols to one form each. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]\u200e\u200f\u202a-\u202e]+/g, ' ')
    .trim();
}

function parseAngle(text: string, maxDegrees: number): number | null {
  const parts = (text.match(/[\d.,]+/g) ?? []).map((part) => Number(part.replace(',', '.')));
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  if (!parts.slice(0, -1).every(Number.isInteger) || minutes >= 60 || seconds > 60) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > maxDegrees) return null;
  return text.startsWith('-') || NEGATIVE_LETTER_PATTERN.test(text) ? -magnitude : magnitude;
}
